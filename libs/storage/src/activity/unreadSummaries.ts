import {
  compareStrings,
  hasNewActivity,
  isActivitySummaryUnread,
  listDistinctMemberIds,
  type ActivitySummary,
} from '@covey/domain';
import { listOpenSessions } from '../front';
import type { RecordReader, RecordStore } from '../records';
import { summarizePeriod } from './activitySummaries';
import { getMemberAwayPeriod } from './awayPeriodQueries';

/** Returns up to `limit` unread summaries of current fronters, latest session start first. */
export function listUnreadActivitySummaries(
  reader: RecordReader,
  limit: number,
  now: Date,
): ActivitySummary[] {
  const openSessions = listOpenSessions(reader).sort((first, second) =>
    compareStrings(second.start, first.start),
  );
  const summaries: ActivitySummary[] = [];
  for (const memberId of listDistinctMemberIds(openSessions)) {
    const member = reader.getRecord('Member', memberId);
    if (member === null || member.isCustomFront) continue;
    const period = getMemberAwayPeriod(reader, member);
    if (!isActivitySummaryUnread(member, period)) continue;

    const summary = summarizePeriod(reader, member, period, now);
    if (hasNewActivity(summary)) summaries.push(summary);
    if (summaries.length === limit) break;
  }
  return summaries;
}

export function markActivitySummaryRead(store: RecordStore, memberId: string): void {
  const member = store.getRecord('Member', memberId);
  if (member === null) return;
  // The return can lie in the future if the device that recorded it has a clock that runs ahead.
  const readTime = Math.max(store.getNow().getTime(), getMemberAwayPeriod(store, member).end ?? 0);
  store.updateRecord('Member', memberId, { summaryReadAt: new Date(readTime).toISOString() });
}
