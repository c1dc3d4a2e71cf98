import { deriveId, type FrontSession } from '@covey/domain';
import type { RecordStore } from '@covey/storage';
import { insertTestRecord } from '../storage/buildTestRecord';
import { createTestStore, type TestClock } from '../storage/createTestStore';

export const ATLAS_ID = deriveId('testMember', 'Atlas');
export const BEE_ID = deriveId('testMember', 'Bee');
export const CASS_ID = deriveId('testMember', 'Cass');

/** Returns the timestamp of `time` (HH:mm, UTC) on the day on which a `TestClock` starts at 12:00. */
export function getTestTimestamp(time: string): string {
  return `2027-01-08T${time}:00.000Z`;
}

/** Returns a store with the members Atlas, Bee and Cass. */
export function createFrontTestStore(clock?: TestClock): RecordStore {
  const store = createTestStore(clock);
  for (const [name, id] of Object.entries({ Atlas: ATLAS_ID, Bee: BEE_ID, Cass: CASS_ID })) {
    insertTestRecord(store, 'Member', { id, name, createdAt: '2025-01-01T00:00:00.000Z' });
  }
  return store;
}

/** Stores a session without running a command. `start` and `end` are HH:mm. */
export function insertTestSession(
  store: RecordStore,
  memberId: string,
  start: string,
  end: string | null,
  values: Partial<FrontSession> = {},
): FrontSession {
  const timestamp = getTestTimestamp(start);
  return insertTestRecord(store, 'FrontSession', {
    memberId,
    createdAt: timestamp,
    start: timestamp,
    end: end && getTestTimestamp(end),
    ...values,
  });
}
