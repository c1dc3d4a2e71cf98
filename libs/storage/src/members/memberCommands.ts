import {
  memberInputSchema,
  NOT_SURE_MEMBER_ID,
  parseInput,
  ValidationError,
  type Member,
  type MemberInput,
} from '@covey/domain';
import { endMemberFront } from '../front';
import { setGroupMembership } from '../groups';
import { deleteRecord, type RecordStore } from '../records';

export function createMember(store: RecordStore, input: MemberInput): Member {
  const { groupIds, ...values } = parseInput(memberInputSchema, input);
  return store.runTransaction(() => {
    const member = store.createRecord('Member', {
      ...values,
      archived: false,
      summaryReadAt: null,
    });
    for (const groupId of groupIds) setGroupMembership(store, groupId, member.id, true);
    return member;
  });
}

export function updateMember(
  store: RecordStore,
  memberId: string,
  input: MemberInput,
  baseline: MemberInput,
): Member {
  const { groupIds, ...values } = parseInput(memberInputSchema, input);
  const { groupIds: baselineGroupIds, ...baselineValues } = baseline;
  const addedGroupIds = groupIds.filter((id) => !baselineGroupIds.includes(id));
  const removedGroupIds = baselineGroupIds.filter((id) => !groupIds.includes(id));

  return store.runTransaction(() => {
    for (const groupId of addedGroupIds) setGroupMembership(store, groupId, memberId, true);
    for (const groupId of removedGroupIds) setGroupMembership(store, groupId, memberId, false);
    return store.updateRecord('Member', memberId, values, baselineValues);
  });
}

function assertIsRemovable(memberId: string): void {
  if (memberId === NOT_SURE_MEMBER_ID) {
    throw new ValidationError('This one stays, so there is always something to choose.');
  }
}

export function archiveMember(store: RecordStore, memberId: string): void {
  assertIsRemovable(memberId);
  store.runTransaction(() => {
    endMemberFront(store, memberId);
    store.updateRecord('Member', memberId, { archived: true });
  });
}

export function unarchiveMember(store: RecordStore, memberId: string): void {
  store.updateRecord('Member', memberId, { archived: false });
}

/** Records that reference the member stay, so a restore returns its history and its groups. */
export function deleteMember(store: RecordStore, memberId: string): void {
  assertIsRemovable(memberId);
  store.runTransaction(() => {
    endMemberFront(store, memberId);
    deleteRecord(store, 'Member', memberId);
  });
}
