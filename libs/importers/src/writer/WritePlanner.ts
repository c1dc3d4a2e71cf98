import type { FieldsOf, RecordType } from '@covey/domain';
import {
  DEPENDENT_RECORDS,
  INCLUDE_DELETED,
  MAX_PAYLOAD_BYTE_LENGTH,
  type RecordReader,
} from '@covey/storage';
import { strToU8 as encodeUtf8 } from 'fflate';
import type { ImportRecord } from '../normalizer/ImportRecord';
import { findMissingValues } from './findMissingValues';

/** Reserves part of a sync payload for the record's metadata. */
const MAX_FIELDS_BYTE_LENGTH = MAX_PAYLOAD_BYTE_LENGTH - 4096;

/** The types whose stored records any later file can add to. */
const EXTENSIBLE_TYPES = new Set<RecordType>(['System', 'Member', 'Group', 'Channel']);

/** The types of most of a large file. The normalizer never yields one of their ids twice. */
const HISTORY_TYPES: RecordType[] = ['FrontSession', 'Message'];

export type PlannedWrite =
  | { action: 'insert' | 'keep' | 'reject' }
  | { action: 'extend'; values: Partial<FieldsOf<RecordType>> };

/** Whether the normalizer's text limits alone keep `record` within a sync payload. */
function isBounded({ type, fields }: ImportRecord): boolean {
  if (type === 'Message') return fields.attachment === null && fields.reactions.length === 0;
  return type === 'FrontSession';
}

function isOversized(record: ImportRecord): boolean {
  return (
    !isBounded(record) && encodeUtf8(JSON.stringify(record.fields)).length > MAX_FIELDS_BYTE_LENGTH
  );
}

/** Decides what an imported record may change, so that no edit or deletion is ever undone. */
export class WritePlanner {
  private readonly deletedParentsByType = new Map<
    RecordType,
    { parentColumn: string; ids: Set<unknown> }
  >();

  /** A first import skips one database lookup for each record of these types. */
  private readonly emptyTypes: RecordType[];

  constructor(private readonly reader: RecordReader) {
    this.emptyTypes = HISTORY_TYPES.filter(
      (type) => reader.countRecords(type, INCLUDE_DELETED) === 0,
    );
    for (const [parentType, { type, parentColumn }] of Object.entries(DEPENDENT_RECORDS)) {
      const rows = reader.findRows(parentType as RecordType, {
        where: { deleted: true },
        select: ['id'],
      });
      this.deletedParentsByType.set(type, { parentColumn, ids: new Set(rows.map(({ id }) => id)) });
    }
  }

  planWrite(record: ImportRecord): PlannedWrite {
    if (!this.isStored(record)) {
      if (this.hasDeletedParent(record)) return { action: 'keep' };
      return { action: isOversized(record) ? 'reject' : 'insert' };
    }
    const stored = this.isExtensible(record) ? this.reader.getRecord(record.type, record.id) : null;
    const values = stored === null ? {} : findMissingValues(stored, record.fields);
    return Object.keys(values).length === 0 ? { action: 'keep' } : { action: 'extend', values };
  }

  private isStored({ type, id }: ImportRecord): boolean {
    return !this.emptyTypes.includes(type) && this.reader.getRow(type, id, []) !== null;
  }

  private hasDeletedParent({ type, fields }: ImportRecord): boolean {
    const parents = this.deletedParentsByType.get(type);
    return parents?.ids.has(Reflect.get(fields, parents.parentColumn)) ?? false;
  }

  private isExtensible({ type, id, asset, isTombstone }: ImportRecord): boolean {
    if (type === 'Message') return Boolean(asset);
    if (type === 'FrontSession') return this.reader.getRow(type, id, ['isOpen'])?.isOpen ?? false;
    return EXTENSIBLE_TYPES.has(type) && !isTombstone;
  }
}
