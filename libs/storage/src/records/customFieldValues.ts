import { applyAutomaticEdit, type Member } from '@covey/domain';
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

/**
 * Writes every value of a restored field again, for a device that has purged the field. The write
 * gets the same clock as that device's removal, and a tie keeps the value.
 */
export function restoreCustomFieldValues(store: RecordStore, fieldId: string): void {
  for (const previous of listMembersWithValue(store, fieldId)) {
    const values = { customFields: previous.customFields };
    const current = applyAutomaticEdit<'Member'>(previous, values, omitValue(previous, fieldId));
    store.saveChange({ type: 'Member', previous, current });
  }
}
