import type { z } from 'zod';
import type { WarningCounter } from '../report/WarningCounter';
import { listRows } from './jsonValues';
import { StringPool } from './StringPool';

/** The state that the rows of one file share. */
export interface RowContext {
  warnings: WarningCounter;
  idPool: StringPool;
}

/** Replaces a raw row in the parsed file. `value` is null if the row is unreadable. */
class ConvertedRow<Row> {
  constructor(readonly value: Row | null) {}
}

/** A large collection. Each row is converted as it is parsed, so raw rows never accumulate. */
export class StreamedCollection<ValidRow, Row> {
  constructor(
    /** The keys from the file's root to the collection, joined by dots. */
    readonly path: string,
    private readonly schema: z.ZodType<ValidRow>,
    private readonly convertValidRow: (row: ValidRow, context: RowContext) => Row,
  ) {}

  convertRow(rawRow: unknown, context: RowContext): ConvertedRow<Row> {
    const result = this.schema.safeParse(rawRow);
    return new ConvertedRow(result.success ? this.convertValidRow(result.data, context) : null);
  }

  /** Returns the readable rows and counts the others. The rows of an id-keyed map are still raw. */
  readRows(collection: unknown, warnings: WarningCounter): Row[] {
    const context = { warnings, idPool: new StringPool() };
    const values = listRows(collection).map((row) =>
      row instanceof ConvertedRow ? (row.value as Row | null) : this.convertRow(row, context).value,
    );
    const rows = values.filter((value) => value !== null);
    warnings.addWarning('unreadableRow', values.length - rows.length);
    return rows;
  }
}
