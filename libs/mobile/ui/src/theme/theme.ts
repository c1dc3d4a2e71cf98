import { color } from '@covey/design-tokens';

export type ColorRole = keyof typeof color.light;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: color.light };
export const DARK_THEME: Theme = { isDark: true, colors: color.dark };

/** Decorative colors for icon tiles, badges and illustrations. Pass them where a `color` is taken. */
export const accentColors = color.accent;

/** Colors that do not follow the theme, such as a QR code's. */
export const fixedColors = color.fixed;
