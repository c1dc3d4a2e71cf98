import { compareStrings } from '@covey/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { getLastFrontedAt } from '../front';
import type { RecordReader } from '../records';
import { listMemberRows } from './memberQueries';

const RECENT_WINDOW_MS = 180 * millisecondsInDay;

export type MemberSortOrder = 'name' | 'lastFronted' | 'newest';

/** Every member that is not deleted is in exactly one of the lists. */
export interface MemberDirectory {
  activeIds: string[];
  customFrontIds: string[];
  archivedIds: string[];
}

function listIds(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

/** A lookup per member costs as much as reading 50 sessions, so recent fronters share one query. */
function sortByLastFront(reader: RecordReader, memberIds: string[]): string[] {
  // The bound affects only the speed of the sort, never its result.
  const recentSessions = reader.findRows('FrontSession', {
    where: { effectiveEnd: { gte: Date.now() - RECENT_WINDOW_MS } },
    orderBy: { effectiveEnd: 'desc' },
    select: ['memberId'],
  });
  const recentIds = new Set(recentSessions.map(({ memberId }) => memberId));
  const otherMembers = memberIds
    .filter((id) => !recentIds.has(id))
    .map((id) => ({ id, lastFrontedAt: getLastFrontedAt(reader, id) ?? '' }))
    .sort((first, second) => compareStrings(second.lastFrontedAt, first.lastFrontedAt));
  return [...[...recentIds].filter((id) => memberIds.includes(id)), ...listIds(otherMembers)];
}

/** `rows` are in name order, which the stable sorts keep for ties. */
function listSortedIds(
  reader: RecordReader,
  rows: { id: string; createdAt: number }[],
  sortOrder: MemberSortOrder,
): string[] {
  switch (sortOrder) {
    case 'name':
      return listIds(rows);
    case 'newest':
      return listIds(rows.sort((first, second) => second.createdAt - first.createdAt));
    case 'lastFronted':
      return sortByLastFront(reader, listIds(rows));
  }
}

/** `sortOrder` applies to `activeIds`. The other lists are in name order. */
export function getMemberDirectory(
  reader: RecordReader,
  sortOrder: MemberSortOrder = 'name',
): MemberDirectory {
  const scope = { includesArchived: true, includesCustomFronts: true };
  const rows = listMemberRows(reader, scope, ['archived', 'isCustomFront', 'createdAt']);
  const activeRows = rows.filter(({ archived, isCustomFront }) => !archived && !isCustomFront);
  return {
    activeIds: listSortedIds(reader, activeRows, sortOrder),
    customFrontIds: listIds(
      rows.filter(({ archived, isCustomFront }) => !archived && isCustomFront),
    ),
    archivedIds: listIds(rows.filter(({ archived }) => archived)),
  };
}

/** Returns the members that the group itself lists, in name order with the archived ones last. */
export function listGroupMembers(
  reader: RecordReader,
  groupId: string,
): { id: string; archived: boolean }[] {
  const allowedMemberIds = reader.getRecord('Group', groupId)?.memberIds ?? [];
  return listMemberRows(reader, { allowedMemberIds, includesArchived: true }, ['archived']).sort(
    (first, second) => Number(first.archived) - Number(second.archived),
  );
}
