import {
  applyDeletionState,
  EPOCH_TIMESTAMP,
  getDefaultPurgeTime,
  type RecordOf,
  type RecordType,
} from '@covey/domain';
import type { Where } from '../database';
import { restoreCustomFieldValues } from './customFieldValues';
import { runWrites, type PendingWrite } from './pendingWrites';
import { purgeRecord } from './purge';
import { INCLUDE_DELETED, type RecordReader } from './RecordReader';
import type { RecordStore } from './RecordStore';

/** The records that are deleted and restored together with their parent. */
export const DEPENDENT_RECORDS: Partial<
  Record<RecordType, { type: RecordType; parentColumn: string }>
> = {
  Channel: { type: 'Message', parentColumn: 'channelId' },
  FrontSession: { type: 'FrontComment', parentColumn: 'sessionId' },
  Habit: { type: 'HabitCompletion', parentColumn: 'habitId' },
  Poll: { type: 'Vote', parentColumn: 'pollId' },
};

export interface RecordReference {
  type: RecordType;
  id: string;
}

export function countDependents(
  reader: RecordReader,
  parent: RecordReference,
  dependentFilter: Where<RecordType>,
): number {
  const dependency = DEPENDENT_RECORDS[parent.type];
  if (dependency === undefined) return 0;
  const where = { [dependency.parentColumn]: parent.id, ...dependentFilter };
  return reader.countRecords(dependency.type, where);
}

function listDependents(
  reader: RecordReader,
  parent: RecordReference,
  dependentFilter: Where<RecordType>,
): RecordReference[] {
  const dependency = DEPENDENT_RECORDS[parent.type];
  if (dependency === undefined) return [];

  const { type, parentColumn } = dependency;
  const where = { [parentColumn]: parent.id, ...dependentFilter };
  const dependents = reader.findRows(type, { where, select: ['id'] });
  return dependents.map(({ id }) => ({ type, id }));
}

function saveDeletionState(
  store: RecordStore,
  { type, id }: RecordReference,
  purgeAt: string | null,
): void {
  const previous = store.requireRecordOrTombstone(type, id);
  const current = applyDeletionState(previous, purgeAt, store.getWriteContext());
  store.saveChange({ type, previous, current });
}

export function listDeleteWrites(store: RecordStore, type: RecordType, id: string): PendingWrite[] {
  if (store.getRecord(type, id) === null) return [];
  const purgeAt = getDefaultPurgeTime(store.getNow());
  const dependents = listDependents(store, { type, id }, { deleted: false });
  return [{ type, id }, ...dependents].map(
    (target) => () => saveDeletionState(store, target, purgeAt),
  );
}

/** Lists the writes that restore what was deleted together with `parent`, under one `purgeAt`. */
function listDependentRestoreWrites(
  store: RecordStore,
  parent: RecordReference,
  purgeAt: number | null,
  restoreDependent: (dependent: RecordReference) => void,
): PendingWrite[] {
  if (parent.type === 'CustomFieldDef') return [() => restoreCustomFieldValues(store, parent.id)];
  const isDeletedForever = purgeAt === Date.parse(EPOCH_TIMESTAMP);
  if (isDeletedForever) return [];
  return listDependents(store, parent, { deleted: true, isRestorable: true, purgeAt }).map(
    (dependent) => () => restoreDependent(dependent),
  );
}

export function listRestoreWrites(
  store: RecordStore,
  type: RecordType,
  id: string,
): PendingWrite[] {
  const row = store.getRow(type, id, ['isRestorable', 'purgeAt']);
  if (row === null || !row.isRestorable) return [];
  const restoreTarget = (target: RecordReference): void => saveDeletionState(store, target, null);
  return [
    () => restoreTarget({ type, id }),
    ...listDependentRestoreWrites(store, { type, id }, row.purgeAt, restoreTarget),
  ];
}

export function listDeleteForeverWrites(
  store: RecordStore,
  type: RecordType,
  id: string,
): PendingWrite[] {
  const dependents = listDependents(store, { type, id }, INCLUDE_DELETED);
  return [{ type, id }, ...dependents].map((target) => () => {
    saveDeletionState(store, target, EPOCH_TIMESTAMP);
    purgeRecord(store, target.type, target.id);
  });
}

/** Deletes a record and its dependents. They can be restored until their `purgeAt`. */
export function deleteRecord(store: RecordStore, type: RecordType, id: string): void {
  runWrites(store, listDeleteWrites(store, type, id));
}

/** Restores a record and the dependents that were deleted with it, unless it is already purged. */
export function restoreRecord(store: RecordStore, type: RecordType, id: string): void {
  runWrites(store, listRestoreWrites(store, type, id));
}

/**
 * Restores the dependents that were deleted with `tombstone`, once its record is live again. The
 * writes are automatic: every device that replays the log repeats them, and a later deletion wins.
 */
export function restoreDependents(
  store: RecordStore,
  type: RecordType,
  tombstone: RecordOf<RecordType>,
): void {
  const { id, purgeAt } = tombstone;
  if (purgeAt === null) return;
  const values: Partial<RecordOf<RecordType>> = { deleted: false, purgeAt: null };
  const writes = listDependentRestoreWrites(store, { type, id }, Date.parse(purgeAt), (dependent) =>
    store.updateRecordAutomatically(dependent.type, dependent.id, values),
  );
  runWrites(store, writes);
}

/** Deletes a record and its dependents, and erases their content at once. */
export function deleteRecordForever(store: RecordStore, type: RecordType, id: string): void {
  runWrites(store, listDeleteForeverWrites(store, type, id));
}
