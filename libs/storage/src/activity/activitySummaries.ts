import {
  buildActivityNote,
  compareStrings,
  getAwayPeriod,
  getSessionSpan,
  hasMissedActivity,
  isActivitySummaryUnread,
  listDistinctMemberIds,
  type ActivityNote,
  type ActivitySummary,
  type AwayPeriod,
  type Member,
  type TruncatedList,
} from '@covey/domain';
import type { Where } from '../database';
import {
  listFrontSpans,
  listLatestMemberSpans,
  listOpenSessions,
  listRecentSessions,
} from '../front';
import { listOpenPollIds } from '../polls';
import { findPage } from '../queries';
import { OPEN_SESSION_END, type RecordReader, type RecordStore } from '../records';
import { getSystem } from '../system';
import { listChannelActivity } from './channelActivity';
import { listHabitActivity } from './habitActivity';
import { buildPeriodCondition, findLatestInPeriod } from './periodQueries';

const MAX_SESSION_COUNT = 40;
const MAX_NOTE_FOR_MEMBER_COUNT = 10;
const MAX_OTHER_NOTE_COUNT = 5;
const MAX_POLL_COUNT = 5;
const MAX_SLEEP_LOG_COUNT = 3;

/** The newest sessions overall are cheaper to find than a member's, and usually hold the last stay. */
function getMemberAwayPeriod(reader: RecordReader, member: Member): AwayPeriod {
  const recentSpans = [...listOpenSessions(reader), ...listRecentSessions(reader)]
    .filter(({ memberId }) => memberId === member.id)
    .map(getSessionSpan);
  const period = getAwayPeriod(member, recentSpans);
  if (period.hasFrontedBefore) return period;
  return getAwayPeriod(member, [...recentSpans, ...listLatestMemberSpans(reader, member.id)]);
}

/** Returns the start of `period` or, if it holds too many sessions, of the newest ones. */
function findFrontSpansStart(reader: RecordReader, period: AwayPeriod): number {
  const sessionCount = reader.countRecords('FrontSession', { start: buildPeriodCondition(period) });
  if (sessionCount <= MAX_SESSION_COUNT) return period.start;
  const request = { cursor: period.end, limit: MAX_SESSION_COUNT };
  return (
    findPage(reader, 'FrontSession', { timeColumn: 'start' }, request).nextCursor ?? period.start
  );
}

function summarizeFront(
  reader: RecordReader,
  period: AwayPeriod,
): Pick<ActivitySummary, 'frontSpans' | 'frontSpansStart'> {
  const start = findFrontSpansStart(reader, period);
  const end = period.end ?? OPEN_SESSION_END;
  // A first session can be dated before its member's record was created.
  const spans = end > start ? listFrontSpans(reader, { start, end }) : [];
  return {
    frontSpansStart: start,
    frontSpans: spans.sort((first, second) => first.start - second.start),
  };
}

function summarizeNotes(
  reader: RecordReader,
  where: Where<'Note'>,
  limit: number,
  period: AwayPeriod,
): TruncatedList<ActivityNote> {
  const { totalCount, records } = findLatestInPeriod(
    reader,
    'Note',
    { timeColumn: 'createdAt', where, limit },
    period,
  );
  return { totalCount, records: records.map(buildActivityNote) };
}

function summarizePolls(
  reader: RecordReader,
  pollIds: string[],
  period: AwayPeriod,
): Pick<ActivitySummary, 'openPolls' | 'newPollCount'> {
  const records = pollIds
    .slice(0, MAX_POLL_COUNT)
    .flatMap((pollId) => reader.getRecord('Poll', pollId) ?? [])
    .map(({ id, question, expiresAt }) => ({ id, question, expiresAt }));
  return {
    openPolls: { totalCount: pollIds.length, records },
    newPollCount: reader.countRecords('Poll', {
      id: { in: pollIds },
      createdAt: buildPeriodCondition(period),
    }),
  };
}

function summarizePeriod(
  reader: RecordReader,
  member: Member,
  period: AwayPeriod,
  now: Date,
): ActivitySummary {
  const { enabledFeatures } = getSystem(reader);
  const memberId = member.id;
  return {
    memberId,
    period,
    isUnread: isActivitySummaryUnread(member, period),
    ...summarizeFront(reader, period),
    notesForMember: summarizeNotes(reader, { memberId }, MAX_NOTE_FOR_MEMBER_COUNT, period),
    otherNotes: summarizeNotes(
      reader,
      { memberId: { not: memberId } },
      MAX_OTHER_NOTE_COUNT,
      period,
    ),
    channels: listChannelActivity(reader, memberId, period),
    ...summarizePolls(
      reader,
      enabledFeatures.includes('polls') ? listOpenPollIds(reader, now) : [],
      period,
    ),
    habits: enabledFeatures.includes('habits') ? listHabitActivity(reader, period) : [],
    sleepLogs: enabledFeatures.includes('sleep')
      ? findLatestInPeriod(
          reader,
          'SleepLog',
          { timeColumn: 'end', limit: MAX_SLEEP_LOG_COUNT },
          period,
        )
      : { totalCount: 0, records: [] },
  };
}

/** Returns what happened during the member's latest absence, or null if the member is deleted. */
export function getActivitySummary(
  reader: RecordReader,
  memberId: string,
  now: Date,
): ActivitySummary | null {
  const member = reader.getRecord('Member', memberId);
  return member && summarizePeriod(reader, member, getMemberAwayPeriod(reader, member), now);
}

/** Returns up to `limit` summaries that current fronters have yet to read, latest arrival first. */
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
    if (hasMissedActivity(summary)) summaries.push(summary);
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
