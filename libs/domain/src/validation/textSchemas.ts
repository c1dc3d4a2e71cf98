import { z } from 'zod';

/** Counts code points, so an emoji or a decorative letter is not counted twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trimmed text of at most `maxLength` characters. It may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`,
    );
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Like `createTextSchema`, but empty text becomes null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .transform((text) => (text === '' ? null : text));
}
