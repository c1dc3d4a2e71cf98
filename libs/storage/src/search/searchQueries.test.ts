import { DEFAULT_CHANNEL_ID, parseSearchTerms } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { deleteRecord, type RecordStore } from '../records';
import { setFeatureEnabled } from '../system';
import { searchEverything, searchRecords } from './searchQueries';

let store: RecordStore;

beforeEach(() => {
  store = createTestStore();
});

function listResults(searchInput: string) {
  return searchEverything(store, parseSearchTerms(searchInput)).flatMap(({ results }) => results);
}

function addRecordOfEveryType(text: string) {
  insertTestRecord(store, 'Member', { description: text });
  insertTestRecord(store, 'Group', { name: text });
  insertTestRecord(store, 'Note', { body: text });
  insertTestRecord(store, 'Message', { channelId: DEFAULT_CHANNEL_ID, text });
  insertTestRecord(store, 'FrontSession', { note: text });
  insertTestRecord(store, 'FrontComment', { text });
  insertTestRecord(store, 'Habit', { name: text });
  insertTestRecord(store, 'SleepLog', { note: text });
  insertTestRecord(store, 'Poll', { options: [{ id: store.generateId(), label: text }] });
}

it('finds every searchable type, in a fixed order', () => {
  addRecordOfEveryType('Green tea');

  expect(listResults('tea').map(({ type }) => type)).toEqual([
    'Member',
    'Group',
    'Note',
    'Message',
    'FrontSession',
    'FrontComment',
    'Habit',
    'SleepLog',
    'Poll',
  ]);
});

it('finds nothing for blank input', () => {
  addRecordOfEveryType('Green tea');

  expect(listResults('  ')).toEqual([]);
});

it.each([
  ['habits', 'Habit'],
  ['sleep', 'SleepLog'],
  ['polls', 'Poll'],
] as const)('excludes %s while that feature is off', (feature, hiddenType) => {
  addRecordOfEveryType('Green tea');

  setFeatureEnabled(store, feature, false);

  expect(listResults('tea').map(({ type }) => type)).not.toContain(hiddenType);
});

it.each([
  ['Café crème', 'CREME cafe'],
  ['Ёжик в тумане', 'ежик'],
  ['ΚΑΛΗΜΈΡΑ', 'καλημερα'],
  ['It’s 100% "fine" \\ *', `it's 100% "fine" \\ *`],
])('finds "%s" for "%s"', (body, searchInput) => {
  insertTestRecord(store, 'Note', { body });

  expect(listResults(searchInput)).toMatchObject([{ text: body }]);
});

it('excludes deleted records', () => {
  deleteRecord(store, 'Note', insertTestRecord(store, 'Note', { body: 'Green tea' }).id);

  expect(listResults('tea')).toEqual([]);
});

describe('a note with a hidden preview', () => {
  beforeEach(() => {
    insertTestRecord(store, 'Note', {
      title: 'Birthday',
      body: 'Paintbrushes',
      isPreviewHidden: true,
    });
  });

  it('is not found by its body', () => {
    expect(listResults('paintbrushes')).toEqual([]);
  });

  it('is found by its title, without its body', () => {
    expect(listResults('birthday')).toMatchObject([{ title: 'Birthday', text: '' }]);
  });
});

describe('members', () => {
  it('ranks a match in the name above a match in a description', () => {
    insertTestRecord(store, 'Member', { name: 'Atlas', description: 'Close to Wren' });
    insertTestRecord(store, 'Member', { name: 'Wren' });

    expect(listResults('wren').map(({ title }) => title)).toEqual(['Wren', 'Atlas']);
  });

  it('shows a matching custom field with its label', () => {
    const fieldId = insertTestRecord(store, 'CustomFieldDef', { label: 'Song' }).id;
    insertTestRecord(store, 'Member', { customFields: [{ fieldId, value: 'Blackbird' }] });

    expect(listResults('blackbird')).toMatchObject([{ text: 'Song: Blackbird' }]);
  });

  it('ignores the value of a deleted custom field', () => {
    const fieldId = insertTestRecord(store, 'CustomFieldDef', { label: 'Song' }).id;
    insertTestRecord(store, 'Member', { customFields: [{ fieldId, value: 'Blackbird' }] });

    deleteRecord(store, 'CustomFieldDef', fieldId);

    expect(listResults('blackbird')).toEqual([]);
  });
});

describe('paging', () => {
  beforeEach(() => {
    for (const day of [1, 2, 3, 4]) {
      insertTestRecord(store, 'Note', {
        title: `Tea ${day}`,
        createdAt: `2027-01-0${day}T12:00:00.000Z`,
      });
      insertTestRecord(store, 'Member', { name: `Tea ${day}` });
    }
  });

  it('shows the newest three results of a group and reports that there are more', () => {
    expect(searchEverything(store, ['tea'])[1]).toMatchObject({
      results: [{ title: 'Tea 4' }, { title: 'Tea 3' }, { title: 'Tea 2' }],
      hasMoreResults: true,
    });
  });

  it.each([
    ['Note', 'Tea 1'],
    ['Member', 'Tea 4'],
  ] as const)('continues %s results at the cursor', (type, expectedTitle) => {
    const { nextCursor } = searchRecords(store, { cursor: null, limit: 3 }, type, ['tea']);

    expect(searchRecords(store, { cursor: nextCursor, limit: 3 }, type, ['tea'])).toMatchObject({
      records: [{ title: expectedTitle }],
      nextCursor: null,
    });
  });
});
