import {
  buildGroupTree,
  compareNames,
  listGroupSubtree,
  type GroupInput,
  type GroupNode,
  type GroupSummary,
} from '@covey/domain';
import type { Where } from '../database';
import type { RecordReader } from '../records';

const SUMMARY_COLUMNS = ['id', 'name', 'color', 'parentId'] as const;

export interface GroupOverview extends GroupNode {
  /** The distinct active members of the group and its descendants. */
  memberCount: number;
  subgroupCount: number;
}

export function getGroupTree(reader: RecordReader): GroupNode[] {
  return buildGroupTree(reader.findRows('Group', { select: SUMMARY_COLUMNS }));
}

function getMemberIdsByGroupId(
  reader: RecordReader,
  where?: Where<'Group'>,
): Map<string, string[]> {
  const rows = reader.findRows('Group', { where, select: ['id', 'memberIds'] });
  return new Map(rows.map(({ id, memberIds }) => [id, JSON.parse(memberIds) as string[]]));
}

/** Returns the member ids of a group and its descendants. They can include deleted members. */
export function getSubtreeMemberIds(reader: RecordReader, groupId: string): Set<string> {
  const groupIds = listGroupSubtree(getGroupTree(reader), groupId).map(({ id }) => id);
  return new Set([...getMemberIdsByGroupId(reader, { id: { in: groupIds } }).values()].flat());
}

/** Returns the groups that list `memberId` themselves, in name order. */
export function listMemberGroups(reader: RecordReader, memberId: string): GroupSummary[] {
  return reader
    .findRows('Group', {
      where: { memberIds: { containsAll: [memberId] } },
      select: SUMMARY_COLUMNS,
    })
    .sort((first, second) => compareNames(first.name, second.name));
}

/** Returns the tree with the counts of each group. */
export function listGroupOverviews(reader: RecordReader): GroupOverview[] {
  const tree = getGroupTree(reader);
  const memberIdsByGroupId = getMemberIdsByGroupId(reader);
  const activeMembers = reader.findRows('Member', {
    where: { archived: false, isCustomFront: false },
    select: ['id'],
  });
  const activeMemberIds = new Set(activeMembers.map(({ id }) => id));

  return tree.map((node) => {
    const subtree = listGroupSubtree(tree, node.id);
    const memberIds = subtree.flatMap(({ id }) => memberIdsByGroupId.get(id) ?? []);
    return {
      ...node,
      memberCount: new Set(memberIds.filter((id) => activeMemberIds.has(id))).size,
      subgroupCount: subtree.filter(({ parentId }) => parentId === node.id).length,
    };
  });
}

/**
 * Returns the values that the editor opens with. They omit a deleted parent and deleted members, so
 * a save leaves those references in place for a later restore.
 */
export function getGroupInput(reader: RecordReader, groupId: string): GroupInput {
  const group = reader.getRecordOrTombstone('Group', groupId);
  if (group === null) throw new Error(`No Group record has id ${groupId}`);
  return {
    name: group.name,
    color: group.color,
    parentId: getGroupTree(reader).find(({ id }) => id === groupId)?.parentId ?? null,
    memberIds: group.memberIds.filter(
      (id) => reader.getRow('Member', id, ['deleted'])?.deleted === false,
    ),
  };
}
