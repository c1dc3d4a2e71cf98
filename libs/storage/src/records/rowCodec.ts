import {
  isPurged,
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
} from '@covey/domain';
import { TABLES, type ColumnName, type ColumnType, type Row } from '../database';
import { COLUMN_DERIVERS } from './derivedColumns';

/** The columns of each table that hold a field of the record, as opposed to a derived value. */
export const FIELD_COLUMNS = Object.fromEntries(
  RECORD_TYPES.map((type) => [type, Object.keys(RECORD_SCHEMAS[type].shape)]),
) as { [Type in RecordType]: ColumnName<Type>[] };

function encodeValue(value: unknown, columnType: ColumnType | undefined): unknown {
  if (columnType === 'json') return JSON.stringify(value);
  const isTime = columnType === 'time' || columnType === 'time?';
  return isTime && value !== null ? Date.parse(value as string) : value;
}

function decodeValue(value: unknown, columnType: ColumnType | undefined): unknown {
  if (columnType === 'json') return JSON.parse(value as string);
  const isTime = columnType === 'time' || columnType === 'time?';
  return isTime && value !== null ? new Date(value as number).toISOString() : value;
}

function convertFields(
  type: RecordType,
  source: object,
  convertValue: typeof encodeValue,
): Record<string, unknown> {
  const columnTypes: Record<string, ColumnType> = TABLES[type].columns;
  const target: Record<string, unknown> = {};
  for (const column of FIELD_COLUMNS[type]) {
    target[column] = convertValue(Reflect.get(source, column), columnTypes[column]);
  }
  return target;
}

export function encodeRow<Type extends RecordType>(type: Type, record: RecordOf<Type>): Row<Type> {
  const row = convertFields(type, record, encodeValue);
  row.isRestorable = record.deleted && !isPurged(type, record);
  return Object.assign(row, COLUMN_DERIVERS[type](record)) as unknown as Row<Type>;
}

export function decodeRow<Type extends RecordType>(type: Type, row: object): RecordOf<Type> {
  return convertFields(type, row, decodeValue) as RecordOf<Type>;
}
