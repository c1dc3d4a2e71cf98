import { colord, extend as extendColord } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';
import { fixedColors, type Theme } from './theme';
import { useTheme } from './ThemeProvider';

extendColord([accessibilityPlugin]);

export interface ColorTones {
  /** For bars, rings and dots. Adjusted only if it would vanish on the surface. */
  solid: string;
  /** Icons on `solid`. */
  onSolid: string;
  /** Background of chips, badges and bubbles. Secondary text is readable on it. */
  tint: string;
  /** Background of avatars. */
  strongTint: string;
  /** Readable on the surface and on both tints. */
  text: string;
}

const MIN_TEXT_CONTRAST = 4.5;
const MIN_SHAPE_CONTRAST = 1.5;
const MIN_ICON_CONTRAST = 2;
const BLEND_STEP = 0.04;

const tonesByKey = new Map<string, ColorTones>();

/** Returns the opaque color of `color` at `opacity` over `background`. */
export function blendColors(color: string, background: string, opacity: number): string {
  const [top, bottom] = [colord(color).toRgb(), colord(background).toRgb()];
  const blendChannel = (channel: 'r' | 'g' | 'b'): number =>
    top[channel] * opacity + bottom[channel] * (1 - opacity);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

function ensureContrast(color: string, background: string, minContrast: number): string {
  const contrastingColor = colord(background).isDark() ? fixedColors.white : fixedColors.navy;
  for (let opacity = 0; opacity < 1; opacity += BLEND_STEP) {
    const adjustedColor = blendColors(contrastingColor, color, opacity);
    if (colord(adjustedColor).contrast(background) >= minContrast) return adjustedColor;
  }
  return contrastingColor;
}

function buildColorTones(color: string, { isDark, colors }: Theme): ColorTones {
  const solid = ensureContrast(color, colors.surface, MIN_SHAPE_CONTRAST);
  const tint = blendColors(solid, colors.surface, isDark ? 0.22 : 0.14);
  const strongTint = blendColors(solid, colors.surface, 0.24);
  const isWhiteVisible = colord(fixedColors.white).contrast(solid) >= MIN_ICON_CONTRAST;
  return {
    solid,
    onSolid: isWhiteVisible ? fixedColors.white : fixedColors.navy,
    tint: ensureContrast(tint, colors.textSecondary, MIN_TEXT_CONTRAST),
    strongTint,
    text: ensureContrast(color, strongTint, isDark ? MIN_TEXT_CONTRAST + 1 : MIN_TEXT_CONTRAST),
  };
}

/** Returns the tones of any user-chosen color, or neutral tones if `color` is undefined. */
export function getColorTones(color: string | undefined, theme: Theme): ColorTones {
  if (color === undefined) {
    const { outline, surface, surfaceVariant, textSecondary } = theme.colors;
    return {
      solid: outline,
      onSolid: surface,
      tint: surfaceVariant,
      strongTint: surfaceVariant,
      text: textSecondary,
    };
  }
  const key = color + theme.colors.surface;
  const tones = tonesByKey.get(key) ?? buildColorTones(color, theme);
  tonesByKey.set(key, tones);
  return tones;
}

export function useColorTones(color: string | undefined): ColorTones {
  return getColorTones(color, useTheme());
}
