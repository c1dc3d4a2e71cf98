import { type ErrorResponse, RELAY_ERROR_STATUSES } from '@covey/relay-protocol';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { formatErrorForLog } from '../formatErrorForLog';
import type { RelayLogger } from '../RelayOptions';
import { RequestError } from '../RequestError';

/** Express and its body parser report a malformed request with this shape. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

export function rejectUnknownRoute(): never {
  throw new RequestError('notFound', 'No route matches the method and path');
}

export function createErrorHandler(logger: RelayLogger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const body = buildErrorResponse(error);
    if (body.code === 'unavailable') {
      logger.error(`${request.method} request failed: ${formatErrorForLog(error)}`);
    }
    response.status(RELAY_ERROR_STATUSES[body.code]).json(body);
  };
}

function buildErrorResponse(error: unknown): ErrorResponse {
  if (error instanceof RequestError) return { code: error.code, message: error.message };

  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError === undefined) {
    return { code: 'unavailable', message: 'The relay cannot serve the request now' };
  }
  const isTooLarge = clientError.status === RELAY_ERROR_STATUSES.bodyTooLarge;
  return { code: isTooLarge ? 'bodyTooLarge' : 'invalidRequest', message: clientError.message };
}
