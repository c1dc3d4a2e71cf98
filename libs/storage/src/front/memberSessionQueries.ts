import { getSessionSpan, type FrontSession, type FrontSpan } from '@covey/domain';
import type { Where } from '../database';
import { findPage } from '../queries';
import { INCLUDE_DELETED, type RecordReader } from '../records';
import { listOpenSessions } from './fronterQueries';

const MAX_INDEX_LOOKUP_ROW_COUNT = 2000;

function hasManySessions(reader: RecordReader, memberId: string): boolean {
  const sessionCount = reader.countRecords('FrontSession', { memberId, ...INCLUDE_DELETED });
  return sessionCount > MAX_INDEX_LOOKUP_ROW_COUNT;
}

/**
 * Returns the condition that selects a member's sessions. Realm visits every match of an indexed
 * equality, however narrow the time range. For a member with many sessions, the equivalent
 * substring condition makes it scan by time instead, which is several times faster.
 */
export function buildMemberSessionFilter(
  reader: RecordReader,
  memberId: string,
): Where<'FrontSession'> {
  return { memberId: hasManySessions(reader, memberId) ? { containsAll: [memberId] } : memberId };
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
  if (!hasManySessions(reader, memberId)) {
    // Realm answers from the index alone only if there is no second condition, `deleted` included.
    const [row] = reader.findRows('FrontSession', {
      where: { memberId, ...INCLUDE_DELETED },
      orderBy: { effectiveEnd: 'desc' },
      select: ['start', 'end', 'deleted'],
      limit: 1,
    });
    if (row === undefined) return null;
    if (!row.deleted) return new Date(row.end ?? row.start).toISOString();
  }
  const openSession = listOpenSessions(reader).find((session) => session.memberId === memberId);
  return openSession?.start ?? listLatestSessions(reader, memberId, 'end', 1)[0]?.end ?? null;
}

export function listLatestMemberSpans(
  reader: RecordReader,
  memberId: string,
  limit: number,
): FrontSpan[] {
  return listLatestSessions(reader, memberId, 'start', limit).map(getSessionSpan);
}
