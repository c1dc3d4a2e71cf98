import type { CalendarUnit, PeriodSwitchCount } from '@covey/domain';
import { formatCount, useDateFormatter, type DateStyle } from '@covey/mobile/core';
import { BarChart, Card, Section, Text, useTheme } from '@covey/mobile/ui';
import { SWITCH_NOUN } from '../switchNoun';

const MAX_LABELED_BAR_COUNT = 7;

interface PeriodSwitchChartProps {
  unit: CalendarUnit;
  periods: PeriodSwitchCount[];
}

export function PeriodSwitchChart({ unit, periods }: PeriodSwitchChartProps): React.JSX.Element {
  const { colors } = useTheme();
  const { formatDate } = useDateFormatter();
  const listPeriodNames = (dayStyle: DateStyle, monthStyle: DateStyle): string[] =>
    periods.map(({ periodStart }) =>
      unit === 'year'
        ? String(new Date(periodStart).getFullYear())
        : formatDate(periodStart, unit === 'day' ? dayStyle : monthStyle),
    );

  const counts = periods.map(({ switchCount }) => switchCount);
  const maxCount = Math.max(...counts);
  const names = listPeriodNames('dayMonth', 'monthYear');
  const labelsEveryBar = periods.length <= MAX_LABELED_BAR_COUNT;
  const peakIndex = counts.lastIndexOf(maxCount);
  const title = `Switches per ${unit}`;

  return (
    <Section title={title}>
      <Card gap="md">
        {!labelsEveryBar && maxCount > 0 && (
          <Text variant="caption" tone="textSecondary">
            Most: {formatCount(maxCount, SWITCH_NOUN)}, {names[peakIndex]}
          </Text>
        )}
        <BarChart
          values={counts}
          description={`${title}. ${names.map((name, index) => `${name}: ${counts[index] ?? 0}`).join(', ')}`}
          color={colors.brand}
          height={76}
          highlightedIndex={labelsEveryBar ? undefined : peakIndex}
          showsValues={labelsEveryBar}
          axisLabels={
            labelsEveryBar
              ? listPeriodNames('shortWeekday', 'shortMonth')
              : [...names.slice(0, 1), ...names.slice(-1)]
          }
        />
      </Card>
    </Section>
  );
}
