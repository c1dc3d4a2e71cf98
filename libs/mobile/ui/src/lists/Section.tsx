import { spacing } from '@covey/design-tokens';
import { formatNumber } from '@covey/mobile/core';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton, type TextButtonProps } from '../controls/TextButton';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export interface SectionHeadingProps {
  title: string;
  /** Follows the title after a dot: a count, or text such as "1 of 3". */
  detail?: number | string;
  action?: Pick<TextButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
}

export function SectionHeading({ title, detail, action }: SectionHeadingProps): React.JSX.Element {
  const detailText = typeof detail === 'number' ? formatNumber(detail) : detail;

  return (
    <Row gap="lg" style={styles.heading}>
      <Text role="heading" variant="overline" tone="textSecondary" style={styles.title}>
        {detailText === undefined ? title : `${title} · ${detailText}`}
      </Text>
      {action && (
        <View style={styles.action}>
          <TextButton variant="caption" {...action} />
        </View>
      )}
    </Row>
  );
}

export function Section({
  children,
  testID,
  ...headingProps
}: PropsWithChildren<SectionHeadingProps & { testID?: string }>): React.JSX.Element {
  return (
    <View testID={testID}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
  title: { flex: 1 },
  action: { marginVertical: -spacing.lg },
});
