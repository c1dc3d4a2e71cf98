import { radius } from '@covey/design-tokens';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';

export interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Leave it out where text beside the bar already gives the value. */
  label?: string;
  color?: string;
}

export function ProgressBar({ fraction, label, color }: ProgressBarProps): React.JSX.Element {
  const styles = useStyles();
  const percentage = Math.ceil(Math.min(1, Math.max(0, fraction)) * 100);
  const accessibilityProps =
    label === undefined
      ? { 'aria-hidden': true }
      : ({
          accessible: true,
          role: 'progressbar',
          'aria-label': label,
          'aria-valuemin': 0,
          'aria-valuemax': 100,
          'aria-valuenow': percentage,
        } as const);

  return (
    <View {...accessibilityProps} style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${percentage}%` },
          color !== undefined && { backgroundColor: color },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: 8, borderRadius: radius.full, backgroundColor: colors.brand },
}));
