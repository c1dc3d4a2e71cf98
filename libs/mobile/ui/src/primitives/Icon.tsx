import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorRole } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: ColorRole;
  color?: string;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'text',
  color,
  strokeWidth = 2,
}: IconProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors[tone]} strokeWidth={strokeWidth} />
    </View>
  );
}
