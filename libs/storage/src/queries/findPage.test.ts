import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { findPage } from './findPage';

function listPages(dates, { limit, direction }) {
  const store = createTestStore();
  for (const date of dates)
    insertTestRecord(store, 'Note', { title: date, createdAt: `${date}T00:00:00.000Z` });

  const pages = [];
  let cursor = null;
  do {
    const page = findPage(store, 'Note', { timeColumn: 'createdAt', direction }, { cursor, limit });
    pages.push(page.records.map(({ title }) => title));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
}

it('pages from newest to oldest across gaps of years', () => {
  expect(listPages(['2001-01-01', '2099-01-01', '2027-01-01'], { limit: 2 })).toEqual([
    ['2099-01-01', '2027-01-01'],
    ['2001-01-01'],
  ]);
});

it('pages from oldest to newest in ascending direction', () => {
  expect(listPages(['2027-01-02', '2027-01-01'], { limit: 1, direction: 'asc' })).toEqual([
    ['2027-01-01'],
    ['2027-01-02'],
  ]);
});

it('keeps records with the same time on one page', () => {
  const dates = ['2027-01-02', '2027-01-02', '2027-01-02', '2027-01-01'];

  expect(listPages(dates, { limit: 2 }).map((page) => page.length)).toEqual([3, 1]);
});

it('has no further page when the records exactly fill one', () => {
  expect(listPages(['2027-01-02', '2027-01-01'], { limit: 2 })).toHaveLength(1);
});
