import type { z } from 'zod';

/** A refusal of user input. Unlike other errors, its `message` is written for users and is shown. */
export class ValidationError extends Error {
  override readonly name = 'ValidationError';

  /** @param field The form field that the message belongs under, if there is one. */
  constructor(
    message: string,
    readonly field: string | null = null,
  ) {
    super(message);
  }
}

/** Parses `input`, and throws a `ValidationError` with the first problem that `schema` finds. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ValidationError(issue?.message ?? result.error.message, issue?.path.join('.') || null);
}
