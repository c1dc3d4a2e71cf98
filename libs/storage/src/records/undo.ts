import {
  applyDeletionState,
  applyUserEdit,
  getRecordFields,
  mergeRecord,
  type RecordType,
} from '@covey/domain';
import { deleteRecordForever, restoreDependents } from './deletion';
import type { RecordChange, RecordStore } from './RecordStore';

function revertChange(store: RecordStore, { type, previous, current }: RecordChange): void {
  if (previous === null) {
    deleteRecordForever(store, type, current.id);
    return;
  }
  const context = store.getWriteContext();
  const stored = store.requireRecordOrTombstone(type, current.id);
  const edit = { values: getRecordFields(previous), baseline: getRecordFields(current) };
  // The merge returns the content of a record that was purged after the change.
  const edited = applyUserEdit<RecordType>(mergeRecord(stored, current), edit, context);
  const reverted =
    previous.deleted === current.deleted
      ? edited
      : applyDeletionState(edited, previous.purgeAt, context);
  store.saveChange({ type, previous: stored, current: reverted });
  if (stored.deleted && !reverted.deleted) restoreDependents(store, type, stored);
}

/**
 * Runs `operation` in one transaction and returns the function that undoes it. The undo is a new
 * user write to only the fields that `operation` changed, so it syncs and keeps other edits.
 */
export function runUndoable(store: RecordStore, operation: () => void): () => void {
  const changes = store.recordChanges(operation).reverse();
  return () => {
    store.runTransaction(() => {
      for (const change of changes) revertChange(store, change);
    });
  };
}
