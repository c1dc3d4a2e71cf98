import { parseSearchTerms } from '@covey/domain';
import { getSubtreeMemberIds } from '../groups';
import type { RecordReader } from '../records';

export interface MemberFilter {
  /** Matches names, pronouns and roles. */
  searchInput: string;
  /** Matches the members of this group and its descendants. */
  groupId: string | null;
}

/**
 * Returns the ids that match `filter`, or null if it restricts nothing. It is separate from the
 * list queries, so that typing does not read and sort the whole list again.
 */
export function findMatchingMemberIds(
  reader: RecordReader,
  { searchInput, groupId }: MemberFilter,
): Set<string> | null {
  const terms = parseSearchTerms(searchInput);
  const hasGroup = groupId !== null && reader.getRecord('Group', groupId) !== null;
  const groupMemberIds = hasGroup ? getSubtreeMemberIds(reader, groupId) : null;
  if (terms.length === 0) return groupMemberIds;

  const rows = reader.findRows('Member', {
    where: { nameSearchText: { containsAll: terms } },
    select: ['id'],
  });
  return new Set(rows.map(({ id }) => id).filter((id) => groupMemberIds?.has(id) ?? true));
}
