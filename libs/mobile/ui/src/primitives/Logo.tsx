import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

export function Logo({ size = 72 }: { size?: number }): React.JSX.Element {
  return (
    <View accessible role="img" aria-label="Covey">
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill="#0f172a" />
        <G fill="none" strokeWidth={13} strokeLinecap="round">
          <Path d="M66 31A25 25 0 0 0 45 23.5" stroke="#a78bfa" />
          <Path d="M29.5 32A25 25 0 0 0 29.5 64" stroke="#38bdf8" />
          <Path d="M45 72.5A25 25 0 0 0 66 65" stroke="#34d399" />
        </G>
        <Circle cx={50} cy={48} r={7} fill="#fbbf24" />
      </Svg>
    </View>
  );
}
