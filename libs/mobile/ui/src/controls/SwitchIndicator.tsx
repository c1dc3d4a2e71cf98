import { duration, radius } from '@covey/design-tokens';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStyles } from '../theme/createStyles';
import { fixedColors } from '../theme/theme';

const THUMB_OFFSET = 20;

/** The presentational part of a switch. Its parent has the role and the state. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): React.JSX.Element {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : duration.fast;
  const transform = [{ translateX: isOn ? THUMB_OFFSET : 0 }];

  return (
    <Animated.View
      style={[
        styles.track,
        isOn && styles.activeTrack,
        { transitionProperty: 'backgroundColor', transitionDuration },
      ]}
    >
      <Animated.View
        style={[styles.thumb, { transform, transitionProperty: 'transform', transitionDuration }]}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.brand },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: fixedColors.white },
}));
