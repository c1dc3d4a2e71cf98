import type { Habit } from '@covey/domain';
import { formatCount, formatNumber, useLiveQuery, useToday } from '@covey/mobile/core';
import { accentColors, Badge } from '@covey/mobile/ui';
import { getHabitStreak } from '@covey/storage';
import Flame from 'lucide-react-native/icons/flame';

export function StreakBadge({ habit }: { habit: Habit }): React.JSX.Element | null {
  const streak = useLiveQuery(getHabitStreak, habit.id, habit.schedule, useToday());
  if (streak === 0) return null;
  const unit = habit.schedule.type === 'daily' ? 'day' : 'scheduled day';

  return (
    <Badge
      label={formatNumber(streak)}
      accessibilityLabel={`Streak: ${formatCount(streak, unit)}`}
      icon={Flame}
      color={accentColors.orange}
    />
  );
}
