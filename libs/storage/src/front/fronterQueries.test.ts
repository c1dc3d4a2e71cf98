import { NOT_SURE_MEMBER_ID } from '@covey/domain';
import {
  ATLAS_ID,
  BEE_ID,
  CASS_ID,
  createFrontTestStore,
  getTestTimestamp,
  insertTestSession,
} from '@covey/test/front/createFrontTestStore';
import type { RecordStore } from '../records';
import {
  excludeCustomFronts,
  getLastEndedSession,
  getLastSwitchAt,
  listRecentFronterIds,
} from './fronterQueries';
import { listQuickSwitchIds } from './quickSwitchQueries';

let store: RecordStore;

beforeEach(() => {
  store = createFrontTestStore();
});

describe('listRecentFronterIds', () => {
  beforeEach(() => {
    insertTestSession(store, CASS_ID, '07:00', null);
    insertTestSession(store, ATLAS_ID, '08:00', '11:00');
    insertTestSession(store, BEE_ID, '09:00', '10:00');
  });

  it('lists the fronters, then the others by when they left', () => {
    expect(listRecentFronterIds(store, 5)).toEqual([CASS_ID, ATLAS_ID, BEE_ID]);
  });

  it('fills the limit without archived members', () => {
    store.updateRecord('Member', ATLAS_ID, { archived: true });

    expect(listRecentFronterIds(store, 2)).toEqual([CASS_ID, BEE_ID]);
  });
});

it('counts the start of a co-front as the last switch', () => {
  insertTestSession(store, ATLAS_ID, '08:00', null);
  insertTestSession(store, BEE_ID, '09:00', null, { isCofront: true });

  expect(getLastSwitchAt(store)).toBe(getTestTimestamp('09:00'));
});

it('finds the session that ended last, even if another started later', () => {
  insertTestSession(store, ATLAS_ID, '08:00', '11:00');
  insertTestSession(store, BEE_ID, '09:00', '10:00');

  expect(getLastEndedSession(store)!.memberId).toBe(ATLAS_ID);
});

it('leaves custom fronts out of a list of members', () => {
  expect(excludeCustomFronts(store, [NOT_SURE_MEMBER_ID, BEE_ID])).toEqual([BEE_ID]);
});

describe('listQuickSwitchIds', () => {
  it('offers recent fronters, then other members, then Not sure, but no fronter', () => {
    insertTestSession(store, CASS_ID, '08:00', '09:00');
    insertTestSession(store, BEE_ID, '09:00', null);

    expect(listQuickSwitchIds(store, 5)).toEqual([CASS_ID, ATLAS_ID, NOT_SURE_MEMBER_ID]);
  });

  it('reserves the last slot for Not sure', () => {
    expect(listQuickSwitchIds(store, 2)).toEqual([ATLAS_ID, NOT_SURE_MEMBER_ID]);
  });
});
