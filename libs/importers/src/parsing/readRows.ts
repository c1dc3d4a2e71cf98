import type { z } from 'zod';
import type { WarningCounter } from '../report/WarningCounter';
import { listRows } from './jsonValues';

/** Returns the rows of `collection` that `schema` accepts, and counts the others. */
export function readRows<Schema extends z.ZodType>(
  collection: unknown,
  schema: Schema,
  warnings: WarningCounter,
): z.output<Schema>[] {
  const rows: z.output<Schema>[] = [];
  for (const row of listRows(collection)) {
    const result = schema.safeParse(row);
    if (result.success) rows.push(result.data);
    else warnings.addWarning('unreadableRow');
  }
  return rows;
}
