import { radius, size, spacing } from '@covey/design-tokens';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../primitives/Text';
import { Touchable, type PressHandler } from '../primitives/Touchable';

export interface TextButtonProps extends Pick<
  TextProps,
  'variant' | 'weight' | 'tone' | 'maxFontSizeMultiplier'
> {
  label: string;
  onPress: PressHandler;
  /** Read out instead of a label that needs its context, such as "See all". */
  accessibilityLabel?: string;
}

/** An inline action whose text lines up with the content beside it. */
export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  ...textProps
}: TextButtonProps): React.JSX.Element {
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      <Text weight="semibold" tone="brand" {...textProps}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
});
