import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';
import { z } from 'zod';

const DEFAULT_DATABASE_URL = 'postgresql://postgres:postgres@localhost:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

/** A row of the RelayEnvelope table, as the driver returns it. */
export interface EnvelopeRow {
  groupId: string;
  seq: string;
  deviceId: string;
  nonce: string;
  ciphertext: string;
  createdAt: Date;
}

export interface TestDatabase {
  url: string;
  /** Reads every column of every row, without going through the relay. */
  readEnvelopeRows(): Promise<EnvelopeRow[]>;
  /** Ends every connection and refuses new ones, as a PostgreSQL restart does. */
  refuseConnections(): Promise<void>;
  allowConnections(): Promise<void>;
  drop(): Promise<void>;
}

/** Resolves to a one-line message if the tests cannot use PostgreSQL, and otherwise to null. */
export async function checkPostgres(): Promise<string | null> {
  try {
    await queryServer('SELECT 1');
    return null;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return `The tests need PostgreSQL (${message || String(code)}). Start it, or set DATABASE_URL, which defaults to ${DEFAULT_DATABASE_URL}`;
  }
}

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `covey_test_${randomBytes(8).toString('hex')}`;
  await queryServer(`CREATE DATABASE ${name}`);
  const url = new URL(getServerUrl());
  url.pathname = name;

  return {
    url: url.href,
    readEnvelopeRows: () =>
      runQuery<EnvelopeRow>(url.href, 'SELECT * FROM "RelayEnvelope" ORDER BY "groupId", seq'),
    async refuseConnections() {
      await queryServer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await queryServer(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
      );
    },
    allowConnections: () => queryServer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
    drop: () => queryServer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

function getServerUrl(): string {
  return z.string().min(1).catch(DEFAULT_DATABASE_URL).parse(process.env.DATABASE_URL);
}

async function queryServer(sql: string): Promise<void> {
  await runQuery(getServerUrl(), sql);
}

async function runQuery<Row extends QueryResultRow>(url: string, sql: string): Promise<Row[]> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql)).rows;
  } finally {
    await client.end();
  }
}
