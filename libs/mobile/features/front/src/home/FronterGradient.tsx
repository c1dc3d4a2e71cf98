import type { MemberSummary } from '@covey/domain';
import {
  blendColors,
  fixedColors,
  getColorTones,
  Gradient,
  useTheme,
  type Theme,
} from '@covey/mobile/ui';

const MAX_COLOR_COUNT = 3;
const PALE_TINT_OPACITY = 0.5;

// On the dark surface, the full tint of a pale color is too light behind secondary text.
function getCardTint(color: string, theme: Theme): string {
  const { tint, onSolid } = getColorTones(color, theme);
  const isPale = onSolid !== fixedColors.white;
  return theme.isDark && isPale ? blendColors(tint, theme.colors.surface, PALE_TINT_OPACITY) : tint;
}

export function FronterGradient({ fronters }: { fronters: MemberSummary[] }): React.JSX.Element {
  const theme = useTheme();
  const tints = fronters.slice(0, MAX_COLOR_COUNT).map(({ color }) => getCardTint(color, theme));
  return (
    <Gradient
      direction="diagonal"
      colors={tints.length > 1 ? tints : [...tints, theme.colors.surface]}
    />
  );
}
