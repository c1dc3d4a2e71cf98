import { NOT_SURE_MEMBER_ID } from '@covey/domain';
import {
  ATLAS_ID,
  BEE_ID,
  CASS_ID,
  createFrontTestStore,
  getTestTimestamp,
  insertTestSession,
} from '@covey/test/front/createFrontTestStore';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { TEST_START_TIME } from '@covey/test/storage/createTestStore';
import type { RecordStore } from '../records';
import { listFronterIds, listOpenSessions } from './fronterQueries';
import { clearFront, endMemberFront, switchFront } from './switchCommands';

let store: RecordStore;

beforeEach(() => {
  store = createFrontTestStore();
});

const getEnd = ({ id }: { id: string }) => store.getRecord('FrontSession', id)!.end;

describe('switchFront', () => {
  it('ends every open session at the start of the new one', () => {
    const sessions = [
      insertTestSession(store, ATLAS_ID, '09:00', null),
      insertTestSession(store, CASS_ID, '10:00', null, { isCofront: true }),
    ];

    switchFront(store, { memberIds: [BEE_ID] });

    expect(sessions.map(getEnd)).toEqual([TEST_START_TIME, TEST_START_TIME]);
    expect(listOpenSessions(store)).toMatchObject([
      { memberId: BEE_ID, start: TEST_START_TIME, isCofront: false },
    ]);
  });

  it('gives several members one start, with the first as the main fronter', () => {
    switchFront(store, { memberIds: [CASS_ID, ATLAS_ID], note: ' On the bus ' });

    expect(listOpenSessions(store)).toMatchObject([
      { memberId: CASS_ID, start: TEST_START_TIME, isCofront: false, note: 'On the bus' },
      { memberId: ATLAS_ID, start: TEST_START_TIME, isCofront: true, note: null },
    ]);
  });

  it('adds a co-fronter without ending or repeating an open session', () => {
    const { id } = insertTestSession(store, ATLAS_ID, '09:00', null);

    switchFront(store, { memberIds: [ATLAS_ID, BEE_ID], isCofront: true });

    expect(listOpenSessions(store)).toMatchObject([{ id }, { memberId: BEE_ID, isCofront: true }]);
  });

  it('makes a co-fronter the main fronter if nobody is fronting', () => {
    switchFront(store, { memberIds: [BEE_ID], isCofront: true });

    expect(listOpenSessions(store)).toMatchObject([{ isCofront: false }]);
  });

  it('restarts the session of a fronter who stays when the others leave', () => {
    insertTestSession(store, ATLAS_ID, '09:00', null);
    insertTestSession(store, BEE_ID, '10:00', null, { isCofront: true });

    switchFront(store, { memberIds: [BEE_ID] });

    expect(listOpenSessions(store)).toMatchObject([{ memberId: BEE_ID, start: TEST_START_TIME }]);
  });

  it('changes nothing when exactly the current fronters are chosen', () => {
    const sessions = [
      insertTestSession(store, ATLAS_ID, '09:00', null),
      insertTestSession(store, BEE_ID, '10:00', null, { isCofront: true }),
    ];

    switchFront(store, { memberIds: [BEE_ID, ATLAS_ID] });

    expect(listOpenSessions(store)).toEqual(sessions);
  });

  it('lets a custom front take the front', () => {
    switchFront(store, { memberIds: [NOT_SURE_MEMBER_ID] });

    expect(listFronterIds(store)).toEqual([NOT_SURE_MEMBER_ID]);
  });

  it('ends the open session at an earlier start time', () => {
    const session = insertTestSession(store, ATLAS_ID, '09:00', null);

    switchFront(store, { memberIds: [BEE_ID], start: getTestTimestamp('11:00') });

    expect(getEnd(session)).toBe(getTestTimestamp('11:00'));
  });

  it('refuses a start time that is not after the start of an open session', () => {
    insertTestSession(store, ATLAS_ID, '09:00', null);

    expect(() =>
      switchFront(store, { memberIds: [BEE_ID], start: getTestTimestamp('09:00') }),
    ).toThrow('Choose a time after the last switch');
  });

  it.each(['archived', 'deleted'])('refuses a member who is %s', (state) => {
    const { id } = insertTestRecord(store, 'Member', { [state]: true });

    expect(() => switchFront(store, { memberIds: [ATLAS_ID, id] })).toThrow('archived or deleted');
  });

  it('refuses a start time in the future', () => {
    expect(() =>
      switchFront(store, { memberIds: [BEE_ID], start: getTestTimestamp('12:01') }),
    ).toThrow('hasn’t happened yet');
  });

  it('makes a co-fronter who is backdated before the main session the main fronter', () => {
    insertTestSession(store, ATLAS_ID, '09:00', null);

    switchFront(store, { memberIds: [BEE_ID], isCofront: true, start: getTestTimestamp('08:00') });

    expect(listOpenSessions(store)).toMatchObject([
      { memberId: BEE_ID, isCofront: false },
      { memberId: ATLAS_ID, isCofront: true },
    ]);
  });

  it('ends a session from a clock that runs ahead just after its start', () => {
    const session = insertTestSession(store, ATLAS_ID, '12:05', null);

    switchFront(store, { memberIds: [BEE_ID] });

    expect(getEnd(session)).toBe('2027-01-08T12:05:00.001Z');
    expect(listOpenSessions(store)).toMatchObject([{ memberId: BEE_ID, start: TEST_START_TIME }]);
  });
});

describe('ending sessions', () => {
  beforeEach(() => {
    insertTestSession(store, ATLAS_ID, '09:00', null);
    insertTestSession(store, BEE_ID, '10:00', null, { isCofront: true });
  });

  it('ends only the session of the given member', () => {
    endMemberFront(store, ATLAS_ID);

    expect(listFronterIds(store)).toEqual([BEE_ID]);
  });

  it('ends every session at now when the front is cleared', () => {
    clearFront(store);

    expect(store.findRecords('FrontSession').map(getEnd)).toEqual([
      TEST_START_TIME,
      TEST_START_TIME,
    ]);
  });
});
