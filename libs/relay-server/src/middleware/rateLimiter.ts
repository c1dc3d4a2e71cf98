import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { RequestError } from '../RequestError';

/** Counts requests per IP address, in memory only. A refusal carries `Retry-After`. */
export function createRateLimiter(maxRequestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: maxRequestsPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // The library's configuration checks print to the console, and one prints the IP address.
    validate: false,
    handler: (_request, _response, next) =>
      next(
        new RequestError('rateLimited', `More than ${maxRequestsPerMinute} requests per minute`),
      ),
  });
}
