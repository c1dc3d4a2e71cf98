import type { RelayErrorCode } from '@covey/relay-protocol';
import type { z } from 'zod';

/** A refusal whose code and message are sent to the client. */
export class RequestError extends Error {
  override readonly name = 'RequestError';

  constructor(
    readonly code: RelayErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Parses part of a request, or throws a `RequestError` that names the invalid fields. */
export function parseRequestInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  code: RelayErrorCode = 'invalidRequest',
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const messages = result.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
  );
  throw new RequestError(code, messages.join('; '));
}
