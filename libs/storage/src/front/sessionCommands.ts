import {
  assertFrontTimeIsPast,
  DELETED_RECORD_RETENTION_DAYS,
  findSupersedingStart,
  frontNoteSchema,
  frontSessionInputSchema,
  getValidSessionEnd,
  parseInput,
  ValidationError,
  type FrontSession,
  type FrontSessionInput,
} from '@covey/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { restoreRecord, type RecordReader, type RecordStore } from '../records';
import { canMemberFront, listOpenSessions } from './fronterQueries';
import { listSucceedingSessions } from './reconcileOpenSessions';
import { correctCofrontFlags } from './switchCommands';

/** Returns the user-facing reason why `session` cannot be open, or null if it can. */
function findOpenSessionConflict(reader: RecordReader, session: FrontSession): string | null {
  if (!canMemberFront(reader, session.memberId)) {
    return 'They’re archived or deleted, so this session needs an end.';
  }
  const hasOtherOpenSession = listOpenSessions(reader).some(
    ({ id, memberId }) => memberId === session.memberId && id !== session.id,
  );
  return hasOtherOpenSession ? 'They’re already fronting, so this session needs an end.' : null;
}

/** Runs inside the transaction that wrote `session`, so a refusal rolls the write back. */
function enforceOpenSessionRules(store: RecordStore, session: FrontSession): void {
  if (session.end !== null) return;
  const conflict = findOpenSessionConflict(store, session);
  if (conflict !== null) throw new ValidationError(conflict, 'memberId');
  correctCofrontFlags(store);
}

/** Adds a session that was not recorded at the time. It ends no other session. */
export function addFrontSession(store: RecordStore, input: FrontSessionInput): FrontSession {
  const fields = parseInput(frontSessionInputSchema, input);
  assertFrontTimeIsPast(fields.start, 'start', store.getNow());
  assertFrontTimeIsPast(fields.end, 'end', store.getNow());
  return store.runTransaction(() => {
    const session = store.createRecord('FrontSession', fields);
    enforceOpenSessionRules(store, session);
    return session;
  });
}

export function updateFrontSession(
  store: RecordStore,
  sessionId: string,
  input: FrontSessionInput,
  baseline: FrontSessionInput,
): void {
  const fields = parseInput(frontSessionInputSchema, input);
  for (const field of ['start', 'end'] as const) {
    if (fields[field] !== baseline[field])
      assertFrontTimeIsPast(fields[field], field, store.getNow());
  }
  store.runTransaction(() => {
    // Another device may have deleted the session while the form was open.
    restoreFrontSession(store, sessionId);
    const session = store.updateRecord('FrontSession', sessionId, fields, baseline);
    // Another device may have changed the time that this edit did not change.
    parseInput(frontSessionInputSchema, session);
    enforceOpenSessionRules(store, session);
  });
}

export function setFrontSessionNote(
  store: RecordStore,
  sessionId: string,
  note: string | null,
  baselineNote: string | null,
): void {
  if (store.getRecord('FrontSession', sessionId) === null) {
    throw new ValidationError('This session was deleted. Restore it to save the note.');
  }
  store.updateRecord(
    'FrontSession',
    sessionId,
    { note: parseInput(frontNoteSchema, note) },
    { note: baselineNote },
  );
}

/** Returns the end for an open session that was deleted at `deletedAt`, or null if it can stay open. */
function findRestoredEnd(
  reader: RecordReader,
  session: FrontSession,
  deletedAt: number,
): string | null {
  const newerSessions = listSucceedingSessions(reader, session, { createdAt: { gte: deletedAt } });
  const supersedingStart = findSupersedingStart(session, newerSessions);
  if (supersedingStart !== null) return supersedingStart;
  if (findOpenSessionConflict(reader, session) === null) return null;
  return getValidSessionEnd(session, new Date(deletedAt).toISOString());
}

/** Restores a session with its comments. An open one ends at the first switch since its deletion. */
export function restoreFrontSession(store: RecordStore, sessionId: string): void {
  const purgeAt = store.getRow('FrontSession', sessionId, ['purgeAt'])?.purgeAt ?? null;
  if (purgeAt === null) return;

  store.runTransaction(() => {
    restoreRecord(store, 'FrontSession', sessionId);
    const session = store.getRecord('FrontSession', sessionId);
    if (session === null || session.end !== null) return;

    const deletedAt = purgeAt - DELETED_RECORD_RETENTION_DAYS * millisecondsInDay;
    store.updateRecord('FrontSession', sessionId, {
      end: findRestoredEnd(store, session, deletedAt),
    });
    correctCofrontFlags(store);
  });
}
