import { findSupersedingStart, isSessionSupersededBy, type FrontSession } from '@covey/domain';
import type { Where } from '../database';
import { findPage } from '../queries';
import { runUndoable, type RecordReader, type RecordStore } from '../records';
import { listOpenSessions } from './fronterQueries';

/** Returns the next main sessions after `session` and its member's next sessions, open or closed. */
export function listSucceedingSessions(
  reader: RecordReader,
  session: FrontSession,
  filter: Where<'FrontSession'> = {},
): FrontSession[] {
  const request = { cursor: Date.parse(session.start), limit: 1 };
  return [{ isCofront: false }, { memberId: session.memberId }].flatMap((condition) => {
    const where = { ...condition, ...filter };
    return findPage(
      reader,
      'FrontSession',
      { timeColumn: 'start', direction: 'asc', where },
      request,
    ).records;
  });
}

/**
 * Ends each open session that another open session supersedes, as after a merge of switches from two
 * devices. Devices with the same records compute the same writes, and any user write wins over them.
 */
export function reconcileOpenSessions(store: RecordStore): void {
  const openSessions = listOpenSessions(store);
  const supersededSessions = openSessions.filter((session) =>
    openSessions.some((other) => isSessionSupersededBy(session, other)),
  );
  if (supersededSessions.length === 0) return;

  store.runTransaction(() => {
    for (const session of supersededSessions) {
      const candidates = [...openSessions, ...listSucceedingSessions(store, session)];
      const end = findSupersedingStart(session, candidates);
      store.updateRecordAutomatically('FrontSession', session.id, { end });
    }
  });
}

/** Like `runUndoable`, but the undo leaves no session open that a later switch has superseded. */
export function runUndoableWithReconciliation(
  store: RecordStore,
  operation: () => void,
): () => void {
  const undoOperation = runUndoable(store, operation);
  return () => {
    store.runTransaction(() => {
      undoOperation();
      reconcileOpenSessions(store);
    });
  };
}
