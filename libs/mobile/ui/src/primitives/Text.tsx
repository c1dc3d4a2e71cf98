import { font, typography } from '@covey/design-tokens';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorRole } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: 'regular' | 'medium' | 'semibold';
  tone?: ColorRole;
  /** Overrides `tone`. For a member's color, pass `useColorTones(color).text`. */
  color?: string;
  align?: 'left' | 'center' | 'right';
}

// Large titles are already legible, and at twice their size one word no longer fits a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.25, headline: 1.4 };

export function Text({
  variant = 'body',
  weight,
  tone = 'text',
  color,
  align = 'left',
  style,
  ...textProps
}: TextProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      // Unlike View, React Native's Text ignores `aria-live`.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: color ?? colors[tone], textAlign: align },
        variant === 'overline' && { textTransform: 'uppercase' },
        weight !== undefined && { fontFamily: font[weight] },
        style,
      ]}
    />
  );
}

// With Yoga's default flexShrink of 0, text in a row overflows instead of wrapping.
const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0 } });
