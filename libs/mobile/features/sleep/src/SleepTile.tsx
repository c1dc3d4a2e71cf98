import {
  formatDuration,
  useAppNavigation,
  useDateFormatter,
  useLiveQuery,
  useToday,
} from '@covey/mobile/core';
import { accentColors, BarChart, FeatureTile, Text } from '@covey/mobile/ui';
import { getSleepSummary } from '@covey/storage';
import { daysInWeek } from 'date-fns/constants';
import Moon from 'lucide-react-native/icons/moon';
import { formatChartDescription } from './sleepText';

export function SleepTile(): React.JSX.Element {
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const { days, averageMs } = useLiveQuery(getSleepSummary, useToday());
  const recentDays = days.slice(-daysInWeek);

  return (
    <FeatureTile
      title="Sleep"
      icon={Moon}
      color={accentColors.indigo}
      caption={averageMs === null ? 'No recent logs' : `${formatDuration(averageMs)} average`}
      onPress={() => navigation.navigate('Sleep')}
    >
      {averageMs === null ? (
        <Text variant="bodySmall">How did the body sleep?</Text>
      ) : (
        <BarChart
          values={recentDays.map(({ durationMs }) => durationMs)}
          description={formatChartDescription(recentDays, formatter)}
          color={accentColors.indigo}
          height={40}
        />
      )}
    </FeatureTile>
  );
}
