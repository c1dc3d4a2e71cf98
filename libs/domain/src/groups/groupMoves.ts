import { listGroupSubtree, type GroupNode } from './groupTree';

export const MAX_GROUP_LEVEL_COUNT = 3;

type GroupMoveViolation = 'missingParent' | 'cycle' | 'depthExceeded';

export const GROUP_MOVE_MESSAGES: Record<GroupMoveViolation, string> = {
  missingParent: 'That group has been deleted. Choose another.',
  cycle: 'A group can’t go inside itself or its own subgroups.',
  depthExceeded: `Groups go up to ${MAX_GROUP_LEVEL_COUNT} levels deep.`,
};

function countLevels(subtree: readonly GroupNode[]): number {
  return Math.max(1, new Set(subtree.map(({ ancestorIds }) => ancestorIds.length)).size);
}

/**
 * Returns why `groupId` cannot go inside `parentId`, or null if it can. A null `groupId` is a new
 * group, and a null `parentId` is the top level.
 */
export function findGroupMoveViolation(
  tree: readonly GroupNode[],
  groupId: string | null,
  parentId: string | null,
): GroupMoveViolation | null {
  if (parentId === null) return null;
  const parent = tree.find(({ id }) => id === parentId);
  if (parent === undefined) return 'missingParent';

  const subtree = groupId === null ? [] : listGroupSubtree(tree, groupId);
  if (subtree.includes(parent)) return 'cycle';
  const parentLevel = parent.ancestorIds.length + 1;
  return parentLevel + countLevels(subtree) > MAX_GROUP_LEVEL_COUNT ? 'depthExceeded' : null;
}
