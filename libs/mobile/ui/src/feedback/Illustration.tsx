import { radius } from '@covey/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ViewStyle } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { useIsInSheet } from '../sheets/sheetContexts';
import { useColorTones } from '../theme/colorTones';
import { accentColors } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

export interface IllustrationProps {
  icon: LucideIcon;
  sideIcons?: readonly [LucideIcon, LucideIcon];
  color?: string;
}

interface IconCircleProps {
  icon: LucideIcon;
  color: string;
  diameter: number;
  style?: ViewStyle;
}

function IconCircle({ icon, color, diameter, style }: IconCircleProps): React.JSX.Element {
  const tones = useColorTones(color);
  const circleStyle = {
    width: diameter,
    height: diameter,
    borderRadius: radius.full,
    backgroundColor: tones.strongTint,
  };

  return (
    <Stack align="center" justify="center" style={[circleStyle, style]}>
      <Icon icon={icon} size={Math.round(diameter * 0.4)} color={tones.text} />
    </Stack>
  );
}

export function Illustration({
  icon,
  sideIcons,
  color = accentColors.violet,
}: IllustrationProps): React.JSX.Element {
  const { colors } = useTheme();
  const borderColor = useIsInSheet() ? colors.surface : colors.background;
  const centerStyle = { zIndex: 1, marginHorizontal: -14, borderWidth: 4, borderColor };

  return (
    <Row aria-hidden justify="center">
      {sideIcons && <IconCircle icon={sideIcons[0]} color={accentColors.emerald} diameter={56} />}
      <IconCircle icon={icon} color={color} diameter={88} style={centerStyle} />
      {sideIcons && <IconCircle icon={sideIcons[1]} color={accentColors.sky} diameter={56} />}
    </Row>
  );
}
