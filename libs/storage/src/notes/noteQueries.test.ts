import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { listNotes } from './noteQueries';

let store;
let member;

function listTitles(filter) {
  return listNotes(store, { cursor: null, limit: 10 }, filter).records.map(({ title }) => title);
}

beforeEach(() => {
  store = createTestStore();
  member = insertTestRecord(store, 'Member');
  insertTestRecord(store, 'Note', { title: 'Shared', body: 'Meet at the Café' });
  insertTestRecord(store, 'Note', {
    title: 'Private',
    body: 'paintbrushes',
    memberId: member.id,
    isPreviewHidden: true,
  });
});

it('filters by member', () => {
  expect(listTitles({ memberId: member.id })).toEqual(['Private']);
});

it('filters by the whole system', () => {
  expect(listTitles({ memberId: null })).toEqual(['Shared']);
});

it('searches the body without regard to case or accents', () => {
  expect(listTitles({ searchInput: 'CAFE meet' })).toEqual(['Shared']);
});

it('does not search a hidden body', () => {
  expect(listTitles({ searchInput: 'paintbrushes' })).toEqual([]);
});
