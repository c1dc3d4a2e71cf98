import { z } from 'zod';
import { readObject } from '../../parsing/jsonValues';
import { createOptionalSchema, optionalTime, requiredText } from '../../parsing/valueSchemas';

export const recordSchema = z.object({ id: requiredText, created_at: optionalTime });

/** Reads one app's namespace of `extensions`, which some producers write as an empty array. */
export function createExtensionSchema<Value>(
  app: string,
  schema: z.ZodType<Value>,
): z.ZodType<Value> {
  return createOptionalSchema((extensions): unknown =>
    readObject(readObject(extensions)[app]),
  ).pipe(schema);
}
