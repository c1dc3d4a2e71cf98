import type { RecordType } from '@covey/domain';
import type { z } from 'zod';
import type { RecordReader } from './RecordReader';
import type { RecordStore } from './RecordStore';

/** Addresses a JSON value that is encrypted with the records but is never synced or backed up. */
export interface LocalValueKey<Value> {
  table: 'Draft' | 'LocalValue';
  id: string;
  schema: z.ZodType<Value>;
}

/** Returns the id of the draft that belongs to a record. Purging the record deletes that draft. */
export function getDraftId(type: RecordType, recordId: string): string {
  return `${type}/${recordId}`;
}

export function getLocalValue<Value>(
  reader: RecordReader,
  key: LocalValueKey<Value>,
): Value | null {
  const row = reader.getRow(key.table, key.id);
  return row === null ? null : key.schema.parse(JSON.parse(row.value));
}

/** Stores `value`, or deletes the stored value if `value` is null. */
export function setLocalValue<Value>(
  store: RecordStore,
  { table, id }: LocalValueKey<Value>,
  value: Value | null,
): void {
  store.runTransaction(() => {
    if (value === null) store.database.deleteRecord(table, id);
    else store.database.upsertRecord(table, { id, value: JSON.stringify(value) });
  });
}
