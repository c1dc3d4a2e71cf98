import { DEFAULT_SYSTEM, RECORD_TYPES, type RecordType, type TypedRecord } from '@covey/domain';
import { INCLUDE_DELETED, type RecordReader, type RecordStore } from '../records';

/** Returns the id of every record of `type`, tombstones included. */
export function listStoredRecordIds(reader: RecordReader, type: RecordType): string[] {
  return reader.findRows(type, { where: INCLUDE_DELETED, select: ['id'] }).map(({ id }) => id);
}

/** Yields every record, tombstones included. It holds only the ids of one type in memory. */
export function* iterateStoredRecords(
  reader: RecordReader,
  types: readonly RecordType[] = RECORD_TYPES,
): Generator<TypedRecord, void> {
  for (const type of types) {
    for (const id of listStoredRecordIds(reader, type)) {
      const record = reader.getRecordOrTombstone(type, id);
      if (record !== null) yield { type, record } as TypedRecord;
    }
  }
}

/** Returns how many records `iterateStoredRecords` yields. */
export function countStoredRecords(
  reader: RecordReader,
  types: readonly RecordType[] = RECORD_TYPES,
): number {
  return types.reduce((sum, type) => sum + reader.countRecords(type, INCLUDE_DELETED), 0);
}

/** Gives System its defaults at the zero clock, so that incoming settings replace this device's. */
export function resetSystemToDefaults(store: RecordStore): void {
  store.saveLocally('System', DEFAULT_SYSTEM);
}
