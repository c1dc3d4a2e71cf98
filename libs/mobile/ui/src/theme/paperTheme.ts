import { font } from '@covey/design-tokens';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';

export function buildPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    // A weight on a static font makes Android fall back to Roboto.
    fonts: configureFonts({ config: { fontFamily: font.regular, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.brand,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
    },
  };
}
