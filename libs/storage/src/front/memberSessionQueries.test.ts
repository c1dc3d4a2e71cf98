import {
  ATLAS_ID,
  BEE_ID,
  createFrontTestStore,
  getTestTimestamp,
  insertTestSession,
} from '@covey/test/front/createFrontTestStore';
import type { RecordStore } from '../records';
import { getLastFrontedAt } from './memberSessionQueries';

describe('getLastFrontedAt', () => {
  let store: RecordStore;

  beforeEach(() => {
    store = createFrontTestStore();
  });

  it('returns the latest end', () => {
    insertTestSession(store, ATLAS_ID, '08:00', '11:00');
    insertTestSession(store, ATLAS_ID, '09:00', '10:00');

    expect(getLastFrontedAt(store, ATLAS_ID)).toBe(getTestTimestamp('11:00'));
  });

  it('returns the start of the open session', () => {
    insertTestSession(store, ATLAS_ID, '07:00', '08:00');
    insertTestSession(store, ATLAS_ID, '09:00', null);

    expect(getLastFrontedAt(store, ATLAS_ID)).toBe(getTestTimestamp('09:00'));
  });

  it('returns null if the only session is deleted', () => {
    insertTestSession(store, ATLAS_ID, '08:00', '09:00', { deleted: true });

    expect(getLastFrontedAt(store, ATLAS_ID)).toBeNull();
  });

  it('ignores other members for a member with thousands of sessions', () => {
    store.runTransaction(() => {
      for (let index = 0; index < 2500; index++)
        insertTestSession(store, ATLAS_ID, '08:00', '09:00');
    });
    insertTestSession(store, BEE_ID, '09:00', '10:00');

    expect(getLastFrontedAt(store, ATLAS_ID)).toBe(getTestTimestamp('09:00'));
  });
});
