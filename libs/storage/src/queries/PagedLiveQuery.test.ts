import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { findPage } from './findPage';
import { PAGE_SIZE, PagedLiveQuery } from './PagedLiveQuery';

let store;
let pagedQuery;

beforeEach(() => {
  store = createTestStore();
  store.runTransaction(() => {
    for (let index = 0; index < 3 * PAGE_SIZE; index++) {
      insertTestRecord(store, 'Note', { createdAt: new Date(index * 1000).toISOString() });
    }
  });
  pagedQuery = new PagedLiveQuery(store.database, (reader, request) =>
    findPage(reader, 'Note', { timeColumn: 'createdAt' }, request),
  );
});

it('appends the next page', () => {
  pagedQuery.loadNextPage();

  expect(new Set(pagedQuery.getResult().records.map(({ id }) => id)).size).toBe(2 * PAGE_SIZE);
});

it('keeps the last loaded item, as the same object, when a record is added at the top', () => {
  pagedQuery.loadNextPage();
  const lastItem = pagedQuery.getResult().records.at(-1);

  insertTestRecord(store, 'Note');

  expect(pagedQuery.getResult().records.at(-1)).toBe(lastItem);
});
