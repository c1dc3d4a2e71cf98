import { InMemoryEngine } from '@covey/dev/fakes/InMemoryEngine';
import { getRecordFields, ValidationError, type FrontSession } from '@covey/domain';
import {
  ATLAS_ID,
  BEE_ID,
  CASS_ID,
  createFrontTestStore,
} from '@covey/test/front/createFrontTestStore';
import { setTestEngineFactory, TestClock } from '@covey/test/storage/createTestStore';
import { millisecondsInMinute } from 'date-fns/constants';
import { subMinutes } from 'date-fns/subMinutes';
import fc from 'fast-check';
import { deleteRecord, type RecordStore } from '../records';
import { reconcileOpenSessions, runUndoableWithReconciliation } from './reconcileOpenSessions';
import { addFrontSession, restoreFrontSession, updateFrontSession } from './sessionCommands';
import { clearFront, endMemberFront, switchFront } from './switchCommands';

// The rules do not depend on the engine, and thousands of commits take minutes on Realm.
beforeEach(() => setTestEngineFactory(() => new InMemoryEngine()));

const stepArbitrary = fc.record({
  command: fc.oneof(
    fc.constantFrom('switch', 'undo'),
    fc.constantFrom('end', 'clear', 'add', 'edit', 'delete', 'restore'),
  ),
  memberIds: fc.shuffledSubarray([ATLAS_ID, BEE_ID, CASS_ID], { minLength: 1 }),
  isCofront: fc.boolean(),
  startMinutesAgo: fc.option(fc.nat(10), { freq: 2 }),
  endMinutesAgo: fc.option(fc.nat(10), { freq: 2 }),
  /** Selects the session or the undo that the command applies to. */
  targetIndex: fc.nat(),
  /** A negative value sets the device clock back. */
  elapsedMinutes: fc.integer({ min: -1, max: 4 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function runStepCommand(store: RecordStore, step: Step) {
  const { memberIds, isCofront } = step;
  const getTimestamp = (minutesAgo: number | null) =>
    minutesAgo === null ? null : subMinutes(store.getNow(), minutesAgo).toISOString();
  const input = {
    memberId: memberIds[0]!,
    start: getTimestamp(step.startMinutesAgo ?? 0)!,
    end: getTimestamp(step.endMinutesAgo),
    isCofront,
    note: null,
  };
  const sessions = store.findRecords('FrontSession', {
    where: { deleted: step.command === 'restore' },
    orderBy: { start: 'asc', memberId: 'asc' },
  });
  const target: FrontSession | undefined = sessions[step.targetIndex % sessions.length];

  if (step.command === 'switch')
    switchFront(store, { memberIds, isCofront, start: getTimestamp(step.startMinutesAgo) });
  if (step.command === 'end') endMemberFront(store, input.memberId);
  if (step.command === 'clear') clearFront(store);
  if (step.command === 'add') addFrontSession(store, input);
  if (target === undefined) return;
  if (step.command === 'edit')
    updateFrontSession(store, target.id, input, getRecordFields<'FrontSession'>(target));
  if (step.command === 'delete') deleteRecord(store, 'FrontSession', target.id);
  if (step.command === 'restore') restoreFrontSession(store, target.id);
}

/** Runs `steps` on a new store and calls `checkStore` after each. An undo can come in any order. */
function runSteps(steps: Step[], checkStore: (store: RecordStore) => void) {
  const clock = new TestClock();
  const store = createFrontTestStore(clock);
  const undoFunctions: (() => void)[] = [];
  for (const step of steps) {
    clock.advanceTime(step.elapsedMinutes * millisecondsInMinute);
    try {
      if (step.command === 'undo')
        undoFunctions.splice(step.targetIndex % undoFunctions.length, 1)[0]?.();
      else
        undoFunctions.push(runUndoableWithReconciliation(store, () => runStepCommand(store, step)));
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
    }
    checkStore(store);
  }
}

const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 25 });

it('leaves reconciliation nothing to do after any sequence of local commands', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) =>
      runSteps(steps, (store) => {
        expect(store.recordChanges(() => reconcileOpenSessions(store))).toEqual([]);
      }),
    ),
  );
});

it('never stores a session that ends at or before its start', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) =>
      runSteps(
        steps.filter(({ command }) => command !== 'undo'),
        (store) => {
          const sessions = store.findRecords('FrontSession');
          expect(sessions.filter(({ start, end }) => end !== null && end <= start)).toEqual([]);
        },
      ),
    ),
  );
});
