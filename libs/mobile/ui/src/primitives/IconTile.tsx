import type { LucideIcon } from 'lucide-react-native';
import { useColorTones } from '../theme/colorTones';
import { Icon } from './Icon';
import { Stack } from './Stack';

export interface IconTileProps {
  icon: LucideIcon;
  color?: string;
  size?: number;
}

export function IconTile({ icon, color, size = 32 }: IconTileProps): React.JSX.Element {
  const tones = useColorTones(color);
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.29,
    backgroundColor: tones.tint,
  };

  return (
    <Stack align="center" justify="center" style={tileStyle}>
      <Icon icon={icon} size={Math.round(size * 0.54)} color={color && tones.text} />
    </Stack>
  );
}
