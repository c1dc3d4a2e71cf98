import { NOT_SURE_MEMBER_ID } from '@covey/domain';
import {
  ATLAS_ID,
  BEE_ID,
  createFrontTestStore,
  getTestTimestamp,
  insertTestSession,
} from '@covey/test/front/createFrontTestStore';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { TestClock } from '@covey/test/storage/createTestStore';
import { clearFront, switchFront } from '../front';
import type { RecordStore } from '../records';
import { listUnreadActivitySummaries, markActivitySummaryRead } from './unreadSummaries';

let clock: TestClock;
let store: RecordStore;

beforeEach(() => {
  clock = new TestClock();
  store = createFrontTestStore(clock);
});

function recordSwitches(...memberIds: string[]) {
  for (const memberId of memberIds) {
    switchFront(store, { memberIds: [memberId] });
    clock.advanceTime(60_000);
  }
}

const listUnreadMemberIds = () =>
  listUnreadActivitySummaries(store, 3, store.getNow()).map(({ memberId }) => memberId);

it('offers a summary to a member who returns after someone else was out', () => {
  recordSwitches(ATLAS_ID, BEE_ID, ATLAS_ID);

  expect(listUnreadMemberIds()).toEqual([ATLAS_ID]);
});

it('offers nothing if nothing happened during the absence', () => {
  recordSwitches(ATLAS_ID);
  clearFront(store);
  clock.advanceTime(60_000);
  recordSwitches(ATLAS_ID);

  expect(listUnreadMemberIds()).toEqual([]);
});

it('offers nothing to a custom front', () => {
  recordSwitches(NOT_SURE_MEMBER_ID, BEE_ID, NOT_SURE_MEMBER_ID);

  expect(listUnreadMemberIds()).toEqual([]);
});

it('offers nothing on a first front', () => {
  recordSwitches(ATLAS_ID, BEE_ID);

  expect(listUnreadMemberIds()).toEqual([]);
});

it('offers a summary on a first front if a note was left for the member', () => {
  insertTestRecord(store, 'Note', { memberId: BEE_ID, createdAt: getTestTimestamp('09:00') });
  recordSwitches(BEE_ID);

  expect(listUnreadMemberIds()).toEqual([BEE_ID]);
});

it('stops offering a summary that is marked as read', () => {
  recordSwitches(ATLAS_ID, BEE_ID, ATLAS_ID);

  markActivitySummaryRead(store, ATLAS_ID);

  expect(listUnreadMemberIds()).toEqual([]);
});

it('marks a summary as read when the return is dated in the future', () => {
  insertTestSession(store, ATLAS_ID, '07:00', '08:00');
  insertTestSession(store, BEE_ID, '08:00', '12:05');
  insertTestSession(store, ATLAS_ID, '12:05', null);

  markActivitySummaryRead(store, ATLAS_ID);

  expect(listUnreadMemberIds()).toEqual([]);
});

it('offers a new summary after the next absence', () => {
  recordSwitches(ATLAS_ID, BEE_ID, ATLAS_ID);
  markActivitySummaryRead(store, ATLAS_ID);

  recordSwitches(BEE_ID, ATLAS_ID);

  expect(listUnreadMemberIds()).toEqual([ATLAS_ID]);
});

it('finds the absence of a member who has since remained in front through 60 switches', () => {
  recordSwitches(ATLAS_ID, BEE_ID);
  for (let index = 0; index < 30; index++) {
    recordSwitches(ATLAS_ID);
    switchFront(store, { memberIds: [ATLAS_ID, NOT_SURE_MEMBER_ID] });
    clock.advanceTime(60_000);
  }

  expect(listUnreadActivitySummaries(store, 3, store.getNow())).toMatchObject([
    { period: { end: Date.parse(getTestTimestamp('12:02')), hasFrontedBefore: true } },
  ]);
});
