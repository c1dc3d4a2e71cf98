import type { FrontSpan } from '../front';
import type { Member } from '../records';

/** A member's latest absence from the front, in epoch milliseconds. */
export interface AwayPeriod {
  /** When they left or, if they had never fronted, when their record was created. */
  start: number;
  /** When they returned, or null while they are still away. */
  end: number | null;
  hasFrontedBefore: boolean;
}

/**
 * Returns the member's latest absence, given their newest `spans`. Adjacent or overlapping spans
 * count as one, because a switch ends and restarts the session of a member who remains in front.
 */
export function getAwayPeriod(
  member: Pick<Member, 'createdAt'>,
  spans: readonly Pick<FrontSpan, 'start' | 'end'>[],
): AwayPeriod {
  let returnedAt = spans.find(({ end }) => end === null)?.start ?? null;
  const closedSpans = spans
    .flatMap(({ start, end }) => (end === null ? [] : { start, end }))
    .sort((first, second) => second.end - first.end);

  for (const { start, end } of closedSpans) {
    if (returnedAt === null || end < returnedAt)
      return { start: end, end: returnedAt, hasFrontedBefore: true };
    returnedAt = Math.min(returnedAt, start);
  }
  return { start: Date.parse(member.createdAt), end: returnedAt, hasFrontedBefore: false };
}

/** Whether the member is back and has not marked the summary as read since their return. */
export function isActivitySummaryUnread(
  { summaryReadAt }: Pick<Member, 'summaryReadAt'>,
  period: AwayPeriod,
): boolean {
  if (period.end === null) return false;
  return summaryReadAt === null || Date.parse(summaryReadAt) < period.end;
}

/**
 * Whether a note that is tagged to `member` belongs in the summary of `period`. One from another
 * member remains until a summary is marked as read, so that a brief front cannot drop it unread.
 */
export function isNoteNewToMember(
  { createdAt, authorMemberId }: { createdAt: number; authorMemberId: string | null },
  { id, summaryReadAt }: Pick<Member, 'id' | 'summaryReadAt'>,
  period: AwayPeriod,
): boolean {
  const isInPeriod = createdAt >= period.start && createdAt < (period.end ?? Infinity);
  const isFromOtherMember = authorMemberId !== null && authorMemberId !== id;
  const isUnread = summaryReadAt === null || createdAt > Date.parse(summaryReadAt);
  return isInPeriod || (isFromOtherMember && isUnread);
}
