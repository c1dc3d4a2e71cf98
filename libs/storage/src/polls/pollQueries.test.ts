import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { getNextPollExpiry, listClosedPollIds, listOpenPollIds } from './pollQueries';

const MORNING = '2027-01-08T08:00:00.000Z';
const NOON = '2027-01-08T12:00:00.000Z';
const EVENING = '2027-01-08T18:00:00.000Z';

let store, withoutExpiry, expiringInEvening, expiringAtNoon, closedInMorning;

beforeEach(() => {
  store = createTestStore();
  withoutExpiry = insertTestRecord(store, 'Poll').id;
  expiringInEvening = insertTestRecord(store, 'Poll', { expiresAt: EVENING }).id;
  expiringAtNoon = insertTestRecord(store, 'Poll', { expiresAt: NOON }).id;
  closedInMorning = insertTestRecord(store, 'Poll', { expiresAt: EVENING, closedAt: MORNING }).id;
});

describe('listOpenPollIds', () => {
  it('lists the soonest expiry first', () => {
    expect(listOpenPollIds(store, new Date(MORNING))).toEqual([
      expiringAtNoon,
      expiringInEvening,
      withoutExpiry,
    ]);
  });

  it('excludes a poll at the time of its expiry', () => {
    expect(listOpenPollIds(store, new Date(NOON))).toEqual([expiringInEvening, withoutExpiry]);
  });
});

describe('listClosedPollIds', () => {
  it('lists expired and closed polls, latest closing first', () => {
    expect(listClosedPollIds(store, new Date(NOON))).toEqual([expiringAtNoon, closedInMorning]);
  });
});

describe('getNextPollExpiry', () => {
  it('returns the first expiry after now', () => {
    expect(getNextPollExpiry(store, new Date(NOON))).toBe(EVENING);
  });

  it('returns null when no open poll has an expiry', () => {
    expect(getNextPollExpiry(store, new Date(EVENING))).toBeNull();
  });
});
