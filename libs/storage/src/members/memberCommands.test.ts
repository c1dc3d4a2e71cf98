import { buildNewMemberInput, NOT_SURE_MEMBER_ID, type MemberInput } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { listMemberGroups } from '../groups';
import { deleteRecord, restoreRecord, type RecordStore } from '../records';
import {
  archiveMember,
  createMember,
  deleteMember,
  unarchiveMember,
  updateMember,
} from './memberCommands';
import { countMembers, getMember, getMemberInput, getMemberSummary } from './memberQueries';

let store: RecordStore;

beforeEach(() => {
  store = createTestStore();
});

function addMember(values: Partial<MemberInput> = {}) {
  return createMember(store, { ...buildNewMemberInput(0), name: 'Wren', ...values });
}

describe('createMember', () => {
  it('stores nothing for invalid input', () => {
    expect(() => addMember({ name: '' })).toThrow('Enter a name.');
    expect(countMembers(store)).toBe(0);
  });

  it('adds the member to the chosen groups', () => {
    const group = insertTestRecord(store, 'Group');

    const member = addMember({ groupIds: [group.id] });

    expect(store.getRecord('Group', group.id)?.memberIds).toEqual([member.id]);
  });

  it('does not restore a chosen group that was deleted meanwhile', () => {
    const group = insertTestRecord(store, 'Group');
    deleteRecord(store, 'Group', group.id);

    addMember({ groupIds: [group.id] });

    expect(store.getRecord('Group', group.id)).toBeNull();
  });
});

describe('updateMember', () => {
  it('keeps a field that changed after the form opened', () => {
    const { id } = addMember();
    const baseline = getMemberInput(store, id);
    store.updateRecord('Member', id, { pronouns: 'they/them' });

    updateMember(store, id, { ...baseline, name: 'Wrenna' }, baseline);

    expect(getMember(store, id)).toMatchObject({ name: 'Wrenna', pronouns: 'they/them' });
  });

  it('moves the member between groups', () => {
    const oldGroup = insertTestRecord(store, 'Group', { name: 'Day crew' });
    const newGroup = insertTestRecord(store, 'Group', { name: 'Night owls' });
    const { id } = addMember({ groupIds: [oldGroup.id] });
    const baseline = getMemberInput(store, id);

    updateMember(store, id, { ...baseline, groupIds: [newGroup.id] }, baseline);

    expect(listMemberGroups(store, id)).toMatchObject([{ name: 'Night owls' }]);
  });
});

describe.each([
  ['archiveMember', archiveMember],
  ['deleteMember', deleteMember],
])('%s', (_, removeMember) => {
  const start = '2027-01-08T09:00:00.000Z';

  it('ends the open session of a fronter', () => {
    const { id } = addMember();
    const session = insertTestRecord(store, 'FrontSession', { memberId: id, start });

    removeMember(store, id);

    expect(store.getRecord('FrontSession', session.id)?.end).toBe(store.getNow().toISOString());
  });

  it('leaves the session of a co-fronter open', () => {
    const { id } = addMember();
    insertTestRecord(store, 'FrontSession', { memberId: id, start });
    const session = insertTestRecord(store, 'FrontSession', {
      memberId: addMember().id,
      start,
      isCofront: true,
    });

    removeMember(store, id);

    expect(store.getRecord('FrontSession', session.id)?.end).toBeNull();
  });

  it('refuses "Not sure"', () => {
    expect(() => removeMember(store, NOT_SURE_MEMBER_ID)).toThrow('This one stays');
  });
});

it('keeps the name of an archived member for history', () => {
  const { id } = addMember({ name: 'Wren' });

  archiveMember(store, id);

  expect(getMemberSummary(store, id)).toMatchObject({ name: 'Wren', archived: true });
});

it('counts an unarchived member again', () => {
  const { id } = insertTestRecord(store, 'Member', { archived: true });

  unarchiveMember(store, id);

  expect(countMembers(store)).toBe(1);
});

it('returns a restored member to its groups', () => {
  const group = insertTestRecord(store, 'Group');
  const { id } = addMember({ groupIds: [group.id] });
  deleteMember(store, id);

  restoreRecord(store, 'Member', id);

  expect(getMemberInput(store, id).groupIds).toEqual([group.id]);
});
