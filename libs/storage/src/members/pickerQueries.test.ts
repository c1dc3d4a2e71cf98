import { NOT_SURE_MEMBER_ID } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import type { RecordStore } from '../records';
import { getMemberSummary, type MemberScope } from './memberQueries';
import { listMemberPickerEntries, listSuggestedMemberIds } from './pickerQueries';

let store: RecordStore;
let atlasId: string;
let beeId: string;
let cassId: string;
let dormouseId: string;

beforeEach(() => {
  store = createTestStore();
  atlasId = insertTestRecord(store, 'Member', { name: 'Atlas' }).id;
  beeId = insertTestRecord(store, 'Member', { name: 'Bee' }).id;
  cassId = insertTestRecord(store, 'Member', { name: 'Cass' }).id;
  dormouseId = insertTestRecord(store, 'Member', { name: 'Dormouse', archived: true }).id;
  const switchTime = '2027-01-08T10:00:00.000Z';
  insertTestRecord(store, 'FrontSession', { memberId: beeId, end: switchTime });
  insertTestRecord(store, 'FrontSession', { memberId: cassId, start: switchTime });
});

function listEntryLabels(scope: MemberScope, selectedIds: string[] = []) {
  return listMemberPickerEntries(store, scope, selectedIds).map(
    ({ id, section }) => `${section}: ${getMemberSummary(store, id).name}`,
  );
}

describe('listMemberPickerEntries', () => {
  it('lists fronters, recent fronters, then the others', () => {
    expect(listEntryLabels({})).toEqual(['fronting: Cass', 'recent: Bee', 'others: Atlas']);
  });

  it('lists a selected member right after the fronters', () => {
    expect(listEntryLabels({}, [atlasId])).toEqual([
      'fronting: Cass',
      'selected: Atlas',
      'recent: Bee',
    ]);
  });

  it('adds custom fronts on request', () => {
    expect(listEntryLabels({ includesCustomFronts: true })).toContain('customFronts: Not sure');
  });

  it('excludes a custom front by default, even while it fronts', () => {
    insertTestRecord(store, 'FrontSession', { memberId: NOT_SURE_MEMBER_ID, isCofront: true });

    expect(listEntryLabels({})).not.toContain('fronting: Not sure');
  });

  it('adds archived members on request', () => {
    expect(listEntryLabels({ includesArchived: true })).toContain('archived: Dormouse');
  });

  it('lists an archived member who is selected', () => {
    expect(listEntryLabels({}, [dormouseId])).toContain('archived: Dormouse');
  });

  it('lists only allowed members', () => {
    expect(listEntryLabels({ allowedMemberIds: [atlasId] })).toEqual(['others: Atlas']);
  });

  it('returns no entries for empty allowedMemberIds', () => {
    expect(listEntryLabels({ allowedMemberIds: [] })).toEqual([]);
  });

  it('omits excludedMemberIds', () => {
    expect(listEntryLabels({ excludedMemberIds: [cassId, atlasId] })).toEqual(['recent: Bee']);
  });
});

describe('listSuggestedMemberIds', () => {
  it('stops at the limit', () => {
    expect(listSuggestedMemberIds(store, {}, 2)).toEqual([cassId, beeId]);
  });

  it('appends allowed members who have not fronted', () => {
    expect(listSuggestedMemberIds(store, { allowedMemberIds: [atlasId, beeId] }, 5)).toEqual([
      beeId,
      atlasId,
    ]);
  });
});
