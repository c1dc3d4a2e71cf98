import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { millisecondsInHour } from 'date-fns/constants';
import { deleteRecord } from '../records';
import { findOverlappingSleepLog, getSleepSummary, listSleepLogs } from './sleepQueries';

let store;

beforeEach(() => {
  store = createTestStore();
});

function insertLog(localStart, localEnd) {
  return insertTestRecord(store, 'SleepLog', {
    start: new Date(localStart).toISOString(),
    end: new Date(localEnd).toISOString(),
  });
}

describe('listSleepLogs', () => {
  it('lists the latest end first', () => {
    const older = insertLog('2027-01-06T23:00', '2027-01-07T07:00');
    const newer = insertLog('2027-01-07T23:00', '2027-01-08T07:00');

    expect(listSleepLogs(store, { cursor: null, limit: 50 }).records).toEqual([newer, older]);
  });
});

describe('getSleepSummary', () => {
  it('includes the first local day of the window in a zone far from UTC', () => {
    setTimeZone('Pacific/Kiritimati');
    insertLog('2026-12-25T18:00', '2026-12-26T00:00');

    expect(getSleepSummary(store, '2027-01-08').averageMs).toBe(6 * millisecondsInHour);
  });

  it('excludes a deleted log', () => {
    deleteRecord(store, 'SleepLog', insertLog('2027-01-07T23:00', '2027-01-08T07:00').id);

    expect(getSleepSummary(store, '2027-01-08').averageMs).toBeNull();
  });
});

describe('findOverlappingSleepLog', () => {
  it('finds another log that overlaps by one minute', () => {
    const night = insertLog('2027-01-07T23:00', '2027-01-08T07:00');
    const nap = insertLog('2027-01-08T06:59', '2027-01-08T09:00');

    expect(findOverlappingSleepLog(store, nap, nap.id)).toEqual(night);
  });

  it('does not find a log that ends where the interval starts', () => {
    insertLog('2027-01-07T23:00', '2027-01-08T07:00');
    const nap = insertLog('2027-01-08T07:00', '2027-01-08T09:00');

    expect(findOverlappingSleepLog(store, nap, nap.id)).toBeNull();
  });
});
