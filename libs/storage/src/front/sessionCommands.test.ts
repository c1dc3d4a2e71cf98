import {
  getRecordFields,
  NOT_SURE_MEMBER_ID,
  type FrontSession,
  type FrontSessionInput,
} from '@covey/domain';
import {
  ATLAS_ID,
  BEE_ID,
  CASS_ID,
  createFrontTestStore,
  getTestTimestamp,
  insertTestSession,
} from '@covey/test/front/createFrontTestStore';
import { TEST_START_TIME, TestClock } from '@covey/test/storage/createTestStore';
import { deleteRecord, deleteRecordForever, type RecordStore } from '../records';
import { addFrontComment, listFrontComments } from './frontComments';
import { getFrontSession, listFronterIds, listOpenSessions } from './fronterQueries';
import {
  addFrontSession,
  restoreFrontSession,
  setFrontSessionNote,
  updateFrontSession,
} from './sessionCommands';
import { switchFront } from './switchCommands';

let clock: TestClock;
let store: RecordStore;

beforeEach(() => {
  clock = new TestClock();
  store = createFrontTestStore(clock);
});

describe('addFrontSession', () => {
  const input = {
    memberId: BEE_ID,
    start: getTestTimestamp('10:00'),
    end: getTestTimestamp('11:00'),
    isCofront: false,
    note: null,
  };

  it('allows an overlap and leaves the open session open', () => {
    insertTestSession(store, ATLAS_ID, '09:00', null);

    expect(addFrontSession(store, input)).toMatchObject(input);
    expect(listFronterIds(store)).toEqual([ATLAS_ID]);
  });

  it('refuses an end in the future', () => {
    expect(() => addFrontSession(store, { ...input, end: getTestTimestamp('12:01') })).toThrow(
      'hasn’t happened yet',
    );
  });

  it('refuses a second open session of a member and stores nothing', () => {
    insertTestSession(store, BEE_ID, '09:00', null);

    expect(() => addFrontSession(store, { ...input, end: null })).toThrow('already fronting');
    expect(store.countRecords('FrontSession')).toBe(1);
  });
});

describe('updateFrontSession', () => {
  function editSession(session: FrontSession, changes: Partial<FrontSessionInput>) {
    const baseline = getRecordFields<'FrontSession'>(session);
    updateFrontSession(store, session.id, { ...baseline, ...changes }, baseline);
  }

  it.each(['08:59', '09:00'])('refuses an end of %s for a start of 09:00', (end) => {
    const session = insertTestSession(store, ATLAS_ID, '09:00', '10:00');

    expect(() => editSession(session, { end: getTestTimestamp(end) })).toThrow(
      'The end must be after the start.',
    );
  });

  it('corrects the member of a session', () => {
    const session = insertTestSession(store, NOT_SURE_MEMBER_ID, '09:00', null);

    editSession(session, { memberId: CASS_ID });

    expect(listFronterIds(store)).toEqual([CASS_ID]);
  });

  it('refuses to reopen the session of an archived member', () => {
    const session = insertTestSession(store, ATLAS_ID, '09:00', '10:00');
    store.updateRecord('Member', ATLAS_ID, { archived: true });

    expect(() => editSession(session, { end: null })).toThrow('archived or deleted');
  });

  it('updates isCofront when an edit reorders the open sessions', () => {
    const mainSession = insertTestSession(store, ATLAS_ID, '09:00', null);
    insertTestSession(store, BEE_ID, '10:00', null, { isCofront: true });

    editSession(mainSession, { start: getTestTimestamp('11:00') });

    expect(listOpenSessions(store)).toMatchObject([
      { memberId: BEE_ID, isCofront: false },
      { memberId: ATLAS_ID, isCofront: true },
    ]);
  });

  it('keeps an end that was written while the form was open', () => {
    const session = insertTestSession(store, ATLAS_ID, '09:00', null);
    store.updateRecord('FrontSession', session.id, { end: getTestTimestamp('10:00') });

    editSession(session, { note: 'Groceries' });

    expect(getFrontSession(store, session.id)).toMatchObject({
      note: 'Groceries',
      end: getTestTimestamp('10:00'),
    });
  });

  it('refuses a start after an end that was written while the form was open', () => {
    const session = insertTestSession(store, ATLAS_ID, '09:00', null);
    store.updateRecord('FrontSession', session.id, { end: getTestTimestamp('10:00') });

    expect(() => editSession(session, { start: getTestTimestamp('11:00') })).toThrow(
      'The end must be after the start.',
    );
    expect(getFrontSession(store, session.id)!.start).toBe(session.start);
  });

  it('restores the comments of a session that was deleted while the form was open', () => {
    const session = insertTestSession(store, ATLAS_ID, '09:00', '10:00');
    addFrontComment(store, session.id, { authorMemberId: BEE_ID, text: 'Thanks' });
    deleteRecord(store, 'FrontSession', session.id);

    editSession(session, { note: 'Groceries' });

    expect(listFrontComments(store, session.id)).toMatchObject([{ text: 'Thanks' }]);
  });
});

describe('setFrontSessionNote', () => {
  it('stores the trimmed note', () => {
    const { id } = insertTestSession(store, ATLAS_ID, '09:00', '10:00');

    setFrontSessionNote(store, id, ' Groceries ', null);

    expect(getFrontSession(store, id)!.note).toBe('Groceries');
  });

  it('refuses a session that was deleted forever while the sheet was open', () => {
    const { id } = insertTestSession(store, ATLAS_ID, '09:00', '10:00');
    deleteRecordForever(store, 'FrontSession', id);

    expect(() => setFrontSessionNote(store, id, 'Groceries', null)).toThrow(
      'This session was deleted',
    );
  });
});

describe('restoreFrontSession', () => {
  let sessionId: string;

  beforeEach(() => {
    sessionId = insertTestSession(store, ATLAS_ID, '09:00', null).id;
    addFrontComment(store, sessionId, { authorMemberId: BEE_ID, text: 'Thanks' });
    deleteRecord(store, 'FrontSession', sessionId);
    clock.setTime(getTestTimestamp('15:00'));
  });

  it('reopens a session if nobody has switched since', () => {
    restoreFrontSession(store, sessionId);

    expect(listFronterIds(store)).toEqual([ATLAS_ID]);
  });

  it('restores the comments', () => {
    restoreFrontSession(store, sessionId);

    expect(listFrontComments(store, sessionId)).toMatchObject([{ text: 'Thanks' }]);
  });

  it('ends the session at the first switch since its deletion', () => {
    switchFront(store, { memberIds: [BEE_ID], start: getTestTimestamp('13:00') });
    switchFront(store, { memberIds: [CASS_ID] });

    restoreFrontSession(store, sessionId);

    expect(getFrontSession(store, sessionId)!.end).toBe(getTestTimestamp('13:00'));
  });

  it('ends the session of an archived member at its deletion', () => {
    store.updateRecord('Member', ATLAS_ID, { archived: true });

    restoreFrontSession(store, sessionId);

    expect(getFrontSession(store, sessionId)!.end).toBe(TEST_START_TIME);
  });
});
