import {
  applyAutomaticEdit,
  applyDeletionState,
  applyPurge,
  EPOCH_TIMESTAMP,
  getDefaultPurgeTime,
  type RecordType,
} from '@covey/domain';
import type { Where } from '../database';
import { getDraftId } from './localValues';
import { runWrites, type PendingWrite } from './pendingWrites';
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

/** The parent is first, so that no other device receives a restored dependent before its parent. */
function listWithDependents(
  reader: RecordReader,
  parent: RecordReference,
  dependentFilter: Where<RecordType>,
): RecordReference[] {
  const dependency = DEPENDENT_RECORDS[parent.type];
  if (dependency === undefined) return [parent];

  const { type, parentColumn } = dependency;
  const where = { [parentColumn]: parent.id, ...dependentFilter };
  const dependents = reader.findRows(type, { where, select: ['id'] });
  return [parent, ...dependents.map(({ id }) => ({ type, id }))];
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
  return listWithDependents(store, { type, id }, { deleted: false }).map(
    (target) => () => saveDeletionState(store, target, purgeAt),
  );
}

export function listRestoreWrites(
  store: RecordStore,
  type: RecordType,
  id: string,
): PendingWrite[] {
  const row = store.getRow(type, id, ['isRestorable', 'purgeAt']);
  if (row === null || !row.isRestorable) return [];
  const dependentFilter = { deleted: true, isRestorable: true, purgeAt: row.purgeAt };
  return listWithDependents(store, { type, id }, dependentFilter).map(
    (target) => () => saveDeletionState(store, target, null),
  );
}

export function listDeleteForeverWrites(
  store: RecordStore,
  type: RecordType,
  id: string,
): PendingWrite[] {
  return listWithDependents(store, { type, id }, INCLUDE_DELETED).map((target) => () => {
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

/** Deletes a record and its dependents, and erases their content at once. */
export function deleteRecordForever(store: RecordStore, type: RecordType, id: string): void {
  runWrites(store, listDeleteForeverWrites(store, type, id));
}

function eraseCustomFieldValues(store: RecordStore, fieldId: string): void {
  const where = { customFields: { containsAll: [fieldId] }, ...INCLUDE_DELETED };
  for (const member of store.findRecords('Member', { where })) {
    const customFields = member.customFields.filter((field) => field.fieldId !== fieldId);
    store.saveLocally('Member', applyAutomaticEdit<'Member'>(member, { customFields }));
  }
}

/** Erases the content of a deleted record on this device. Each device purges on its own. */
export function purgeRecord(store: RecordStore, type: RecordType, id: string): void {
  const record = store.requireRecordOrTombstone(type, id);
  if (!record.deleted) return;
  store.runTransaction(() => {
    store.saveLocally(type, applyPurge(type, record));
    store.database.deleteRecord('Draft', getDraftId(type, id));
    if (type === 'CustomFieldDef') eraseCustomFieldValues(store, id);
  });
}
