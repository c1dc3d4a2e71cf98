import { compareStrings } from '@covey/domain';
import { getLastFrontedAt } from '../front';
import type { RecordReader } from '../records';
import { listMemberRows } from './memberQueries';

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

/** `rows` are in name order, which the stable sort keeps for ties. */
function sortMemberRows(
  reader: RecordReader,
  rows: { id: string; createdAt: number }[],
  sortOrder: MemberSortOrder,
): { id: string }[] {
  switch (sortOrder) {
    case 'name':
      return rows;
    case 'newest':
      return rows.sort((first, second) => second.createdAt - first.createdAt);
    case 'lastFronted':
      return rows
        .map(({ id }) => ({ id, lastFrontedAt: getLastFrontedAt(reader, id) ?? '' }))
        .sort((first, second) => compareStrings(second.lastFrontedAt, first.lastFrontedAt));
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
    activeIds: listIds(sortMemberRows(reader, activeRows, sortOrder)),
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
