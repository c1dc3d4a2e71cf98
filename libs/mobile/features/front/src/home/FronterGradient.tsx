import type { MemberSummary } from '@covey/domain';
import { getColorTones, Gradient, useTheme } from '@covey/mobile/ui';

const MAX_COLOR_COUNT = 3;

export function FronterGradient({ fronters }: { fronters: MemberSummary[] }): React.JSX.Element {
  const theme = useTheme();
  const tints = fronters
    .slice(0, MAX_COLOR_COUNT)
    .map(({ color }) => getColorTones(color, theme).tint);
  return (
    <Gradient
      direction="diagonal"
      colors={tints.length > 1 ? tints : [...tints, theme.colors.surface]}
    />
  );
}
