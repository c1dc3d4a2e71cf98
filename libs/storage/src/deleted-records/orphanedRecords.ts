import { applyPurge, EPOCH_TIMESTAMP, RECORD_TYPES, ZERO_HLC } from '@covey/domain';
import {
  DEPENDENT_RECORDS,
  INCLUDE_DELETED,
  type RecordReader,
  type RecordReference,
  type RecordStore,
} from '../records';

/** Returns the dependents that have content under a purged parent: a concurrent write leaves them. */
export function listOrphanedRecords(reader: RecordReader): RecordReference[] {
  return RECORD_TYPES.flatMap((parentType) => {
    const dependency = DEPENDENT_RECORDS[parentType];
    if (dependency === undefined) return [];

    const purgedParents = reader.findRows(parentType, {
      where: { deleted: true, isRestorable: false },
      select: ['id'],
    });
    if (purgedParents.length === 0) return [];

    const { type, parentColumn } = dependency;
    const where = { [parentColumn]: { in: purgedParents.map(({ id }) => id) }, ...INCLUDE_DELETED };
    return reader.findRows(type, { where, select: ['id'] }).map(({ id }) => ({ type, id }));
  });
}

/** No user deleted this record, so its tombstone has the zero clock and deletes nothing elsewhere. */
export function purgeOrphanedRecord(store: RecordStore, { type, id }: RecordReference): void {
  const record = store.requireRecordOrTombstone(type, id);
  const fieldHlcs = { deleted: ZERO_HLC, purgeAt: ZERO_HLC };
  const tombstone = record.deleted
    ? record
    : { ...record, deleted: true, purgeAt: EPOCH_TIMESTAMP, fieldHlcs };
  store.saveLocally(type, applyPurge(type, tombstone));
}
