import type { CellValue, Condition, SortDirection } from './query';
import type { TableName } from './tables';

export type UntypedRow = Record<string, CellValue>;

export interface EngineQuery {
  conditions: Condition[];
  orderBy: [column: string, direction: SortDirection][];
  limit: number | undefined;
  columns: readonly string[];
}

/** The operations that differ between Realm and the in-memory engine. Rows are plain copies. */
export interface DatabaseEngine {
  getRow(table: TableName, id: string, columns: readonly string[]): UntypedRow | null;
  findRows(table: TableName, query: EngineQuery): UntypedRow[];
  countRows(table: TableName, conditions: Condition[]): number;
  /** `row` has every column. */
  upsertRow(table: TableName, row: UntypedRow): void;
  /** Keeps the columns that `columns` omits. Throws if no row has `id`. */
  updateRow(table: TableName, id: string, columns: UntypedRow): void;
  /** Does nothing if no row has `id`. */
  deleteRow(table: TableName, id: string): void;
  beginTransaction(): void;
  commitTransaction(): void;
  /** Also called after `commitTransaction` throws. */
  rollbackTransaction(): void;
  close(): void;
}
