import type { AwayPeriod, HabitActivity } from '@covey/domain';
import {
  formatCount,
  useAppNavigation,
  useDateFormatter,
  useLiveQuery,
  useNow,
} from '@covey/mobile/core';
import { useOptionalMember } from '@covey/mobile/member-ui';
import { findLastCompletionInPeriod } from '@covey/storage';
import { ActivityRow } from './ActivityRow';

interface HabitRowProps {
  habit: HabitActivity;
  period: AwayPeriod;
}

export function HabitRow({ habit, period }: HabitRowProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const now = useNow();
  const { formatDay, formatDayAndTime } = useDateFormatter();
  const completion = useLiveQuery(findLastCompletionInPeriod, habit.id, period);
  const member = useOptionalMember(completion?.memberId ?? null);
  const timeText =
    completion &&
    (completion.completedAt === null
      ? formatDay(completion.date, now)
      : formatDayAndTime(completion.completedAt, now));
  const completionText = [timeText, member?.name].filter(Boolean).join(' · ');
  const isOneDay = habit.dayCount === 1;

  return (
    <ActivityRow
      kind="habit"
      title={
        isOneDay
          ? `${habit.name} done`
          : `${habit.name} done on ${formatCount(habit.dayCount, 'day')}`
      }
      subtitle={isOneDay ? completionText : `Latest: ${completionText}`}
      onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
    />
  );
}
