import type { Condition, DatabaseEngine, EngineQuery, TableName, UntypedRow } from '@covey/storage';
import Realm from 'realm';

const QUERY_OPERATORS: Record<Condition['operator'], string> = {
  equals: '==',
  not: '!=',
  gt: '>',
  gte: '>=',
  lt: '<',
  lte: '<=',
  in: 'IN',
  contains: 'CONTAINS',
};

function copyColumns(object: UntypedRow, columns: readonly string[]): UntypedRow {
  const row: UntypedRow = {};
  for (const column of columns) row[column] = object[column] ?? null;
  return row;
}

export class RealmEngine implements DatabaseEngine {
  /** Saves `updateRow` a second lookup of the row that its caller has just read. */
  private lastRead: { table: TableName; id: string; object: UntypedRow } | null = null;

  constructor(readonly realm: Realm) {}

  getRow(table: TableName, id: string, columns: readonly string[]): UntypedRow | null {
    const object = this.realm.objectForPrimaryKey<UntypedRow>(table, id);
    if (object === null) return null;
    this.lastRead = { table, id, object };
    return copyColumns(object, columns);
  }

  findRows(table: TableName, { conditions, orderBy, limit, columns }: EngineQuery): UntypedRow[] {
    const matches = this.findObjects(table, conditions);
    const sortedMatches =
      orderBy.length === 0
        ? matches
        : matches.sorted(
            orderBy.map(([column, direction]): Realm.SortDescriptor => [
              column,
              direction === 'desc',
            ]),
          );

    // Iterating live results runs the query twice, and `slice` creates an object for every match.
    const snapshot = sortedMatches.snapshot();
    const rows: UntypedRow[] = [];
    while (rows.length !== limit) {
      const object = snapshot[rows.length];
      if (object === undefined) break;
      rows.push(copyColumns(object, columns));
    }
    return rows;
  }

  countRows(table: TableName, conditions: Condition[]): number {
    return this.findObjects(table, conditions).length;
  }

  upsertRow(table: TableName, row: UntypedRow): void {
    this.realm.create(table, row, Realm.UpdateMode.All);
  }

  updateRow(table: TableName, id: string, columns: UntypedRow): void {
    const object =
      this.lastRead?.table === table && this.lastRead.id === id
        ? this.lastRead.object
        : this.realm.objectForPrimaryKey<UntypedRow>(table, id);
    if (object === null) throw new Error(`No ${table} row has id ${id}`);
    Object.assign(object, columns);
  }

  deleteRow(table: TableName, id: string): void {
    this.lastRead = null;
    const object = this.realm.objectForPrimaryKey<UntypedRow>(table, id);
    if (object !== null) this.realm.delete(object);
  }

  beginTransaction(): void {
    this.realm.beginTransaction();
  }

  commitTransaction(): void {
    this.realm.commitTransaction();
  }

  rollbackTransaction(): void {
    this.lastRead = null;
    if (this.realm.isInTransaction) this.realm.cancelTransaction();
  }

  close(): void {
    this.realm.close();
  }

  private findObjects(
    table: TableName,
    conditions: Condition[],
  ): Realm.Results<Realm.Object<UntypedRow> & UntypedRow> {
    const objects = this.realm.objects<UntypedRow>(table);
    if (conditions.length === 0) return objects;
    // Values are bound as arguments, so user text is never parsed as query language.
    const predicate = conditions
      .map(({ column, operator }, index) => `${column} ${QUERY_OPERATORS[operator]} $${index}`)
      .join(' AND ');
    return objects.filtered(predicate, ...conditions.map(({ value }) => value));
  }
}
