import type { Database, TableName } from '../database';
import { RecordReader } from '../records';

/** Knows whether a table has changed since it was first read through `reader`. */
export class TableReadTracker {
  readonly reader: RecordReader;
  private readonly readVersions = new Map<TableName, number>();

  constructor(private readonly database: Database) {
    this.reader = new RecordReader(database, (table) => {
      if (!this.readVersions.has(table)) {
        this.readVersions.set(table, database.getTableVersion(table));
      }
    });
  }

  isStale(): boolean {
    return [...this.readVersions].some(
      ([table, version]) => version !== this.database.getTableVersion(table),
    );
  }
}
