import {
  DEFAULT_CHANNEL_ID,
  getActivityCounts,
  SYSTEM_FEATURES,
  type RecordOf,
  type RecordType,
} from '@covey/domain';
import {
  ATLAS_ID,
  BEE_ID,
  CASS_ID,
  createFrontTestStore,
  getTestTimestamp,
  insertTestSession,
} from '@covey/test/front/createFrontTestStore';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { subDays } from 'date-fns/subDays';
import { switchFront } from '../front';
import type { RecordStore } from '../records';
import { setFeatureEnabled } from '../system';
import { getActivitySummary } from './activitySummaries';
import { findMessageInPeriod } from './channelActivity';

let store: RecordStore;

// Atlas was away from 08:00 to 11:00, while Bee fronted.
beforeEach(() => {
  store = createFrontTestStore();
  insertTestSession(store, ATLAS_ID, '07:00', '08:00');
  insertTestSession(store, BEE_ID, '08:00', '11:00');
  insertTestSession(store, ATLAS_ID, '11:00', null);
});

function insertRecordAt<Type extends RecordType>(
  time: string,
  type: Type,
  values: Partial<RecordOf<Type>> = {},
) {
  return insertTestRecord(store, type, { createdAt: getTestTimestamp(time), ...values });
}

const insertMessageAt = (time: string, channelId = DEFAULT_CHANNEL_ID) =>
  insertRecordAt(time, 'Message', { channelId, authorMemberId: BEE_ID });
const getSummary = (memberId = ATLAS_ID) => getActivitySummary(store, memberId, store.getNow())!;

it('lists who was out during the absence', () => {
  expect(getSummary().frontSpans).toMatchObject([{ memberId: BEE_ID }]);
});

it('counts only the messages sent during the absence', () => {
  for (const time of ['07:59', '08:00', '10:59', '11:00']) insertMessageAt(time);

  expect(getSummary().channels).toMatchObject([{ name: 'System', messageCount: 2 }]);
});

it('counts hundreds of messages per channel', () => {
  const errandsId = insertRecordAt('07:00', 'Channel', { name: 'Errands' }).id;
  store.runTransaction(() => {
    for (let index = 0; index < 600; index++) insertMessageAt('09:00');
  });
  insertMessageAt('10:00', errandsId);

  expect(getSummary().channels).toMatchObject([
    { name: 'System', messageCount: 600 },
    { name: 'Errands', messageCount: 1 },
  ]);
});

it.each([
  ['first', '08:00'],
  ['last', '10:59'],
] as const)('finds the %s message of the absence', (position, expectedTime) => {
  for (const time of ['07:59', '08:00', '09:00', '10:59', '11:00']) insertMessageAt(time);

  const message = findMessageInPeriod(store, DEFAULT_CHANNEL_ID, getSummary().period, position);

  expect(message!.createdAt).toBe(getTestTimestamp(expectedTime));
});

it('includes only the channels that the member belongs to', () => {
  insertMessageAt(
    '09:00',
    insertRecordAt('07:00', 'Channel', { name: 'Shared', memberIds: [ATLAS_ID, BEE_ID] }).id,
  );
  insertMessageAt(
    '09:00',
    insertRecordAt('07:00', 'Channel', { name: 'Private', memberIds: [BEE_ID] }).id,
  );
  switchFront(store, { memberIds: [BEE_ID], isCofront: true });

  expect(getSummary().channels).toMatchObject([{ name: 'Shared' }]);
});

it('hides a channel of an absent member from a fronter who is not in it', () => {
  insertMessageAt('09:00', insertRecordAt('07:00', 'Channel', { memberIds: [BEE_ID, CASS_ID] }).id);

  expect(getSummary(CASS_ID).channels).toEqual([]);
});

it('separates the notes for the member from the other notes', () => {
  insertRecordAt('09:00', 'Note', { title: 'For Atlas', memberId: ATLAS_ID });
  insertRecordAt('09:10', 'Note', { title: 'For Bee', memberId: BEE_ID });
  insertRecordAt('09:20', 'Note', { title: 'For everyone', memberId: null });

  expect(getSummary()).toMatchObject({
    notesForMember: { records: [{ title: 'For Atlas' }] },
    otherNotes: { records: [{ title: 'For everyone' }, { title: 'For Bee' }] },
  });
});

describe('a note for the member from outside the absence', () => {
  const insertNoteAt = (time: string, authorMemberId: string | null) =>
    insertRecordAt(time, 'Note', { memberId: ATLAS_ID, authorMemberId });

  it.each(['06:00', '07:30', '11:30'])('is listed if another member left it at %s', (time) => {
    insertNoteAt(time, BEE_ID);

    expect(getSummary().notesForMember.totalCount).toBe(1);
  });

  it('is omitted once a later summary is marked as read', () => {
    insertNoteAt('06:00', BEE_ID);
    store.updateRecord('Member', ATLAS_ID, { summaryReadAt: getTestTimestamp('07:10') });

    expect(getSummary().notesForMember.totalCount).toBe(0);
  });

  it.each([
    ['the member', ATLAS_ID],
    ['unknown', null],
  ])('is omitted if its author is %s', (_description, authorMemberId) => {
    insertNoteAt('07:30', authorMemberId);

    expect(getSummary().notesForMember.totalCount).toBe(0);
  });
});

it('omits the body of a note whose preview is hidden', () => {
  insertRecordAt('09:00', 'Note', { memberId: ATLAS_ID, body: 'Secret', isPreviewHidden: true });

  expect(getSummary().notesForMember.records).toMatchObject([{ body: null }]);
});

it('lists every open poll, and counts those created during the absence as new', () => {
  insertRecordAt('07:00', 'Poll', { question: 'Older' });
  insertRecordAt('09:00', 'Poll', { question: 'New' });
  insertRecordAt('09:00', 'Poll', { question: 'Expired', expiresAt: getTestTimestamp('12:00') });

  expect(getSummary()).toMatchObject({
    newPollCount: 1,
    openPolls: { records: [{ question: 'New' }, { question: 'Older' }] },
  });
});

it('does not change when the member votes in an anonymous poll', () => {
  const pollId = insertRecordAt('09:00', 'Poll', { anonymous: true }).id;
  const summaryBeforeVote = getSummary();

  insertRecordAt('10:00', 'Vote', { pollId, voterMemberId: ATLAS_ID });

  expect(getSummary()).toEqual(summaryBeforeVote);
});

describe('with a habit, a sleep log and a poll', () => {
  beforeEach(() => {
    const habitId = insertRecordAt('07:00', 'Habit', { name: 'Walk' }).id;
    insertRecordAt('09:00', 'HabitCompletion', { habitId, date: '2027-01-08', memberId: BEE_ID });
    insertRecordAt('10:00', 'HabitCompletion', { habitId, date: '2027-01-08', memberId: CASS_ID });
    insertRecordAt('10:00', 'SleepLog', {
      start: getTestTimestamp('09:00'),
      end: getTestTimestamp('10:00'),
    });
    insertRecordAt('09:00', 'Poll');
  });

  it('counts a day that two members checked once', () => {
    expect(getSummary().habits).toMatchObject([{ name: 'Walk', dayCount: 1 }]);
  });

  it('includes them while their features are on', () => {
    expect(getActivityCounts(getSummary())).toMatchObject({
      habitCount: 1,
      sleepLogCount: 1,
      pollCount: 1,
    });
  });

  it('leaves them out while their features are off', () => {
    for (const feature of SYSTEM_FEATURES) setFeatureEnabled(store, feature, false);

    expect(getSummary()).toMatchObject({
      habits: [],
      sleepLogs: { records: [] },
      openPolls: { records: [] },
      newPollCount: 0,
    });
  });
});

it('holds only the newest records after a year away', () => {
  const getTimestamp = (daysAgo: number) => subDays(store.getNow(), daysAgo).toISOString();
  store.runTransaction(() => {
    insertTestRecord(store, 'FrontSession', {
      memberId: CASS_ID,
      start: getTimestamp(367),
      end: getTimestamp(366),
    });
    for (let daysAgo = 1; daysAgo <= 365; daysAgo++) {
      insertTestRecord(store, 'FrontSession', {
        memberId: BEE_ID,
        start: getTimestamp(daysAgo + 1),
        end: getTimestamp(daysAgo),
      });
      insertTestRecord(store, 'Note', { createdAt: getTimestamp(daysAgo) });
    }
  });

  const { frontSpans, otherNotes } = getSummary(CASS_ID);

  expect(frontSpans).toHaveLength(40);
  expect(otherNotes.totalCount).toBe(365);
  expect(otherNotes.records.map(({ createdAt }) => createdAt)).toEqual(
    [1, 2, 3, 4, 5].map(getTimestamp),
  );
});
