import { startRelayProcess } from '@covey/test/relay/startRelayProcess';
import { createTestDatabase, type EnvelopeRow } from '@covey/test/relay/testDatabase';
import { test } from '@playwright/test';

const RELAY_START_TIMEOUT_MS = 120_000;

export interface RelayFixture {
  url: string;
  /** Reads the relay's table, which also holds the groups of this worker's earlier tests. */
  readEnvelopeRows(): Promise<EnvelopeRow[]>;
}

/** Gives each worker that asks for it the production relay on a database of its own. */
export const relayTest = test.extend<object, { relay: RelayFixture }>({
  relay: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provideFixture, { project }) => {
      const database = await createTestDatabase();
      try {
        const relayProcess = await startRelayProcess({
          databaseUrl: database.url,
          environment: { CORS_ORIGINS: project.use.baseURL ?? '' },
        });
        await provideFixture({
          url: relayProcess.url,
          readEnvelopeRows: () => database.readEnvelopeRows(),
        });
        await relayProcess.stop();
      } finally {
        await database.drop();
      }
    },
    { scope: 'worker', timeout: RELAY_START_TIMEOUT_MS },
  ],
});
