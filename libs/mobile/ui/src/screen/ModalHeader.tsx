import { size, spacing } from '@covey/design-tokens';
import { StyleSheet } from 'react-native';
import { TextButton, type TextButtonProps } from '../controls/TextButton';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

// The title and both actions share one line.
const MAX_FONT_SCALE = 1.3;

type HeaderAction = Pick<TextButtonProps, 'label' | 'onPress'>;

export interface ModalHeaderProps {
  title?: string;
  cancelAction?: HeaderAction;
  confirmAction?: HeaderAction;
}

export function ModalHeader({
  title,
  cancelAction,
  confirmAction,
}: ModalHeaderProps): React.JSX.Element {
  return (
    <Row gap="md" style={styles.header}>
      <Row style={styles.side}>
        {cancelAction && (
          <TextButton
            tone="text"
            weight="regular"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...cancelAction}
          />
        )}
      </Row>
      <Row isFlexible justify="center">
        {title !== undefined && (
          <Text
            role="heading"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </Row>
      <Row justify="flex-end" style={styles.side}>
        {confirmAction && <TextButton maxFontSizeMultiplier={MAX_FONT_SCALE} {...confirmAction} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.touchTarget, paddingHorizontal: spacing.gutter },
  side: { minWidth: 60 },
});
