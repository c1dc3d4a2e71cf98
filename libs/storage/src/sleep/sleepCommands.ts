import {
  assertSleepHasEnded,
  parseInput,
  sleepLogInputSchema,
  type SleepLog,
  type SleepLogInput,
} from '@covey/domain';
import type { RecordStore } from '../records';

export function createSleepLog(store: RecordStore, input: SleepLogInput): SleepLog {
  const fields = parseInput(sleepLogInputSchema, input);
  assertSleepHasEnded(fields.end, store.getNow());
  return store.createRecord('SleepLog', fields);
}

export function updateSleepLog(
  store: RecordStore,
  sleepLogId: string,
  input: SleepLogInput,
  baseline: SleepLogInput,
): SleepLog {
  const fields = parseInput(sleepLogInputSchema, input);
  if (fields.end !== baseline.end) assertSleepHasEnded(fields.end, store.getNow());
  return store.updateRecord('SleepLog', sleepLogId, fields, baseline);
}
