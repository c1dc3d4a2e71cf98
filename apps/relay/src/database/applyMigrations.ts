import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { Client } from 'pg';
import { Umzug, type UmzugStorage } from 'umzug';
import { MIGRATIONS_DIRECTORY } from '../migrationsDirectory';
import { buildConnectionConfig } from './connectionConfig';

// The lock and the history table are Prisma Migrate's, so its CLI works on the same database.
const MIGRATION_LOCK_KEY = 72_707_369;
const CREATE_HISTORY_TABLE_SQL = `
  CREATE TABLE IF NOT EXISTS _prisma_migrations (
    id VARCHAR(36) PRIMARY KEY,
    checksum VARCHAR(64) NOT NULL,
    finished_at TIMESTAMPTZ,
    migration_name VARCHAR(255) NOT NULL,
    logs TEXT,
    rolled_back_at TIMESTAMPTZ,
    started_at TIMESTAMPTZ NOT NULL DEFAULT now(),
    applied_steps_count INTEGER NOT NULL DEFAULT 0
  )`;

/**
 * Applies the pending migrations in one transaction and returns their names. Unlike
 * `prisma migrate deploy`, it needs neither a downloaded engine nor the system's OpenSSL.
 */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const client = new Client(buildConnectionConfig(databaseUrl));
  await client.connect();
  try {
    await client.query('BEGIN');
    await client.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK_KEY]);
    await client.query(CREATE_HISTORY_TABLE_SQL);
    const appliedMigrations = await createMigrator(client).up();
    await client.query('COMMIT');
    return appliedMigrations.map(({ name }) => name);
  } finally {
    await client.end();
  }
}

function createMigrator(client: Client): Umzug {
  return new Umzug({
    migrations: {
      glob: ['*/migration.sql', { cwd: MIGRATIONS_DIRECTORY }],
      resolve: ({ path = '' }) => {
        const name = relative(MIGRATIONS_DIRECTORY, dirname(path));
        return { name, up: async () => client.query(await readMigrationSql(name)) };
      },
    },
    storage: createHistoryStorage(client),
    logger: undefined,
  });
}

function createHistoryStorage(client: Client): UmzugStorage {
  return {
    async executed() {
      const { rows } = await client.query<{ name: string }>(
        'SELECT migration_name AS name FROM _prisma_migrations WHERE finished_at IS NOT NULL',
      );
      return rows.map(({ name }) => name);
    },
    async logMigration({ name }) {
      const checksum = createHash('sha256')
        .update(await readMigrationSql(name))
        .digest('hex');
      await client.query(
        `INSERT INTO _prisma_migrations (id, checksum, migration_name, finished_at, applied_steps_count)
         VALUES ($1, $2, $3, now(), 1)`,
        [randomUUID(), checksum, name],
      );
    },
    unlogMigration: ({ name }) => Promise.reject(new Error(`Migration ${name} is irreversible`)),
  };
}

function readMigrationSql(name: string): Promise<string> {
  return readFile(join(MIGRATIONS_DIRECTORY, name, 'migration.sql'), 'utf8');
}
