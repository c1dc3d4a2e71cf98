import { isAfter } from 'date-fns/isAfter';
import { subHours } from 'date-fns/subHours';
import type { MemberSummary } from '../members';
import { deriveId, type HabitCompletion } from '../records';
import { getLocalDate } from '../time';
import { ValidationError } from '../validation';

const RECENT_COMPLETION_HOUR_COUNT = 12;

export function getHabitCompletionId(
  habitId: string,
  date: string,
  memberId: string | null,
): string {
  return deriveId('HabitCompletion', habitId, date, memberId);
}

/**
 * Returns the `memberId` of a new completion: the first fronter who is assigned to the habit, or
 * else the first. A custom front is a state, so with only those the result is null.
 */
export function selectCompletionMemberId(
  fronters: readonly Pick<MemberSummary, 'id' | 'isCustomFront' | 'deleted'>[],
  assignedMemberIds: readonly string[],
): string | null {
  const memberIds = fronters
    .filter(({ isCustomFront, deleted }) => !isCustomFront && !deleted)
    .map(({ id }) => id);
  return memberIds.find((id) => assignedMemberIds.includes(id)) ?? memberIds[0] ?? null;
}

export function isCompletionRecent(
  { completedAt }: Pick<HabitCompletion, 'completedAt'>,
  now: Date,
): boolean {
  return completedAt !== null && isAfter(completedAt, subHours(now, RECENT_COMPLETION_HOUR_COUNT));
}

export function assertCompletionTime(completedAt: string, date: string, now: Date): void {
  if (getLocalDate(completedAt) !== date) throw new ValidationError('Choose a time on that day.');
  if (isAfter(completedAt, now)) throw new ValidationError('That time hasn’t happened yet.');
}
