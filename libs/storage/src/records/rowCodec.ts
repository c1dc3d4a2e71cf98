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

function deriveColumns<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type>,
): Record<string, unknown> {
  const isRestorable = record.deleted && !isPurged(type, record);
  return Object.assign(COLUMN_DERIVERS[type](record), { isRestorable });
}

export function encodeRow<Type extends RecordType>(type: Type, record: RecordOf<Type>): Row<Type> {
  return Object.assign(
    convertFields(type, record, encodeValue),
    deriveColumns(type, record),
  ) as Row<Type>;
}

/** Returns the columns of `current` that differ from those of `previous`. */
export function encodeChangedColumns<Type extends RecordType>(
  type: Type,
  previous: RecordOf<Type>,
  current: RecordOf<Type>,
): Partial<Row<Type>> {
  const changedFields = FIELD_COLUMNS[type].filter(
    (column) => !isEqual(Reflect.get(previous, column), Reflect.get(current, column)),
  );
  const columns = convertFields(type, current, encodeValue, changedFields);
  const previousDerivedColumns = deriveColumns(type, previous);
  for (const [column, value] of Object.entries(deriveColumns(type, current))) {
    if (value !== previousDerivedColumns[column]) columns[column] = value;
  }
  return columns as Partial<Row<Type>>;
}

export function decodeRow<Type extends RecordType>(type: Type, row: object): RecordOf<Type> {
  return convertFields(type, row, decodeValue) as RecordOf<Type>;
}
