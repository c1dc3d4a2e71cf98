import {
  getValidSessionEnd,
  listCofrontCorrections,
  parseInput,
  planSwitch,
  switchInputSchema,
  ValidationError,
  type FrontSession,
  type SwitchInput,
} from '@covey/domain';
import type { RecordStore } from '../records';
import { canMemberFront, listOpenSessions } from './fronterQueries';

/** Call this after a write that can reorder the open sessions, or reconciliation would end one. */
export function correctCofrontFlags(store: RecordStore): void {
  for (const { id, isCofront } of listCofrontCorrections(listOpenSessions(store))) {
    store.updateRecord('FrontSession', id, { isCofront });
  }
}

/** Records a switch. Choosing exactly the current fronters changes nothing. */
export function switchFront(store: RecordStore, input: SwitchInput): void {
  const request = parseInput(switchInputSchema, input);
  if (!request.memberIds.every((memberId) => canMemberFront(store, memberId))) {
    throw new ValidationError('Someone you chose has been archived or deleted.');
  }
  const plan = planSwitch(listOpenSessions(store), request, store.getNow());
  store.runTransaction(() => {
    for (const { id, end } of plan.endedSessions) store.updateRecord('FrontSession', id, { end });
    for (const fields of plan.newSessions) store.createRecord('FrontSession', fields);
    correctCofrontFlags(store);
  });
}

function endSessions(store: RecordStore, sessions: readonly FrontSession[]): void {
  const now = store.getNow().toISOString();
  store.runTransaction(() => {
    for (const session of sessions) {
      store.updateRecord('FrontSession', session.id, { end: getValidSessionEnd(session, now) });
    }
  });
}

/** Ends the member's open session, if there is one. */
export function endMemberFront(store: RecordStore, memberId: string): void {
  const memberSessions = listOpenSessions(store).filter((session) => session.memberId === memberId);
  endSessions(store, memberSessions);
}

export function clearFront(store: RecordStore): void {
  endSessions(store, listOpenSessions(store));
}
