import { createStyles, radius, Row } from '@covey/mobile/ui';
import { View } from 'react-native';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;

interface WaveformProps {
  /** One bar per level, from 0 to 1. */
  levels: number[];
  /** The part of the bars, from the start, that is drawn in full strength. */
  filledFraction: number;
}

export function Waveform({ levels, filledFraction }: WaveformProps): React.JSX.Element {
  const styles = useStyles();

  return (
    <Row aria-hidden isFlexible justify="space-between" style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) },
            index >= filledFraction * levels.length && styles.unfilledBar,
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  waveform: { height: MAX_BAR_HEIGHT, gap: 1 },
  bar: { flexShrink: 1, width: 3, borderRadius: radius.full, backgroundColor: colors.text },
  unfilledBar: { opacity: 0.3 },
}));
