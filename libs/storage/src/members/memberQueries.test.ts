import { randomUUID } from 'node:crypto';
import { NEUTRAL_COLOR, NOT_SURE_MEMBER_ID, type Member } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { deleteRecord, type RecordStore } from '../records';
import { setMemberTerm } from '../system';
import { getMemberDirectory, listGroupMembers } from './memberDirectory';
import { findMatchingMemberIds } from './memberFilter';
import { countMembers, findMemberByName, getMemberSummary } from './memberQueries';
import { listUsedRoles } from './roleQueries';

let store: RecordStore;

beforeEach(() => {
  store = createTestStore();
});

function addMember(name: string, values: Partial<Member> = {}) {
  return insertTestRecord(store, 'Member', { name, ...values }).id;
}

describe('getMemberSummary', () => {
  it('reveals nothing of a deleted member', () => {
    const id = addMember('Echo', { pronouns: 'it', emoji: '🦊', color: '#ff0000' });
    deleteRecord(store, 'Member', id);

    expect(getMemberSummary(store, id)).toMatchObject({
      name: 'Deleted member',
      pronouns: null,
      emoji: null,
      color: NEUTRAL_COLOR,
      deleted: true,
    });
  });

  it('names an unknown member with the term of the system', () => {
    setMemberTerm(store, { singular: 'headmate', plural: 'headmates' });

    expect(getMemberSummary(store, randomUUID()).name).toBe('Deleted headmate');
  });
});

it('counts neither custom fronts nor archived members', () => {
  addMember('Wren');
  addMember('Blurry', { isCustomFront: true });
  addMember('Dormouse', { archived: true });

  expect(countMembers(store)).toBe(1);
});

describe('findMemberByName', () => {
  it('finds an archived member by plain letters', () => {
    addMember('𝓩𝓸ë', { archived: true });

    expect(findMemberByName(store, 'zoe ')).toEqual({ name: '𝓩𝓸ë', archived: true });
  });

  it('ignores a name that only contains the input', () => {
    addMember('Kitty');

    expect(findMemberByName(store, 'Kit')).toBeNull();
  });
});

describe('getMemberDirectory', () => {
  it('separates custom fronts and archived members', () => {
    const activeId = addMember('Wren');
    const archivedId = addMember('Dormouse', { archived: true });

    expect(getMemberDirectory(store)).toEqual({
      activeIds: [activeId],
      customFrontIds: [NOT_SURE_MEMBER_ID],
      archivedIds: [archivedId],
    });
  });

  it('sorts by name regardless of case and accents', () => {
    const [zedId, emileId, beeId] = ['Zed', 'Émile', 'bee'].map((name) => addMember(name));

    expect(getMemberDirectory(store, 'name').activeIds).toEqual([beeId, emileId, zedId]);
  });

  it('sorts the newest first', () => {
    const olderId = addMember('Atlas', { createdAt: '2026-01-01T00:00:00.000Z' });
    const newerId = addMember('Bee', { createdAt: '2026-06-01T00:00:00.000Z' });

    expect(getMemberDirectory(store, 'newest').activeIds).toEqual([newerId, olderId]);
  });

  it('sorts by the last front, with those who never fronted last', () => {
    const [atlasId, beeId, cassId] = ['Atlas', 'Bee', 'Cass'].map((name) => addMember(name));
    insertTestRecord(store, 'FrontSession', { memberId: beeId, end: '2027-01-01T10:00:00.000Z' });
    insertTestRecord(store, 'FrontSession', { memberId: cassId, end: '2027-01-02T10:00:00.000Z' });

    expect(getMemberDirectory(store, 'lastFronted').activeIds).toEqual([cassId, beeId, atlasId]);
  });

  it('sorts by a last front that was years ago', () => {
    const [atlasId, beeId] = ['Atlas', 'Bee'].map((name) => addMember(name));
    insertTestRecord(store, 'FrontSession', { memberId: atlasId, end: '2019-01-01T10:00:00.000Z' });
    insertTestRecord(store, 'FrontSession', { memberId: beeId, end: '2020-01-01T10:00:00.000Z' });

    expect(getMemberDirectory(store, 'lastFronted').activeIds).toEqual([beeId, atlasId]);
  });
});

describe('findMatchingMemberIds', () => {
  it.each(['zoe', 'ZOË', 'xem', 'protect', 'zoe protector'])(
    'finds a decorative name for "%s"',
    (searchInput) => {
      const id = addMember('𝓩𝓸ë', { pronouns: 'xe/xem', roles: ['Protector'] });
      addMember('Wren');

      expect(findMatchingMemberIds(store, { searchInput, groupId: null })).toEqual(new Set([id]));
    },
  );

  it('includes the members of subgroups', () => {
    const id = addMember('Fox');
    const groupId = insertTestRecord(store, 'Group').id;
    insertTestRecord(store, 'Group', { parentId: groupId, memberIds: [id] });

    expect(findMatchingMemberIds(store, { searchInput: '', groupId })).toEqual(new Set([id]));
  });

  it('applies the search and the group together', () => {
    const roseId = addMember('Rose');
    addMember('Rowan');
    const groupId = insertTestRecord(store, 'Group', { memberIds: [roseId, addMember('Fox')] }).id;

    expect(findMatchingMemberIds(store, { searchInput: 'ro', groupId })).toEqual(new Set([roseId]));
  });

  it('ignores an unknown group id', () => {
    expect(findMatchingMemberIds(store, { searchInput: '', groupId: randomUUID() })).toBeNull();
  });
});

it('lists the members of a group with archived ones last and dangling ids skipped', () => {
  const archivedId = addMember('Atlas', { archived: true });
  const activeId = addMember('Bee');
  const group = insertTestRecord(store, 'Group', {
    memberIds: [archivedId, randomUUID(), activeId],
  });

  expect(listGroupMembers(store, group.id).map(({ id }) => id)).toEqual([activeId, archivedId]);
});

it('lists the most common role first', () => {
  addMember('Atlas', { roles: ['Artist', 'Protector'] });
  addMember('Bee', { roles: ['Protector'] });

  expect(listUsedRoles(store)).toEqual(['Protector', 'Artist']);
});
