import type { FieldsOf, RecordType } from '@covey/domain';
import { DEPENDENT_RECORDS, MAX_PAYLOAD_BYTE_LENGTH, type RecordReader } from '@covey/storage';
import { strToU8 as encodeUtf8 } from 'fflate';
import type { ImportRecord } from '../normalizer/ImportRecord';
import { findMissingValues } from './findMissingValues';

/** Leaves room in a sync payload for the record's metadata. */
const MAX_FIELDS_BYTE_LENGTH = MAX_PAYLOAD_BYTE_LENGTH - 4096;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** The types whose stored records a later file can add to. Open front sessions are the other case. */
const EXTENSIBLE_TYPES = new Set<RecordType>(['System', 'Member', 'Group', 'Channel']);

export type PlannedWrite =
  | { action: 'insert' | 'keep' | 'reject' }
  | { action: 'extend'; values: Partial<FieldsOf<RecordType>> };

function isOversized({ fields }: ImportRecord): boolean {
  const json = JSON.stringify(fields);
  return (
    json.length * MAX_BYTES_PER_CODE_UNIT > MAX_FIELDS_BYTE_LENGTH &&
    encodeUtf8(json).length > MAX_FIELDS_BYTE_LENGTH
  );
}

/** Decides what an imported record may change, so that no edit or deletion is ever undone. */
export class WritePlanner {
  private readonly deletedParentsByType = new Map<
    RecordType,
    { parentColumn: string; ids: Set<unknown> }
  >();

  constructor(private readonly reader: RecordReader) {
    for (const [parentType, { type, parentColumn }] of Object.entries(DEPENDENT_RECORDS)) {
      const rows = reader.findRows(parentType as RecordType, {
        where: { deleted: true },
        select: ['id'],
      });
      this.deletedParentsByType.set(type, { parentColumn, ids: new Set(rows.map(({ id }) => id)) });
    }
  }

  planWrite(record: ImportRecord): PlannedWrite {
    if (this.reader.getRow(record.type, record.id, []) === null) {
      if (this.hasDeletedParent(record)) return { action: 'keep' };
      return { action: isOversized(record) ? 'reject' : 'insert' };
    }
    const stored = this.isExtensible(record) ? this.reader.getRecord(record.type, record.id) : null;
    const values = stored === null ? {} : findMissingValues(stored, record.fields);
    return Object.keys(values).length === 0 ? { action: 'keep' } : { action: 'extend', values };
  }

  private hasDeletedParent({ type, fields }: ImportRecord): boolean {
    const parents = this.deletedParentsByType.get(type);
    return parents?.ids.has(Reflect.get(fields, parents.parentColumn)) ?? false;
  }

  private isExtensible({ type, id, isTombstone }: ImportRecord): boolean {
    if (type === 'FrontSession') return this.reader.getRow(type, id, ['isOpen'])?.isOpen ?? false;
    return EXTENSIBLE_TYPES.has(type) && !isTombstone;
  }
}
