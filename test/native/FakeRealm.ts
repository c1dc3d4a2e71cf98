import { InMemoryEngine } from '@covey/dev/fakes/InMemoryEngine';
import {
  TABLES,
  type Condition,
  type EngineQuery,
  type TableName,
  type UntypedRow,
} from '@covey/storage';
import fs from 'node:fs';
import { createAsyncMock } from './createAsyncMock';

const OPERATORS_BY_SYMBOL: Record<string, Condition['operator']> = {
  '==': 'equals',
  '!=': 'not',
  '>': 'gt',
  '>=': 'gte',
  '<': 'lt',
  '<=': 'lte',
  IN: 'in',
  CONTAINS: 'contains',
};

class FakeResults {
  constructor(
    private readonly findRows: (query: EngineQuery) => UntypedRow[],
    private readonly query: EngineQuery,
  ) {}

  get length(): number {
    return this.findRows(this.query).length;
  }

  filtered(predicate: string, ...values: unknown[]): FakeResults {
    const conditions = predicate.split(' AND ').map((comparison, index) => {
      const [column, symbol = ''] = comparison.split(' ');
      return { column, operator: OPERATORS_BY_SYMBOL[symbol], value: values[index] } as Condition;
    });
    return new FakeResults(this.findRows, { ...this.query, conditions });
  }

  sorted(descriptors: [column: string, isReversed: boolean][]): FakeResults {
    const orderBy: EngineQuery['orderBy'] = descriptors.map(([column, isReversed]) => [
      column,
      isReversed ? 'desc' : 'asc',
    ]);
    return new FakeResults(this.findRows, { ...this.query, orderBy });
  }

  snapshot(): UntypedRow[] {
    return this.findRows(this.query);
  }
}

/** The part of Realm's API that `RealmEngine` calls. Its file holds only the encryption key. */
export class FakeRealm {
  static readonly UpdateMode = { All: 'all' };

  static readonly open = createAsyncMock(
    ({ path, encryptionKey }: { path: string; encryptionKey: ArrayBuffer }): FakeRealm => {
      const key = new Uint8Array(encryptionKey);
      if (!fs.existsSync(path)) fs.writeFileSync(path, key);
      if (!fs.readFileSync(path).equals(key)) throw new Error('Realm file decryption failed');
      return new FakeRealm();
    },
  );

  static deleteFile({ path }: { path: string }): void {
    fs.rmSync(path);
  }

  isInTransaction = false;
  private readonly engine = new InMemoryEngine();

  objects(table: TableName): FakeResults {
    const query = {
      conditions: [],
      orderBy: [],
      limit: undefined,
      columns: Object.keys(TABLES[table].columns),
    };
    return new FakeResults((finalQuery) => this.engine.findRows(table, finalQuery), query);
  }

  objectForPrimaryKey(table: TableName, id: string): UntypedRow | null {
    const row = this.engine.getRow(table, id, Object.keys(TABLES[table].columns));
    return row === null ? null : { ...row, objectType: table };
  }

  create(table: TableName, row: UntypedRow): void {
    this.engine.upsertRow(table, row);
  }

  delete({ objectType, id }: { objectType: TableName; id: string }): void {
    this.engine.deleteRow(objectType, id);
  }

  beginTransaction(): void {
    this.engine.beginTransaction();
    this.isInTransaction = true;
  }

  commitTransaction(): void {
    this.engine.commitTransaction();
    this.isInTransaction = false;
  }

  cancelTransaction(): void {
    this.engine.rollbackTransaction();
    this.isInTransaction = false;
  }

  close(): void {
    this.engine.close();
  }
}
