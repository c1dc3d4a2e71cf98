import { z } from 'zod';

export const RELAY_ERROR_STATUSES = {
  invalidRequest: 400,
  invalidSignature: 401,
  invalidTimestamp: 401,
  groupMismatch: 403,
  notFound: 404,
  seqConflict: 409,
  cursorBeyondHead: 410,
  bodyTooLarge: 413,
  quotaExceeded: 413,
  rateLimited: 429,
  unavailable: 503,
} as const;

export type RelayErrorCode = keyof typeof RELAY_ERROR_STATUSES;

/** The body of every error response. A proxy in front of the relay may send another. */
export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(RELAY_ERROR_STATUSES) as RelayErrorCode[]),
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
