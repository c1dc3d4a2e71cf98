import { font, typography } from '@covey/design-tokens';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorRole } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: 'regular' | 'medium' | 'semibold';
  tone?: ColorRole;
  /** Overrides `tone`. For a member's color, pass `useColorTones(color).text`. */
  color?: string;
  align?: 'center' | 'right';
}

// Large titles are already legible, and at twice their size one word no longer fits a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.25, headline: 1.4 };

export function Text({
  variant = 'body',
  weight,
  tone = 'text',
  color,
  align,
  style,
  ...textProps
}: TextProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        typography[variant],
        { color: color ?? colors[tone], textAlign: align, minWidth: 0 },
        variant === 'overline' && { textTransform: 'uppercase' },
        weight !== undefined && { fontFamily: font[weight] },
        style,
      ]}
    />
  );
}
