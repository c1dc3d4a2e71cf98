import { font, type Theme } from '@covey/mobile/ui';
import type { Theme as NavigationTheme } from '@react-navigation/native';

export function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.brand,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: font.regular, fontWeight: 'normal' },
      medium: { fontFamily: font.medium, fontWeight: 'normal' },
      bold: { fontFamily: font.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: font.heading, fontWeight: 'normal' },
    },
  };
}
