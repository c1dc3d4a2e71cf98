import { randomUUID } from 'node:crypto';
import { buildNewGroupInput, type GroupInput } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { deleteRecord, restoreRecord, type RecordStore } from '../records';
import { createGroup, updateGroup } from './groupCommands';
import { getGroupInput, getGroupTree, listGroupOverviews } from './groupQueries';

let store: RecordStore;

beforeEach(() => {
  store = createTestStore();
});

function addGroup(name: string, values: Partial<GroupInput> = {}) {
  return createGroup(store, { ...buildNewGroupInput(0), name, ...values }).id;
}

function addThreeLevels() {
  const topId = addGroup('Top');
  const middleId = addGroup('Middle', { parentId: topId });
  return { topId, middleId, bottomId: addGroup('Bottom', { parentId: middleId }) };
}

function editGroup(groupId: string, values: Partial<GroupInput>) {
  const baseline = getGroupInput(store, groupId);
  return updateGroup(store, groupId, { ...baseline, ...values }, baseline);
}

function listIndentedNames() {
  return getGroupTree(store).map(({ name, ancestorIds }) => '-'.repeat(ancestorIds.length) + name);
}

it('refuses a new group at the fourth level', () => {
  const { bottomId } = addThreeLevels();

  expect(() => addGroup('Fourth', { parentId: bottomId })).toThrow('up to 3 levels');
});

it('refuses a move that makes a cycle', () => {
  const { topId, bottomId } = addThreeLevels();

  expect(() => editGroup(topId, { parentId: bottomId })).toThrow('can’t go inside itself');
});

it('refuses a move that makes a fourth level', () => {
  const { topId } = addThreeLevels();

  expect(() => editGroup(topId, { parentId: addGroup('Other') })).toThrow('up to 3 levels');
});

it('moves a group together with its subgroups', () => {
  const { middleId } = addThreeLevels();

  editGroup(middleId, { parentId: addGroup('Other') });

  expect(listIndentedNames()).toEqual(['Other', '-Middle', '--Bottom', 'Top']);
});

it('renames a group that a merge left at the fourth level', () => {
  const { id } = insertTestRecord(store, 'Group', { parentId: addThreeLevels().bottomId });

  expect(editGroup(id, { name: 'Deep' }).name).toBe('Deep');
});

describe('deleting a group', () => {
  it('keeps its members', () => {
    const member = insertTestRecord(store, 'Member');

    deleteRecord(store, 'Group', addGroup('Makers', { memberIds: [member.id] }));

    expect(store.getRecord('Member', member.id)).toEqual(member);
  });

  it('shows its subgroups at the top level', () => {
    deleteRecord(store, 'Group', addThreeLevels().topId);

    expect(listIndentedNames()).toEqual(['Middle', '-Bottom']);
  });

  it('restores the tree with the group, even after an edit to a subgroup', () => {
    const { topId, middleId } = addThreeLevels();
    deleteRecord(store, 'Group', topId);
    editGroup(middleId, { name: 'Renamed' });

    restoreRecord(store, 'Group', topId);

    expect(listIndentedNames()).toEqual(['Top', '-Renamed', '--Bottom']);
  });
});

it('keeps the id of a deleted member when the group is edited', () => {
  const deletedId = insertTestRecord(store, 'Member').id;
  const addedId = insertTestRecord(store, 'Member').id;
  const groupId = addGroup('Makers', { memberIds: [deletedId] });
  deleteRecord(store, 'Member', deletedId);

  expect(editGroup(groupId, { memberIds: [addedId] }).memberIds).toEqual([deletedId, addedId]);
});

it('counts each active member of a group and its subgroups once', () => {
  const sharedId = insertTestRecord(store, 'Member').id;
  const archivedId = insertTestRecord(store, 'Member', { archived: true }).id;
  const parentId = addGroup('Makers', { memberIds: [sharedId, archivedId, randomUUID()] });
  addGroup('Kitchen', { parentId, memberIds: [sharedId, insertTestRecord(store, 'Member').id] });

  expect(listGroupOverviews(store)[0]).toMatchObject({
    name: 'Makers',
    memberCount: 2,
    subgroupCount: 1,
  });
});
