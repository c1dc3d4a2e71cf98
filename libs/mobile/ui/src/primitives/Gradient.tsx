import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const END_POINTS = {
  horizontal: { x2: '1', y2: '0' },
  vertical: { x2: '0', y2: '1' },
  diagonal: { x2: '1', y2: '0.6' },
};

export interface GradientProps {
  /** Opaque colors, spaced evenly. */
  colors: readonly string[];
  direction: keyof typeof END_POINTS;
}

/** Fills its parent, behind the siblings that follow it. */
export function Gradient({ colors, direction }: GradientProps): React.JSX.Element {
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" {...END_POINTS[direction]}>
            {colors.map((color, index) => (
              <Stop key={index} offset={index / Math.max(1, colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
