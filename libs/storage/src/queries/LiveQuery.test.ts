import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { LiveQuery } from './LiveQuery';

let store;
let listThoughts;
let liveQuery;
let firstResult;

beforeEach(() => {
  store = createTestStore();
  listThoughts = jest.fn((reader) => reader.findRecords('Note', { where: { kind: 'thought' } }));
  liveQuery = new LiveQuery(store.database, listThoughts);
  firstResult = liveQuery.getResult();
});

it('runs again after a table that it read changes', () => {
  insertTestRecord(store, 'Note', { kind: 'thought' });

  expect(liveQuery.getResult()).toHaveLength(1);
});

it('does not run again after another table changes', () => {
  insertTestRecord(store, 'Member');

  liveQuery.getResult();

  expect(listThoughts).toHaveBeenCalledTimes(1);
});

it('keeps the identity of an equal result', () => {
  insertTestRecord(store, 'Note', { kind: 'journal' });

  expect(liveQuery.getResult()).toBe(firstResult);
});
