import { COMPLETION_RATE_DAY_COUNT, type Habit } from '@covey/domain';
import { formatNumber, useLiveQuery, useToday } from '@covey/mobile/core';
import { StatCard } from '@covey/mobile/ui';
import { getHabitStatistics } from '@covey/storage';

export function HabitStatisticsCard({ habit }: { habit: Habit }): React.JSX.Element {
  const today = useToday();
  const { streak, bestStreak, completionRate } = useLiveQuery(getHabitStatistics, habit, today);
  const rateText = completionRate === null ? '–' : `${Math.round(completionRate * 100)}%`;

  return (
    <StatCard
      statistics={[
        { label: 'Streak', value: formatNumber(streak) },
        { label: 'Best', value: formatNumber(bestStreak) },
        { label: `Last ${COMPLETION_RATE_DAY_COUNT} days`, value: rateText },
      ]}
    />
  );
}
