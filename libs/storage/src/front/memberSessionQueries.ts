import { getSessionSpan, type FrontSession, type FrontSpan } from '@covey/domain';
import type { Where } from '../database';
import { findPage } from '../queries';
import { INCLUDE_DELETED, type RecordReader } from '../records';
import { listOpenSessions } from './fronterQueries';

const MAX_INDEX_LOOKUP_ROW_COUNT = 2000;
const LATEST_SPAN_COUNT = 50;

/**
 * Returns the condition that selects a member's sessions. Realm visits every match of an indexed
 * equality, however narrow the time range. For a member with many sessions, the equivalent
 * substring condition makes it scan by time instead, which is several times faster.
 */
export function buildMemberSessionFilter(
  reader: RecordReader,
  memberId: string,
): Where<'FrontSession'> {
  const sessionCount = reader.countRecords('FrontSession', { memberId, ...INCLUDE_DELETED });
  return {
    memberId: sessionCount > MAX_INDEX_LOOKUP_ROW_COUNT ? { containsAll: [memberId] } : memberId,
  };
}

function listLatestSessions(
  reader: RecordReader,
  memberId: string,
  timeColumn: 'start' | 'end',
  limit: number,
): FrontSession[] {
  const where = buildMemberSessionFilter(reader, memberId);
  return findPage(reader, 'FrontSession', { timeColumn, where }, { cursor: null, limit }).records;
}

/** Returns when the member last left the front or, while they front, when their session started. */
export function getLastFrontedAt(reader: RecordReader, memberId: string): string | null {
  const openSession = listOpenSessions(reader).find((session) => session.memberId === memberId);
  return openSession?.start ?? listLatestSessions(reader, memberId, 'end', 1)[0]?.end ?? null;
}

export function listLatestMemberSpans(reader: RecordReader, memberId: string): FrontSpan[] {
  return listLatestSessions(reader, memberId, 'start', LATEST_SPAN_COUNT).map(getSessionSpan);
}
