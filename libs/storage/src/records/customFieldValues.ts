import { applyAutomaticEdit, type Member } from '@covey/domain';
import { enqueueChange } from '../outbox/outboxEntries';
import { INCLUDE_DELETED, type RecordReader } from './RecordReader';
import type { RecordStore } from './RecordStore';

function listMembersWithValue(reader: RecordReader, fieldId: string): Member[] {
  const where = { customFields: { containsAll: [fieldId] }, ...INCLUDE_DELETED };
  return reader.findRecords('Member', { where });
}

function omitValue({ customFields }: Member, fieldId: string): Pick<Member, 'customFields'> {
  return { customFields: customFields.filter((field) => field.fieldId !== fieldId) };
}

/** Removes every value of a purged field, on this device only. */
export function eraseCustomFieldValues(store: RecordStore, fieldId: string): void {
  for (const member of listMembersWithValue(store, fieldId)) {
    store.saveLocally('Member', applyAutomaticEdit<'Member'>(member, omitValue(member, fieldId)));
  }
}

/** Removes the values that a pull has brought for fields that this device had already purged. */
export function eraseValuesOfPurgedFields(store: RecordStore): void {
  const where = { deleted: true, isRestorable: false };
  for (const { id } of store.findRows('CustomFieldDef', { where, select: ['id'] })) {
    eraseCustomFieldValues(store, id);
  }
}

/** Queues this device's removals, since another device may never have received the deletion. */
function enqueueErasedValues(store: RecordStore, fieldId: string): void {
  const where = { fieldHlcs: { containsAll: [fieldId] }, ...INCLUDE_DELETED };
  for (const member of store.findRecords('Member', { where })) {
    enqueueChange(store.database, { type: 'Member', previous: member, current: member });
  }
}

/**
 * Writes every value of a restored field again, for a device that has purged the field. The write
 * gets the same clock as that device's removal, and a tie keeps the value.
 */
export function restoreCustomFieldValues(store: RecordStore, fieldId: string): void {
  enqueueErasedValues(store, fieldId);
  for (const previous of listMembersWithValue(store, fieldId)) {
    const values = { customFields: previous.customFields };
    const current = applyAutomaticEdit<'Member'>(previous, values, omitValue(previous, fieldId));
    store.saveChange({ type: 'Member', previous, current });
  }
}
