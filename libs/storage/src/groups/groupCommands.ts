import {
  findGroupMoveViolation,
  GROUP_MOVE_MESSAGES,
  groupInputSchema,
  parseInput,
  ValidationError,
  type Group,
  type GroupInput,
} from '@covey/domain';
import type { RecordStore } from '../records';
import { getGroupTree } from './groupQueries';

function assertMoveIsAllowed(
  store: RecordStore,
  groupId: string | null,
  parentId: string | null,
): void {
  const violation = findGroupMoveViolation(getGroupTree(store), groupId, parentId);
  if (violation !== null) throw new ValidationError(GROUP_MOVE_MESSAGES[violation], 'parentId');
}

export function createGroup(store: RecordStore, input: GroupInput): Group {
  const values = parseInput(groupInputSchema, input);
  assertMoveIsAllowed(store, null, values.parentId);
  return store.createRecord('Group', values);
}

/** Only a changed parent is checked, so a group that a merge left too deep can still be edited. */
export function updateGroup(
  store: RecordStore,
  groupId: string,
  input: GroupInput,
  baseline: GroupInput,
): Group {
  const values = parseInput(groupInputSchema, input);
  if (values.parentId !== baseline.parentId) assertMoveIsAllowed(store, groupId, values.parentId);
  return store.updateRecord('Group', groupId, values, baseline);
}

/** Adds a member to a group or removes it. A deleted group stays deleted and unchanged. */
export function setGroupMembership(
  store: RecordStore,
  groupId: string,
  memberId: string,
  isIncluded: boolean,
): void {
  const group = store.getRecord('Group', groupId);
  if (group === null) return;
  const otherIds = group.memberIds.filter((id) => id !== memberId);
  store.updateRecord('Group', groupId, {
    memberIds: isIncluded ? [...otherIds, memberId] : otherIds,
  });
}
