import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler';
import { createRateLimiter } from './middleware/rateLimiter';
import type { RelayOptions } from './RelayOptions';
import { createGroupRouter } from './routes/groupRouter';
import { createHealthRouter } from './routes/healthRouter';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createRelayApp(options: RelayOptions): Express {
  const app = express();
  app.set('trust proxy', options.trustedProxyCount);
  app.disable('etag');

  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(
    cors({
      origin: options.corsOrigins,
      exposedHeaders: ['Retry-After'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
  );
  app.use(createRateLimiter(options.limits.maxRequestsPerMinute));

  app.use(createHealthRouter(options.store));
  app.use(createGroupRouter(options));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(options.logger));
  return app;
}
