import type { RelayLimits } from '@covey/relay-protocol';
import { startInMemoryRelay } from './startInMemoryRelay';
import { startPostgresRelay } from './startPostgresRelay';
import { createTestDatabase } from './testDatabase';

export interface RelayUnderTest {
  url: string;
  close(): Promise<void>;
}

interface RelayVariant {
  storeName: string;
  startRelay: (limits?: Partial<RelayLimits>) => Promise<RelayUnderTest>;
}

export const RELAY_VARIANTS: RelayVariant[] = [
  { storeName: 'in-memory', startRelay: (limits) => startInMemoryRelay({ limits }) },
  {
    storeName: 'PostgreSQL',
    startRelay: async (limits) => {
      const database = await createTestDatabase();
      const relay = await startPostgresRelay(database.url, limits);
      return { url: relay.url, close: () => relay.close().finally(() => database.drop()) };
    },
  },
];
