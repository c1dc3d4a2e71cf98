import { startInMemoryRelay } from '@covey/test/relay/startInMemoryRelay';

const PORT = 3000;
const PREVIEW_ORIGINS = ['http://localhost:8081', 'http://127.0.0.1:8081'];

async function startDevelopmentRelay(): Promise<void> {
  if (process.env.DATABASE_URL) {
    console.log(`Starting the real relay on PostgreSQL at http://localhost:${PORT}`);
    process.env.HOST = '127.0.0.1';
    process.env.PORT = String(PORT);
    process.env.CORS_ORIGINS = PREVIEW_ORIGINS.join(',');
    await import('../../apps/relay/src/main');
  } else {
    await startInMemoryRelay({ port: PORT, corsOrigins: PREVIEW_ORIGINS });
    console.log(`In-memory relay at http://localhost:${PORT}. Set DATABASE_URL for the real one.`);
  }
}

startDevelopmentRelay().catch((error: unknown) => {
  console.error(`Cannot start the relay: ${String(error)}`);
  process.exit(1);
});
