import {
  compareStrings,
  listDistinctMemberIds,
  sortOpenSessions,
  type FrontSession,
} from '@covey/domain';
import { findPage } from '../queries';
import { INCLUDE_DELETED, type RecordReader } from '../records';

const RECENT_SESSION_COUNT = 40;

export function getFrontSession(reader: RecordReader, sessionId: string): FrontSession | null {
  return reader.getRecord('FrontSession', sessionId);
}

/** Returns the open sessions: the main fronter's, then the co-fronters' by start. */
export function listOpenSessions(reader: RecordReader): FrontSession[] {
  return sortOpenSessions(reader.findRecords('FrontSession', { where: { isOpen: true } }));
}

/** Returns who is fronting now, main fronter first. Custom fronts are included. */
export function listFronterIds(reader: RecordReader): string[] {
  return listDistinctMemberIds(listOpenSessions(reader));
}

/** Whether the member exists and is not archived. */
export function canMemberFront(reader: RecordReader, memberId: string): boolean {
  const member = reader.getRow('Member', memberId, ['deleted', 'archived']);
  return member !== null && !member.deleted && !member.archived;
}

/** Returns the sessions that started last, newest first. */
export function listRecentSessions(reader: RecordReader): FrontSession[] {
  const request = { cursor: null, limit: RECENT_SESSION_COUNT };
  return findPage(reader, 'FrontSession', { timeColumn: 'start' }, request).records;
}

/**
 * Returns the current fronters, then those who left most recently and can still front. It reads
 * only the newest sessions, so it can return fewer than `limit` ids. Custom fronts are included.
 */
export function listRecentFronterIds(reader: RecordReader, limit: number): string[] {
  const sessions = listRecentSessions(reader).sort((first, second) =>
    compareStrings(second.end ?? '', first.end ?? ''),
  );

  const memberIds = new Set(listFronterIds(reader).slice(0, limit));
  for (const memberId of listDistinctMemberIds(sessions)) {
    if (memberIds.size >= limit) break;
    if (canMemberFront(reader, memberId)) memberIds.add(memberId);
  }
  return [...memberIds];
}

function findLatestSession(reader: RecordReader, timeColumn: 'start' | 'end'): FrontSession | null {
  return (
    findPage(reader, 'FrontSession', { timeColumn }, { cursor: null, limit: 1 }).records[0] ?? null
  );
}

/** Returns the latest start of any session, or null if none was ever recorded. */
export function getLastSwitchAt(reader: RecordReader): string | null {
  return findLatestSession(reader, 'start')?.start ?? null;
}

/** Returns the session that ended last, or null if none was ever recorded. */
export function getLastEndedSession(reader: RecordReader): FrontSession | null {
  return findLatestSession(reader, 'end');
}

/** Returns `memberIds` without the custom fronts, which member counts leave out. */
export function excludeCustomFronts(reader: RecordReader, memberIds: readonly string[]): string[] {
  const customFronts = reader.findRows('Member', {
    where: { isCustomFront: true, ...INCLUDE_DELETED },
    select: ['id'],
  });
  const customFrontIds = new Set(customFronts.map(({ id }) => id));
  return memberIds.filter((memberId) => !customFrontIds.has(memberId));
}
