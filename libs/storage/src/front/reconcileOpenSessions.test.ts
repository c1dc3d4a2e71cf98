import { mergeRecord } from '@covey/domain';
import {
  ATLAS_ID,
  BEE_ID,
  CASS_ID,
  createFrontTestStore,
  getTestTimestamp,
  insertTestSession,
} from '@covey/test/front/createFrontTestStore';
import type { RecordStore } from '../records';
import { getFrontSession, listFronterIds, listOpenSessions } from './fronterQueries';
import { reconcileOpenSessions, runUndoableWithReconciliation } from './reconcileOpenSessions';
import { switchFront } from './switchCommands';

let store: RecordStore;

beforeEach(() => {
  store = createFrontTestStore();
});

describe('reconcileOpenSessions', () => {
  it('ends an open session at the start of a later open main session', () => {
    const { id } = insertTestSession(store, ATLAS_ID, '09:00', null);
    insertTestSession(store, BEE_ID, '11:00', null);

    reconcileOpenSessions(store);

    expect(getFrontSession(store, id)!.end).toBe(getTestTimestamp('11:00'));
    expect(listFronterIds(store)).toEqual([BEE_ID]);
  });

  it('takes the end from an earlier closed main session', () => {
    const { id } = insertTestSession(store, ATLAS_ID, '09:00', null);
    insertTestSession(store, BEE_ID, '09:30', '09:45', { isCofront: true });
    insertTestSession(store, CASS_ID, '10:00', '11:00');
    insertTestSession(store, BEE_ID, '11:00', null);

    reconcileOpenSessions(store);

    expect(getFrontSession(store, id)!.end).toBe(getTestTimestamp('10:00'));
  });

  it('ends the earlier of two open sessions of one member', () => {
    const { id } = insertTestSession(store, ATLAS_ID, '09:00', null);
    insertTestSession(store, ATLAS_ID, '10:00', null, { isCofront: true });

    reconcileOpenSessions(store);

    expect(getFrontSession(store, id)!.end).toBe(getTestTimestamp('10:00'));
  });

  it('keeps the greater id of two sessions of one member with the same start', () => {
    const ids = [
      insertTestSession(store, ATLAS_ID, '09:00', null).id,
      insertTestSession(store, ATLAS_ID, '09:00', null).id,
    ];

    reconcileOpenSessions(store);

    expect(listOpenSessions(store)).toMatchObject([{ id: ids.sort()[1] }]);
  });

  it.each([
    ['a main session with the same start', '09:00', null, {}],
    ['a later co-front', '10:00', null, { isCofront: true }],
    ['a later closed session', '10:00', '11:00', {}],
    ['a later deleted session', '10:00', null, { deleted: true }],
  ])('leaves a session open beside %s', (_description, start, end, values) => {
    const session = insertTestSession(store, ATLAS_ID, '09:00', null);
    insertTestSession(store, BEE_ID, start, end, values);

    reconcileOpenSessions(store);

    expect(getFrontSession(store, session.id)).toEqual(session);
  });

  it('writes the same record on two devices', () => {
    const otherStore = createFrontTestStore();
    const session = insertTestSession(store, ATLAS_ID, '09:00', null);
    otherStore.saveLocally('FrontSession', insertTestSession(store, BEE_ID, '11:00', null));
    otherStore.saveLocally('FrontSession', session);

    reconcileOpenSessions(store);
    reconcileOpenSessions(otherStore);

    expect(getFrontSession(otherStore, session.id)).toEqual(getFrontSession(store, session.id));
  });

  it('loses to an end that a user wrote on another device', () => {
    const otherStore = createFrontTestStore();
    const session = insertTestSession(store, ATLAS_ID, '09:00', null);
    otherStore.saveLocally('FrontSession', session);
    const userEdit = otherStore.updateRecord('FrontSession', session.id, {
      end: getTestTimestamp('09:30'),
    });
    insertTestSession(store, BEE_ID, '11:00', null);

    reconcileOpenSessions(store);

    expect(mergeRecord(getFrontSession(store, session.id)!, userEdit).end).toBe(
      getTestTimestamp('09:30'),
    );
  });
});

describe('runUndoableWithReconciliation', () => {
  it('reopens the previous session and removes the new one', () => {
    const { id } = insertTestSession(store, ATLAS_ID, '09:00', null);
    const undoSwitch = runUndoableWithReconciliation(store, () =>
      switchFront(store, { memberIds: [BEE_ID] }),
    );

    undoSwitch();

    expect(store.findRecords('FrontSession')).toMatchObject([{ id, end: null }]);
  });

  it('extends the previous session only to a switch that was recorded since', () => {
    const { id } = insertTestSession(store, ATLAS_ID, '09:00', null);
    const undoSwitch = runUndoableWithReconciliation(store, () =>
      switchFront(store, { memberIds: [BEE_ID], start: getTestTimestamp('10:00') }),
    );
    switchFront(store, { memberIds: [CASS_ID], start: getTestTimestamp('11:00') });

    undoSwitch();

    expect(getFrontSession(store, id)!.end).toBe(getTestTimestamp('11:00'));
  });
});
