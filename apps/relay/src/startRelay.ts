import {
  createRelayApp,
  GroupSockets,
  type RelayLogger,
  startHttpServer,
} from '@covey/relay-server';
import type { RelayConfig } from './config/readRelayConfig';
import { applyMigrations } from './database/applyMigrations';
import { PrismaEnvelopeStore } from './database/PrismaEnvelopeStore';
import { runStartupStep } from './StartupError';

/** Shorter than the 10 seconds after which Docker sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 8000;

export interface Relay {
  port: number;
  /** Closes the WebSockets, finishes the requests in progress, then disconnects the database. */
  close(): Promise<void>;
}

export async function startRelay(config: RelayConfig, logger: RelayLogger): Promise<Relay> {
  const { databaseUrl, address, ...settings } = config;
  const store = await runStartupStep('Cannot use the database at DATABASE_URL', async () => {
    for (const name of await applyMigrations(databaseUrl)) logger.info(`Applied migration ${name}`);
    return PrismaEnvelopeStore.connect(databaseUrl, logger);
  });
  const sockets = new GroupSockets(store);
  const app = createRelayApp({ ...settings, store, sockets, logger, getNow: () => new Date() });

  try {
    const server = await runStartupStep('Cannot listen on HOST and PORT', () =>
      startHttpServer(app, address),
    );
    return {
      port: server.port,
      async close() {
        sockets.close();
        await server.close(SHUTDOWN_TIMEOUT_MS);
        await store.close();
      },
    };
  } catch (error) {
    sockets.close();
    await store.close();
    throw error;
  }
}
