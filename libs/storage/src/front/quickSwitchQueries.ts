import { NOT_SURE_MEMBER_ID } from '@covey/domain';
import type { RecordReader } from '../records';
import { canMemberFront, listFronterIds, listRecentFronterIds } from './fronterQueries';

function listOldestMemberIds(reader: RecordReader, limit: number): string[] {
  return reader
    .findRows('Member', {
      where: { archived: false, isCustomFront: false },
      orderBy: { createdAt: 'asc', name: 'asc' },
      select: ['id'],
      limit,
    })
    .map(({ id }) => id);
}

/** Returns up to `limit` ids of those not fronting: recent fronters, other members, then "Not sure". */
export function listQuickSwitchIds(reader: RecordReader, limit: number): string[] {
  const fronterIds = listFronterIds(reader);
  const candidateCount = fronterIds.length + limit;
  const recentIds = listRecentFronterIds(reader, candidateCount);
  const otherIds =
    recentIds.length < candidateCount ? listOldestMemberIds(reader, candidateCount) : [];
  const memberIds = [...new Set([...recentIds, ...otherIds])].filter(
    (id) => id !== NOT_SURE_MEMBER_ID && !fronterIds.includes(id),
  );

  const includesNotSure =
    canMemberFront(reader, NOT_SURE_MEMBER_ID) && !fronterIds.includes(NOT_SURE_MEMBER_ID);
  return includesNotSure
    ? [...memberIds.slice(0, limit - 1), NOT_SURE_MEMBER_ID]
    : memberIds.slice(0, limit);
}
