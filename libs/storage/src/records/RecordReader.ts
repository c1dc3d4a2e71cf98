import type { RecordOf, RecordType } from '@covey/domain';
import {
  TABLES,
  type ColumnName,
  type Database,
  type Query,
  type Row,
  type SelectQuery,
  type TableName,
  type Where,
} from '../database';
import { decodeRow, FIELD_COLUMNS } from './rowCodec';

/** Spread into a `where` to match deleted records as well as live ones. */
export const INCLUDE_DELETED = { deleted: undefined };

function excludeDeleted<Table extends TableName>(
  table: Table,
  where: Where<Table> = {},
): Where<Table> {
  const isDefaultApplied = 'deleted' in TABLES[table].columns && !('deleted' in where);
  return isDefaultApplied ? { ...where, deleted: false } : where;
}

/** What a query reads through. Finds and counts skip deleted records unless `where` has `deleted`. */
export class RecordReader {
  constructor(
    protected readonly database: Database,
    private readonly onTableRead?: (table: TableName) => void,
  ) {}

  /** Returns the record, or null if it is deleted or unknown. */
  getRecord<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | null {
    const record = this.getRecordOrTombstone(type, id);
    return record === null || record.deleted ? null : record;
  }

  getRecordOrTombstone<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | null {
    const row = this.getRow(type, id, FIELD_COLUMNS[type]);
    return row === null ? null : decodeRow(type, row);
  }

  findRecords<Type extends RecordType>(type: Type, query: Query<Type> = {}): RecordOf<Type>[] {
    const rows = this.findRows(type, { ...query, select: FIELD_COLUMNS[type] });
    return rows.map((row) => decodeRow(type, row));
  }

  countRecords<Table extends TableName>(table: Table, where?: Where<Table>): number {
    this.onTableRead?.(table);
    return this.database.countRecords(table, excludeDeleted(table, where));
  }

  /** Returns the stored columns of one row, even if its record is deleted. */
  getRow<Table extends TableName, Column extends ColumnName<Table> = ColumnName<Table>>(
    table: Table,
    id: string,
    select?: readonly Column[],
  ): Pick<Row<Table>, Column> | null {
    this.onTableRead?.(table);
    return this.database.getRecord(table, id, select);
  }

  /** Returns stored columns without decoding them: times are epoch milliseconds. */
  findRows<Table extends TableName, Column extends ColumnName<Table> = ColumnName<Table>>(
    table: Table,
    query: SelectQuery<Table, Column> = {},
  ): Pick<Row<Table>, Column>[] {
    this.onTableRead?.(table);
    return this.database.findRecords(table, {
      ...query,
      where: excludeDeleted(table, query.where),
    });
  }
}
