import type { DatabaseEngine, EngineQuery, UntypedRow } from './DatabaseEngine';
import { listConditions, type SelectQuery, type Where } from './query';
import { TABLES, type ColumnName, type Row, type TableName } from './tables';

export type ChangeListener = (changedTables: ReadonlySet<TableName>) => void;

/** Typed, synchronous access to rows, with transactions and change notifications. */
export class Database {
  private readonly listeners = new Set<ChangeListener>();
  private readonly tableVersions = new Map<TableName, number>();
  /** The tables that the open transaction has written, or null outside a transaction. */
  private changedTables: Set<TableName> | null = null;

  constructor(readonly engine: DatabaseEngine) {}

  getRecord<Table extends TableName, Column extends ColumnName<Table> = ColumnName<Table>>(
    table: Table,
    id: string,
    select?: readonly Column[],
  ): Pick<Row<Table>, Column> | null {
    const columns = select ?? Object.keys(TABLES[table].columns);
    return this.engine.getRow(table, id, columns) as Row<Table> | null;
  }

  findRecords<Table extends TableName, Column extends ColumnName<Table> = ColumnName<Table>>(
    table: Table,
    { where, orderBy = {}, limit, select }: SelectQuery<Table, Column> = {},
  ): Pick<Row<Table>, Column>[] {
    return this.engine.findRows(table, {
      conditions: listConditions(where),
      orderBy: Object.entries(orderBy) as EngineQuery['orderBy'],
      limit,
      columns: select ?? Object.keys(TABLES[table].columns),
    }) as Row<Table>[];
  }

  countRecords<Table extends TableName>(table: Table, where?: Where<Table>): number {
    return this.engine.countRows(table, listConditions(where));
  }

  upsertRecord<Table extends TableName>(table: Table, row: Row<Table>): void {
    this.markChanged(table);
    this.engine.upsertRow(table, row);
  }

  /** Writes some columns of a row that exists. Each column written has a cost on Realm. */
  updateColumns<Table extends TableName>(
    table: Table,
    id: string,
    columns: Partial<Row<Table>>,
  ): void {
    this.markChanged(table);
    this.engine.updateRow(table, id, columns as UntypedRow);
  }

  deleteRecord(table: TableName, id: string): void {
    this.markChanged(table);
    this.engine.deleteRow(table, id);
  }

  /** Commits the writes of `operation`, or none of them if it throws. Transactions do not nest. */
  runTransaction<Result>(operation: () => Result): Result {
    const changedTables = this.beginTransaction();
    let result: Result;
    try {
      result = operation();
      this.engine.commitTransaction();
    } catch (error) {
      this.rollbackTransaction();
      throw error;
    }
    this.publishChanges(changedTables);
    return result;
  }

  /** Like `runTransaction`, but the transaction stays open until `operation` settles. */
  async runAsyncTransaction<Result>(operation: () => Promise<Result>): Promise<Result> {
    const changedTables = this.beginTransaction();
    try {
      const result = await operation();
      this.engine.commitTransaction();
      return result;
    } catch (error) {
      this.rollbackTransaction();
      throw error;
    } finally {
      // Also after a rollback: a query that ran in the meantime has read uncommitted rows.
      this.publishChanges(changedTables);
    }
  }

  /** Calls `listener` after each commit that wrote a row. Returns the unsubscribe function. */
  subscribeToChanges(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns a number that increases whenever listeners are told that `table` changed. */
  getTableVersion(table: TableName): number {
    return this.tableVersions.get(table) ?? 0;
  }

  close(): void {
    this.engine.close();
  }

  private beginTransaction(): Set<TableName> {
    if (this.changedTables !== null) throw new Error('A transaction is already open');
    this.engine.beginTransaction();
    this.changedTables = new Set();
    return this.changedTables;
  }

  private rollbackTransaction(): void {
    this.changedTables = null;
    this.engine.rollbackTransaction();
  }

  private publishChanges(changedTables: Set<TableName>): void {
    this.changedTables = null;
    if (changedTables.size === 0) return;
    for (const table of changedTables)
      this.tableVersions.set(table, this.getTableVersion(table) + 1);
    for (const listener of [...this.listeners]) listener(changedTables);
  }

  private markChanged(table: TableName): void {
    if (this.changedTables === null) {
      throw new Error(`Cannot write to table ${table} outside a transaction`);
    }
    this.changedTables.add(table);
  }
}
