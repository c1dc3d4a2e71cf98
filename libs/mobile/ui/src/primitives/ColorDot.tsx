import { radius } from '@covey/design-tokens';
import { View } from 'react-native';
import { useColorTones } from '../theme/colorTones';

export function ColorDot({ color, size = 8 }: { color: string; size?: number }): React.JSX.Element {
  const backgroundColor = useColorTones(color).solid;
  return <View style={{ width: size, height: size, borderRadius: radius.full, backgroundColor }} />;
}
