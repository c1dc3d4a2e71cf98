import {
  applyAutomaticEdit,
  applyDeletionState,
  applyPurge,
  EPOCH_TIMESTAMP,
  getDefaultPurgeTime,
  type RecordOf,
  type RecordType,
  type TypedRecord,
} from '@covey/domain';
import type { Where } from '../database';
import { getDraftId } from './localValues';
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

function listWithDependents(
  reader: RecordReader,
  type: RecordType,
  record: RecordOf<RecordType>,
  dependentFilter: Where<RecordType>,
): TypedRecord[] {
  const parent = { type, record } as TypedRecord;
  const dependency = DEPENDENT_RECORDS[type];
  if (dependency === undefined) return [parent];

  const where = { [dependency.parentColumn]: record.id, ...dependentFilter };
  const dependents = reader.findRecords(dependency.type, { where });
  return [
    parent,
    ...dependents.map((dependent) => ({ type: dependency.type, record: dependent }) as TypedRecord),
  ];
}

function saveDeletionState(
  store: RecordStore,
  records: TypedRecord[],
  purgeAt: string | null,
): void {
  const context = store.getWriteContext();
  store.runTransaction(() => {
    for (const { type, record } of records) {
      const current = applyDeletionState(record, purgeAt, context);
      store.saveChange({ type, previous: record, current });
    }
  });
}

/** Deletes a record and its dependents. They can be restored until their `purgeAt`. */
export function deleteRecord(store: RecordStore, type: RecordType, id: string): void {
  const record = store.getRecord(type, id);
  if (record === null) return;
  const records = listWithDependents(store, type, record, { deleted: false });
  saveDeletionState(store, records, getDefaultPurgeTime(store.getNow()));
}

/** Restores a record and the dependents that were deleted with it, unless it is already purged. */
export function restoreRecord(store: RecordStore, type: RecordType, id: string): void {
  const row = store.getRow(type, id, ['isRestorable', 'purgeAt']);
  if (row === null || !row.isRestorable) return;
  const record = store.requireRecordOrTombstone(type, id);
  const dependentFilter = { deleted: true, isRestorable: true, purgeAt: row.purgeAt };
  saveDeletionState(store, listWithDependents(store, type, record, dependentFilter), null);
}

/** Deletes a record and its dependents, and erases their content at once. */
export function deleteRecordForever(store: RecordStore, type: RecordType, id: string): void {
  const record = store.requireRecordOrTombstone(type, id);
  const records = listWithDependents(store, type, record, INCLUDE_DELETED);
  store.runTransaction(() => {
    saveDeletionState(store, records, EPOCH_TIMESTAMP);
    for (const target of records) purgeRecord(store, target.type, target.record.id);
  });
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
