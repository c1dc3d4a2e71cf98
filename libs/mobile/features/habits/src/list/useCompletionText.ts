import type { HabitCompletion } from '@covey/domain';
import { useDateFormatter } from '@covey/mobile/core';
import { useMembers } from '@covey/mobile/member-ui';
import { formatCompletions, formatCompletionTime } from '../habitText';

/** Formats the member and time of each completion, or returns null if `completions` is empty. */
export function useCompletionText(completions: readonly HabitCompletion[]): string | null {
  const formatter = useDateFormatter();
  const members = useMembers(completions.flatMap(({ memberId }) => memberId ?? []));
  if (completions.length === 0) return null;

  return formatCompletions(
    completions.map((completion) => ({
      memberName: members.find(({ id }) => id === completion.memberId)?.name ?? null,
      time: formatCompletionTime(completion, formatter),
    })),
  );
}
