import type { Group } from '../records';
import { compareNames, compareStrings } from '../text';

export type GroupSummary = Pick<Group, 'id' | 'name' | 'color' | 'parentId'>;

export interface GroupNode extends GroupSummary {
  /** From the top level down to the parent. Its length is the depth of the node. */
  ancestorIds: string[];
}

/** Whether `group` has the smallest id of a cycle, which makes every device cut the cycle there. */
function isCycleRoot(group: GroupSummary, groupsById: Map<string | null, GroupSummary>): boolean {
  const visitedIds = new Set<string>();
  let ancestor = groupsById.get(group.parentId);
  while (ancestor !== undefined && ancestor.id > group.id && !visitedIds.has(ancestor.id)) {
    visitedIds.add(ancestor.id);
    ancestor = groupsById.get(ancestor.parentId);
  }
  return ancestor === group;
}

/**
 * Returns every group once, depth first, with siblings in name order. A merge or a deletion can
 * leave a cycle or a missing parent: such a group gets a null `parentId` in the result.
 */
export function buildGroupTree(groups: readonly GroupSummary[]): GroupNode[] {
  const groupsById = new Map<string | null, GroupSummary>(groups.map((group) => [group.id, group]));
  const childrenByParentId = new Map<string | null, GroupSummary[]>();
  for (const group of groups) {
    const hasParent = groupsById.has(group.parentId) && !isCycleRoot(group, groupsById);
    const parentId = hasParent ? group.parentId : null;
    const siblings = childrenByParentId.get(parentId) ?? [];
    siblings.push(group);
    childrenByParentId.set(parentId, siblings);
  }

  const listNodes = (parentId: string | null, ancestorIds: string[]): GroupNode[] =>
    (childrenByParentId.get(parentId) ?? [])
      .sort(
        (first, second) =>
          compareNames(first.name, second.name) || compareStrings(first.id, second.id),
      )
      .flatMap((group) => [
        { ...group, parentId, ancestorIds },
        ...listNodes(group.id, [...ancestorIds, group.id]),
      ]);
  return listNodes(null, []);
}

/** Returns the group `groupId` and all of its descendants. */
export function listGroupSubtree(tree: readonly GroupNode[], groupId: string): GroupNode[] {
  return tree.filter(({ id, ancestorIds }) => id === groupId || ancestorIds.includes(groupId));
}
