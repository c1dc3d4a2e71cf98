import type { z } from 'zod';
import type { WarningCounter } from '../report/WarningCounter';
import { listRows } from './jsonValues';

/**
 * Yields the rows of `collection` that `schema` accepts, and counts the others. A caller that
 * converts each row as it arrives never holds a second copy of a large collection.
 */
export function* iterateValidRows<Schema extends z.ZodType>(
  collection: unknown,
  schema: Schema,
  warnings: WarningCounter,
): Generator<z.output<Schema>> {
  for (const row of listRows(collection)) {
    const result = schema.safeParse(row);
    if (result.success) yield result.data;
    else warnings.addWarning('unreadableRow');
  }
}

export function readRows<Schema extends z.ZodType>(
  collection: unknown,
  schema: Schema,
  warnings: WarningCounter,
): z.output<Schema>[] {
  return [...iterateValidRows(collection, schema, warnings)];
}
