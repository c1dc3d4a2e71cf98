import type { CustomFieldDef } from '@covey/domain';
import type { RecordReader } from '../records';

export function listCustomFields(reader: RecordReader): CustomFieldDef[] {
  return reader.findRecords('CustomFieldDef', { orderBy: { order: 'asc', id: 'asc' } });
}

export function countCustomFieldValues(reader: RecordReader, fieldId: string): number {
  return reader.countRecords('Member', { customFields: { containsAll: [fieldId] } });
}
