import { size, spacing } from '@covey/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { BackButton, usePreviousRouteName } from './BackButton';

export interface ScreenHeaderProps {
  /** A short fixed title. A title that users wrote belongs in the scrolling content. */
  title?: string;
  /** Icon buttons beside the title. */
  titleActions?: ReactNode;
  /** Buttons opposite the back button. */
  navigationActions?: ReactNode;
}

export function ScreenHeader({
  title,
  titleActions,
  navigationActions,
}: ScreenHeaderProps): React.JSX.Element {
  const canGoBack = usePreviousRouteName() !== undefined;

  return (
    <View style={styles.header}>
      {canGoBack && (
        <Row gap="lg" justify="space-between">
          <BackButton />
          <Row gap="sm">{navigationActions}</Row>
        </Row>
      )}
      {title !== undefined && (
        <Row gap="sm" style={styles.titleRow}>
          <Text role="heading" variant="display" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {titleActions}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter },
  titleRow: { minHeight: size.row, paddingBottom: spacing.xs },
  title: { flex: 1, paddingBottom: spacing.xs },
});
