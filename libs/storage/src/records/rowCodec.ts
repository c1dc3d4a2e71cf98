import {
  isPurged,
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
} from '@covey/domain';
import isEqual from 'fast-deep-equal';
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
  columns: readonly string[] = FIELD_COLUMNS[type],
): Record<string, unknown> {
  const columnTypes: Record<string, ColumnType> = TABLES[type].columns;
  const target: Record<string, unknown> = {};
  for (const column of columns) {
    target[column] = convertValue(Reflect.get(source, column), columnTypes[column]);
  }
  return target;
}

function encodeColumns<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type>,
  fieldColumns: readonly string[],
): object {
  const row = convertFields(type, record, encodeValue, fieldColumns);
  row.isRestorable = record.deleted && !isPurged(type, record);
  return Object.assign(row, COLUMN_DERIVERS[type](record));
}

export function encodeRow<Type extends RecordType>(type: Type, record: RecordOf<Type>): Row<Type> {
  return encodeColumns(type, record, FIELD_COLUMNS[type]) as Row<Type>;
}

/** Returns the derived columns of `current`, and its field columns that differ from `previous`. */
export function encodeChangedColumns<Type extends RecordType>(
  type: Type,
  previous: RecordOf<Type>,
  current: RecordOf<Type>,
): Partial<Row<Type>> {
  const changedColumns = FIELD_COLUMNS[type].filter(
    (column) => !isEqual(Reflect.get(previous, column), Reflect.get(current, column)),
  );
  return encodeColumns(type, current, changedColumns);
}

export function decodeRow<Type extends RecordType>(type: Type, row: object): RecordOf<Type> {
  return convertFields(type, row, decodeValue) as RecordOf<Type>;
}
