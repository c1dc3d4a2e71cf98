import { isCompletionRecent } from '@covey/domain';
import { useDateFormatter, useNow } from '@covey/mobile/core';
import { useMembers } from '@covey/mobile/member-ui';
import type { DailyHabit } from '@covey/storage';
import { formatCompletions, formatCompletionTime } from '../habitText';

/**
 * Formats today's completions, or else the recent ones of yesterday, so that medication taken
 * before midnight is not taken again after it. Returns null if there are none.
 */
export function useCompletionText(habit: DailyHabit): string | null {
  const now = useNow();
  const formatter = useDateFormatter();
  const isDone = habit.completions.length > 0;
  const completions = isDone
    ? habit.completions
    : habit.previousDayCompletions.filter((completion) => isCompletionRecent(completion, now));
  const members = useMembers(completions.flatMap(({ memberId }) => memberId ?? []));
  if (completions.length === 0) return null;

  const labels = completions.map((completion) => ({
    memberName: members.find(({ id }) => id === completion.memberId)?.name ?? null,
    time: formatCompletionTime(completion, formatter),
  }));
  return formatCompletions(labels, isDone ? 'Done' : 'Last done yesterday');
}
