import {
  ATLAS_ID,
  BEE_ID,
  createFrontTestStore,
  insertTestSession,
} from '@covey/test/front/createFrontTestStore';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import type { RecordStore } from '../records';
import { listTimelineItems, type TimelineFilter, type TimelineItem } from './timelineQueries';

const TODAY = '2027-01-08';

let store: RecordStore;

beforeEach(() => {
  store = createFrontTestStore();
});

/** Times without an offset are local. */
function insertNamedSession(note: string, start: string, end: string | null, memberId = ATLAS_ID) {
  insertTestRecord(store, 'FrontSession', {
    note,
    memberId,
    start: new Date(start).toISOString(),
    end: end && new Date(end).toISOString(),
  });
}

const getItemName = (item: TimelineItem) => (item.type === 'day' ? item.date : item.session.note);

function listPages(limit: number, filter: Partial<TimelineFilter> = {}) {
  const pages = [];
  let cursor: number | null = null;
  do {
    const page = listTimelineItems(store, { cursor, limit }, { today: TODAY, ...filter });
    pages.push(page.records.map(getItemName));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
}

const listItemNames = (filter?: Partial<TimelineFilter>) => listPages(50, filter).flat();

it('lists days and their sessions newest first, without empty days', () => {
  insertNamedSession('old', '2024-05-01T09:00', '2024-05-01T10:00');
  insertNamedSession('early', '2027-01-08T08:00', '2027-01-08T09:00');
  insertNamedSession('late', '2027-01-08T09:00', '2027-01-08T10:00');

  expect(listItemNames()).toEqual([TODAY, 'late', 'early', '2024-05-01', 'old']);
});

it('lists a session under every day that it covers', () => {
  insertNamedSession('long', '2027-01-05T22:00', '2027-01-07T01:00');

  expect(listItemNames()).toEqual([
    '2027-01-07',
    'long',
    '2027-01-06',
    'long',
    '2027-01-05',
    'long',
  ]);
});

it('does not list a session that ends at midnight under the next day', () => {
  insertNamedSession('evening', '2027-01-06T22:00', '2027-01-07T00:00');

  expect(listItemNames()).toEqual(['2027-01-06', 'evening']);
});

it('uses local days in a zone far from UTC', () => {
  setTimeZone('Pacific/Auckland');
  insertNamedSession('noon', '2027-01-06T23:00Z', '2027-01-07T01:00Z');

  expect(listItemNames()).toEqual(['2027-01-07', 'noon']);
});

it('keeps both ends of a 25-hour day in that day', () => {
  setTimeZone('Europe/London');
  insertNamedSession('first', '2026-10-25T00:10', '2026-10-25T00:20');
  insertNamedSession('last', '2026-10-25T23:30', '2026-10-25T23:50');

  expect(listItemNames()).toEqual(['2026-10-25', 'last', 'first']);
});

it('gives an open session a row on earlier days but not today', () => {
  insertNamedSession('open', '2027-01-07T22:00', null);

  expect(listItemNames()).toEqual([TODAY, '2027-01-07', 'open']);
});

it('lists one member’s sessions, the open one included', () => {
  insertNamedSession('other', '2027-01-08T08:00', '2027-01-08T09:00', BEE_ID);
  insertNamedSession('open', '2027-01-08T09:00', null);

  expect(listItemNames({ memberId: ATLAS_ID })).toEqual([TODAY, 'open']);
});

it('starts at lastDate', () => {
  insertNamedSession('long', '2027-01-05T22:00', '2027-01-07T01:00');

  expect(listItemNames({ lastDate: '2027-01-05' })).toEqual(['2027-01-05', 'long']);
});

it('lists no day after today for a session that ends in the future', () => {
  insertNamedSession('wrong end', '2027-01-08T09:00', '2099-01-01T00:00');

  expect(listItemNames()).toEqual([TODAY, 'wrong end']);
});

it('counts the live comments of a session', () => {
  const sessionId = insertTestSession(store, ATLAS_ID, '09:00', '10:00').id;
  insertTestRecord(store, 'FrontComment', { sessionId });
  insertTestRecord(store, 'FrontComment', { sessionId, deleted: true });

  const { records } = listTimelineItems(store, { cursor: null, limit: 50 }, { today: TODAY });

  expect(records[1]).toMatchObject({ commentCount: 1 });
});

describe('paging', () => {
  it.each([1, 2, 3, 5])('lists the same items with a limit of %i as in one page', (limit) => {
    insertNamedSession('first', '2026-12-20T09:00', '2026-12-20T10:00');
    insertNamedSession('long', '2026-12-30T09:00', '2027-01-04T00:00');
    insertNamedSession('inner', '2027-01-02T09:00', '2027-01-02T10:00');
    insertNamedSession('ends before start', '2027-01-05T09:00', '2026-12-01T10:00');
    insertNamedSession('morning', '2027-01-07T09:00', '2027-01-07T10:00');
    insertNamedSession('open', '2027-01-07T10:00', null);

    expect(listPages(limit).flat()).toEqual(listPages(100)[0]);
  });

  it('bounds the page of a session that lasts for years', () => {
    insertNamedSession('years', '2020-01-01T09:00', '2027-01-01T09:00');

    expect(
      listTimelineItems(store, { cursor: null, limit: 10 }, { today: TODAY }).records,
    ).toHaveLength(10);
  });
});
