import { findConflictCopy, mergeRecord, type Note, type TypedRecord } from '@covey/domain';
import isEqual from 'fast-deep-equal';
import { enqueueTarget, removeOutboxEntry } from '../outbox/outboxEntries';
import { restoreDependents } from './deletion';
import type { RecordChange, RecordStore } from './RecordStore';
import { encodeChangedColumns } from './rowCodec';

function saveConflictCopy(store: RecordStore, local: Note, remote: Note, merged: Note): void {
  const copy = findConflictCopy(local, remote, merged);
  // A replayed conflict would pass the note's later deletion on to a copy that the user kept.
  if (copy === null || store.getRow('Note', copy.id, []) !== null) return;
  store.saveChange({ type: 'Note', previous: null, current: copy });
}

/**
 * Returns the merged record without saving it. A note body that the merge discards is saved as a
 * new note, and an edit that overrides a deletion restores the record's dependents.
 */
function mergeWithStored(store: RecordStore, { type, record }: TypedRecord): RecordChange {
  const previous = store.getRecordOrTombstone(type, record.id);
  if (previous === null) return { type, previous, current: record };

  const current = mergeRecord(previous, record);
  if (type === 'Note') saveConflictCopy(store, previous as Note, record, current as Note);
  const tombstone = [previous, record].find(({ deleted }) => deleted);
  if (tombstone !== undefined && !current.deleted) restoreDependents(store, type, tombstone);
  return { type, previous, current };
}

/** Merges a record that the other devices may lack, such as one from a backup. */
export function mergeLocalRecord(store: RecordStore, incoming: TypedRecord): void {
  store.runTransaction(() => {
    const change = mergeWithStored(store, incoming);
    if (!isEqual(change.previous, change.current)) store.saveChange(change);
  });
}

/** Merges a record from the relay. It stays in the outbox only if this device has more to add. */
export function mergePulledRecord(store: RecordStore, pulled: TypedRecord): void {
  store.runTransaction(() => {
    const { type, previous, current } = mergeWithStored(store, pulled);
    if (previous === null) {
      store.saveLocally(type, current);
    } else if (!isEqual(previous, current)) {
      store.database.updateColumns(type, current.id, encodeChangedColumns(type, previous, current));
    }
    if (isEqual(current, pulled.record)) removeOutboxEntry(store.database, type, current.id);
    else enqueueTarget(store.database, type, current.id);
  });
}
