import { SLEEP_AVERAGE_DAY_COUNT } from '@covey/domain';
import {
  formatCount,
  formatDuration,
  useDateFormatter,
  useLiveQuery,
  useToday,
} from '@covey/mobile/core';
import { accentColors, BarChart, Card, Row, Stack, Text } from '@covey/mobile/ui';
import { getSleepSummary } from '@covey/storage';
import { formatChartDescription } from '../sleepText';

/** The first and the middle day. The last is labeled "Today". */
const LABELED_DAY_INDEXES = [0, SLEEP_AVERAGE_DAY_COUNT / 2 - 1];

export function SleepAverageCard(): React.JSX.Element {
  const formatter = useDateFormatter();
  const { days, loggedDayCount, averageMs } = useLiveQuery(getSleepSummary, useToday());
  const isPartlyLogged = loggedDayCount > 0 && loggedDayCount < days.length;
  const dateLabels = days
    .filter((_, index) => LABELED_DAY_INDEXES.includes(index))
    .map(({ date }) => formatter.formatDate(date, 'dayMonth'));

  return (
    <Card gap="md" testID="sleep-average">
      <Stack gap="xs">
        <Text role="heading" variant="overline" tone="textSecondary">
          {SLEEP_AVERAGE_DAY_COUNT}-day average
        </Text>
        <Row gap="sm" align="baseline" isWrapping>
          <Text variant="headline">
            {averageMs === null ? 'No recent logs' : formatDuration(averageMs)}
          </Text>
          {isPartlyLogged && (
            <Text variant="caption" tone="textSecondary">
              from {formatCount(loggedDayCount, 'logged day')}
            </Text>
          )}
        </Row>
      </Stack>
      {averageMs !== null && (
        <BarChart
          values={days.map(({ durationMs }) => durationMs)}
          referenceValue={averageMs}
          axisLabels={[...dateLabels, 'Today']}
          description={formatChartDescription(days, formatter)}
          color={accentColors.indigo}
          height={112}
        />
      )}
    </Card>
  );
}
