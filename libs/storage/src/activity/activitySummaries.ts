import {
  isActivitySummaryUnread,
  type ActivitySummary,
  type AwayPeriod,
  type Member,
} from '@covey/domain';
import { listFrontSpans } from '../front';
import { listOpenPollIds } from '../polls';
import { findPage } from '../queries';
import { OPEN_SESSION_END, type RecordReader } from '../records';
import { getSystem } from '../system';
import { getMemberAwayPeriod } from './awayPeriodQueries';
import { listChannelActivity } from './channelActivity';
import { listHabitActivity } from './habitActivity';
import { summarizeNotesForMember, summarizeOtherNotes } from './noteActivity';
import { buildPeriodCondition, findLatestInPeriod } from './periodQueries';

const MAX_SESSION_COUNT = 40;
const MAX_POLL_COUNT = 5;
const MAX_SLEEP_LOG_COUNT = 3;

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

export function summarizePeriod(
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
    notesForMember: summarizeNotesForMember(reader, member, period),
    otherNotes: summarizeOtherNotes(reader, memberId, period),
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
