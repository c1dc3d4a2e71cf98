import { randomUUID } from 'node:crypto';
import {
  BLANK_FIELDS,
  formatHlc,
  parseRecord,
  type RecordOf,
  type RecordType,
} from '@covey/domain';
import type { RecordStore } from '@covey/storage';
import { TEST_START_TIME } from './createTestStore';

const TEST_HLC = formatHlc({
  milliseconds: Date.parse(TEST_START_TIME),
  counter: 0,
  nodeId: 'aaaaaaaaaaaa',
});

/** Returns a valid record that is blank except for `values`. */
export function buildTestRecord<Type extends RecordType>(
  type: Type,
  values: Partial<RecordOf<Type>> = {},
): RecordOf<Type> {
  return parseRecord(type, {
    id: randomUUID(),
    createdAt: TEST_START_TIME,
    updatedAt: TEST_START_TIME,
    deleted: false,
    purgeAt: null,
    hlc: TEST_HLC,
    fieldHlcs: {},
    ...BLANK_FIELDS[type],
    ...values,
  });
}

/** Stores a record without running a command, so a test can arrange any state. */
export function insertTestRecord<Type extends RecordType>(
  store: RecordStore,
  type: Type,
  values: Partial<RecordOf<Type>> = {},
): RecordOf<Type> {
  const record = buildTestRecord(type, values);
  store.saveChange({ type, previous: null, current: record });
  return record;
}
