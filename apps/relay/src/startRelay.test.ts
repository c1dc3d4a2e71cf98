import { type PostgresRelay, startPostgresRelay } from '@covey/test/relay/startPostgresRelay';
import { createTestDatabase, type TestDatabase } from '@covey/test/relay/testDatabase';
import { TestGroup, waitForClose, waitForMessage } from '@covey/test/relay/TestGroup';
import { waitUntil } from '@covey/test/relay/waitUntil';
import { Client } from 'pg';
import supertest from 'supertest';

let database: TestDatabase;
let relays: PostgresRelay[];
let group: TestGroup;

beforeEach(async () => {
  database = await createTestDatabase();
  relays = await Promise.all([startPostgresRelay(database.url), startPostgresRelay(database.url)]);
  group = new TestGroup(relays[0].url);
});
afterEach(async () => {
  await Promise.all(relays.map((relay) => relay.close()));
  await database.drop();
});

it('applies a migration once when two instances start together', () => {
  const logLines = relays.flatMap((relay) => relay.logLines);

  expect(logLines.filter((line) => line.includes('create_relay_envelope'))).toHaveLength(1);
});

it('stores six columns per envelope', async () => {
  await group.appendEnvelope({ nonce: 'N'.repeat(32), ciphertext: 'AAAA' });

  expect(await database.readEnvelopeRows()).toEqual([
    {
      groupId: group.id,
      seq: '1',
      deviceId: group.deviceId,
      nonce: 'N'.repeat(32),
      ciphertext: 'AAAA',
      createdAt: expect.any(Date),
    },
  ]);
});

it('pushes an append to a socket on another instance', async () => {
  const message = waitForMessage(await group.openSocket());

  group.relayUrl = relays[1].url;
  await group.appendEnvelopes(1);

  expect(await message).toEqual({ seq: 1, deviceId: group.deviceId });
});

it('leaves no row when a delete starts during an uncommitted append', async () => {
  await group.appendEnvelopes(1);
  const client = new Client(database.url);
  await client.connect();
  await client.query('BEGIN');
  await client.query("SELECT append_envelope($1, 2, $2, '', '', 'unused', '')", [
    group.id,
    group.deviceId,
  ]);
  const blockedLockSql =
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';

  await Promise.all([
    group.deleteGroup().expect(204),
    waitUntil(async () => (await client.query(blockedLockSql)).rowCount === 1).then(() =>
      client.query('COMMIT'),
    ),
  ]);
  await client.end();

  expect(await database.readEnvelopeRows()).toEqual([]);
});

describe('when PostgreSQL ends its connections', () => {
  it('answers 503 to a health check', async () => {
    await database.refuseConnections();

    expect((await supertest(group.relayUrl).get('/health')).status).toBe(503);
  });

  it('accepts a refused append after PostgreSQL returns', async () => {
    await group.appendEnvelopes(1);
    await database.refuseConnections();
    await group.appendEnvelope({ after: 1 }).expect(503);

    await database.allowConnections();

    expect((await group.appendEnvelope({ after: 1 })).body).toEqual({ seq: 2 });
  });

  it('makes sockets reconnect once it listens again, and then pushes to them', async () => {
    const closeCode = waitForClose(await group.openSocket());
    await database.refuseConnections();
    await database.allowConnections();
    expect(await closeCode).toBe(1012);

    const message = waitForMessage(await group.openSocket());
    await group.appendEnvelopes(1);

    expect(await message).toMatchObject({ seq: 1 });
  });
});
