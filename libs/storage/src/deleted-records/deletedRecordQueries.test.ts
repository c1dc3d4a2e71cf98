import { DEFAULT_CHANNEL_ID, type RecordOf, type RecordType } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore, TestClock } from '@covey/test/storage/createTestStore';
import { deleteRecord, deleteRecordForever, type RecordStore } from '../records';
import { listDeletedRecords } from './deletedRecordQueries';

let clock: TestClock;
let store: RecordStore;

const listFirstPage = () => listDeletedRecords(store, { cursor: null, limit: 50 }).records;

function insertDeletedRecord<Type extends RecordType>(
  type: Type,
  values: Partial<RecordOf<Type>> = {},
) {
  const { id } = insertTestRecord(store, type, values);
  deleteRecord(store, type, id);
  return id;
}

beforeEach(() => {
  clock = new TestClock();
  store = createTestStore(clock);
});

it.each([
  'Member',
  'Group',
  'CustomFieldDef',
  'FrontSession',
  'Channel',
  'Note',
  'Habit',
  'SleepLog',
  'Poll',
] as const)('lists a deleted %s', (type) => {
  const id = insertDeletedRecord(type);

  expect(listFirstPage()).toMatchObject([{ type, id }]);
});

it('lists a deleted comment of a live session', () => {
  const sessionId = insertTestRecord(store, 'FrontSession').id;
  insertDeletedRecord('FrontComment', { sessionId, text: 'Good morning' });

  expect(listFirstPage()).toMatchObject([
    { name: 'Good morning', parent: { id: sessionId, isDeleted: false } },
  ]);
});

it('lists a deleted message with its author and channel', () => {
  const authorMemberId = insertTestRecord(store, 'Member', { name: 'Atlas' }).id;
  insertDeletedRecord('Message', { channelId: DEFAULT_CHANNEL_ID, authorMemberId, text: 'Hello' });

  expect(listFirstPage()).toMatchObject([
    { name: 'Hello', memberName: 'Atlas', channelName: 'System' },
  ]);
});

it('lists the latest deletion first', () => {
  insertDeletedRecord('Member');
  clock.advanceTime(1);
  insertDeletedRecord('Poll');

  expect(listFirstPage().map(({ type }) => type)).toEqual(['Poll', 'Member']);
});

it('pages through records that were deleted at the same time', () => {
  const ids = (['Note', 'Note', 'Note', 'Note', 'Poll'] as const).map((type) =>
    insertDeletedRecord(type),
  );

  const pages = [null, 2, 4].map((cursor) => listDeletedRecords(store, { cursor, limit: 2 }));

  expect(pages.map(({ nextCursor }) => nextCursor)).toEqual([2, 4, null]);
  expect(pages.flatMap(({ records }) => records.map(({ id }) => id))).toEqual(ids.sort());
});

it.each([
  ['Channel', 'Message', 'channelId'],
  ['FrontSession', 'FrontComment', 'sessionId'],
  ['Habit', 'HabitCompletion', 'habitId'],
  ['Poll', 'Vote', 'pollId'],
] as const)(
  'lists a %s and only counts the %s deleted with it',
  (type, dependentType, parentColumn) => {
    const { id } = insertTestRecord(store, type);
    insertTestRecord(store, dependentType, { [parentColumn]: id });
    deleteRecord(store, type, id);

    expect(listFirstPage()).toMatchObject([{ type, dependentCount: 1 }]);
  },
);

it('lists a message that was deleted before its channel', () => {
  const channelId = insertTestRecord(store, 'Channel').id;
  insertDeletedRecord('Message', { channelId });
  clock.advanceTime(1);
  deleteRecord(store, 'Channel', channelId);

  expect(listFirstPage()).toMatchObject([
    { type: 'Channel', dependentCount: 0 },
    { type: 'Message', parent: { isDeleted: true } },
  ]);
});

it('skips a purged channel and a deleted message under it', () => {
  const channelId = insertTestRecord(store, 'Channel').id;
  deleteRecordForever(store, 'Channel', channelId);
  insertDeletedRecord('Message', { channelId });

  expect(listFirstPage()).toEqual([]);
});

it('skips an unchecked habit completion', () => {
  insertDeletedRecord('HabitCompletion', { habitId: insertTestRecord(store, 'Habit').id });

  expect(listFirstPage()).toEqual([]);
});

it('omits the body of a note with a hidden preview', () => {
  insertDeletedRecord('Note', { title: 'Mine', body: 'Secret', isPreviewHidden: true });

  expect(listFirstPage()).toMatchObject([{ name: 'Mine', isTextHidden: true }]);
  expect(JSON.stringify(listFirstPage())).not.toContain('Secret');
});

describe('a message in a channel with members', () => {
  let beeId: string;

  beforeEach(() => {
    beeId = insertTestRecord(store, 'Member', { name: 'Bee' }).id;
    const channelId = insertTestRecord(store, 'Channel', { memberIds: [beeId] }).id;
    insertDeletedRecord('Message', { channelId, authorMemberId: beeId, text: 'Secret' });
  });

  it('omits the text and the author while none of them fronts', () => {
    expect(listFirstPage()).toMatchObject([{ type: 'Message', isTextHidden: true }]);
    expect(JSON.stringify(listFirstPage())).not.toMatch(/Secret|Bee/);
  });

  it('has its text while one of them fronts', () => {
    insertTestRecord(store, 'FrontSession', { memberId: beeId });

    expect(listFirstPage()).toMatchObject([{ text: 'Secret' }]);
  });
});
