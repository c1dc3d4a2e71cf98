import type { Condition, DatabaseEngine, EngineQuery, TableName, UntypedRow } from '@covey/storage';

export type InMemoryTables = Map<TableName, Map<string, UntypedRow>>;

export interface RowState {
  table: TableName;
  id: string;
  /** Undefined if the row does not exist. */
  row: UntypedRow | undefined;
}

const LONE_SURROGATE_PATTERN = /\p{Surrogate}/gu;

function matchesCondition(row: UntypedRow, condition: Condition): boolean {
  const cell = row[condition.column] ?? null;
  switch (condition.operator) {
    case 'equals':
      return cell === condition.value;
    case 'not':
      return cell !== condition.value;
    case 'in':
      return condition.value.includes(cell);
    case 'contains':
      return typeof cell === 'string' && cell.includes(condition.value);
    case 'gt':
      return cell !== null && cell > condition.value;
    case 'gte':
      return cell !== null && cell >= condition.value;
    case 'lt':
      return cell !== null && cell < condition.value;
    case 'lte':
      return cell !== null && cell <= condition.value;
  }
}

function compareRows(
  first: UntypedRow,
  second: UntypedRow,
  orderBy: EngineQuery['orderBy'],
): number {
  for (const [column, direction] of orderBy) {
    const firstCell = first[column] ?? null;
    const secondCell = second[column] ?? null;
    if (firstCell === secondCell) continue;
    const isFirstSmaller = firstCell === null || (secondCell !== null && firstCell < secondCell);
    return isFirstSmaller === (direction === 'asc') ? -1 : 1;
  }
  return 0;
}

function selectColumns(row: UntypedRow, columns: readonly string[]): UntypedRow {
  return Object.fromEntries(columns.map((column) => [column, row[column] ?? null]));
}

// Realm stores UTF-8, which cannot represent a lone surrogate.
function replaceLoneSurrogates(row: UntypedRow): UntypedRow {
  const storedRow = { ...row };
  for (const column in storedRow) {
    const cell = storedRow[column];
    if (typeof cell === 'string')
      storedRow[column] = cell.replace(LONE_SURROGATE_PATTERN, '\ufffd');
  }
  return storedRow;
}

/** Stands in for Realm in the preview and in tests. Pass the same `tables` again to reopen it. */
export class InMemoryEngine implements DatabaseEngine {
  private rollbackLog: RowState[] = [];
  private isClosed = false;

  /** @param onCommit Receives the rows that a transaction wrote. If it throws, the commit fails. */
  constructor(
    readonly tables: InMemoryTables = new Map(),
    private readonly onCommit?: (writtenRows: RowState[]) => void,
  ) {}

  getRow(table: TableName, id: string, columns: readonly string[]): UntypedRow | null {
    const row = this.getTable(table).get(id);
    return row === undefined ? null : selectColumns(row, columns);
  }

  findRows(table: TableName, { conditions, orderBy, limit, columns }: EngineQuery): UntypedRow[] {
    return this.findMatches(table, conditions, orderBy.length === 0 ? limit : undefined)
      .sort((first, second) => compareRows(first, second, orderBy))
      .slice(0, limit)
      .map((row) => selectColumns(row, columns));
  }

  countRows(table: TableName, conditions: Condition[]): number {
    if (conditions.length === 0) return this.getTable(table).size;
    return this.findMatches(table, conditions).length;
  }

  upsertRow(table: TableName, row: UntypedRow): void {
    this.replaceRow(table, String(row.id), replaceLoneSurrogates(row));
  }

  updateRow(table: TableName, id: string, columns: UntypedRow): void {
    const row = this.getTable(table).get(id);
    if (row === undefined) throw new Error(`No ${table} row has id ${id}`);
    this.upsertRow(table, { ...row, ...columns });
  }

  deleteRow(table: TableName, id: string): void {
    this.replaceRow(table, id, undefined);
  }

  beginTransaction(): void {
    this.rollbackLog = [];
  }

  commitTransaction(): void {
    this.onCommit?.(
      this.rollbackLog.map(({ table, id }) => ({ table, id, row: this.getTable(table).get(id) })),
    );
    this.rollbackLog = [];
  }

  rollbackTransaction(): void {
    for (const { table, id, row } of this.rollbackLog.toReversed()) {
      this.replaceRow(table, id, row);
    }
    this.rollbackLog = [];
  }

  close(): void {
    this.isClosed = true;
  }

  private getTable(table: TableName): Map<string, UntypedRow> {
    if (this.isClosed) throw new Error(`Cannot access table ${table} of a closed database`);
    const rows = this.tables.get(table) ?? new Map<string, UntypedRow>();
    this.tables.set(table, rows);
    return rows;
  }

  private findMatches(table: TableName, conditions: Condition[], limit?: number): UntypedRow[] {
    const matches: UntypedRow[] = [];
    for (const row of this.getTable(table).values()) {
      if (matches.length === limit) break;
      if (conditions.every((condition) => matchesCondition(row, condition))) matches.push(row);
    }
    return matches;
  }

  private replaceRow(table: TableName, id: string, row: UntypedRow | undefined): void {
    const rows = this.getTable(table);
    this.rollbackLog.push({ table, id, row: rows.get(id) });
    if (row === undefined) rows.delete(id);
    else rows.set(id, row);
  }
}
