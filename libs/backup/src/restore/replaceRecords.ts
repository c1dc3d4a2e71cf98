import {
  applyDeletionState,
  applyUserEdit,
  getDefaultPurgeTime,
  getRecordFields,
  mergeRecord,
  type RecordType,
  type TypedRecord,
} from '@covey/domain';
import {
  reportProgress,
  type BatchRunner,
  type RecordStore,
  type TaskControl,
} from '@covey/storage';
import isEqual from 'fast-deep-equal';
import type { LocalOnlyRecords } from './LocalOnlyRecords';

const DELETIONS_PER_BATCH = 500;

/** Gives a stored record the backup's values, under clocks that win on paired devices too. */
export function replaceRecord(store: RecordStore, { type, record }: TypedRecord): void {
  const previous = store.getRecordOrTombstone(type, record.id);
  if (previous === null) {
    store.saveChange({ type, previous, current: record });
    return;
  }
  // `deleteLocalOnlyRecords` deletes the live counterpart of a tombstone, and keeps it restorable.
  if (record.deleted || isEqual(previous, record)) return;

  const context = store.getWriteContext();
  // The merge returns purged content, and makes a new clock exceed the backup's clocks as well.
  const merged = mergeRecord(previous, record);
  const values = { ...getRecordFields<RecordType>(record), bodyVersions: undefined };
  const edited = applyUserEdit<RecordType>(merged, { values, baseline: merged }, context);
  const current = edited.deleted ? applyDeletionState(edited, null, context) : edited;
  if (!isEqual(previous, current)) store.saveChange({ type, previous, current });
}

export async function deleteLocalOnlyRecords(
  store: RecordStore,
  { idsByType }: LocalOnlyRecords,
  runBatch: BatchRunner,
  control: TaskControl,
): Promise<void> {
  const context = store.getWriteContext();
  // Restoring a parent also restores the dependents that share its `purgeAt`.
  const purgeAt = getDefaultPurgeTime(context.now);
  const targets = [...idsByType].flatMap(([type, ids]) => [...ids].map((id) => ({ type, id })));

  for (let index = 0; index < targets.length; index += DELETIONS_PER_BATCH) {
    await reportProgress(control, index / targets.length);
    await runBatch(() => {
      for (const { type, id } of targets.slice(index, index + DELETIONS_PER_BATCH)) {
        const previous = store.requireRecordOrTombstone(type, id);
        const current = applyDeletionState(previous, purgeAt, context);
        store.saveChange({ type, previous, current });
      }
    });
  }
}
