import { startInMemoryRelay } from '@covey/test/relay/startInMemoryRelay';
import { startRelayProcess } from '@covey/test/relay/startRelayProcess';
import { createTestDatabase, type TestDatabase } from '@covey/test/relay/testDatabase';
import { TestGroup, waitForClose } from '@covey/test/relay/TestGroup';

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.drop());

it('prints one line when DATABASE_URL is missing', async () => {
  await expect(startRelayProcess({ databaseUrl: '' })).rejects.toThrow(
    /^Relay exited with code 1: \S+ error: DATABASE_URL is required.*\n$/,
  );
});

it('prints one line when the database refuses connections', async () => {
  await database.refuseConnections();

  await expect(startRelayProcess({ databaseUrl: database.url })).rejects.toThrow(
    /^Relay exited with code 1: \S+ error: Cannot use the database at DATABASE_URL: .*\n$/,
  );
});

it('names the cause when the port is in use', async () => {
  const otherServer = await startInMemoryRelay();
  const port = Number(new URL(otherServer.url).port);

  const startup = startRelayProcess({ databaseUrl: database.url, port }).finally(() =>
    otherServer.close(),
  );

  await expect(startup).rejects.toThrow('Cannot listen on HOST and PORT: listen EADDRINUSE');
});

it('closes its sockets and exits with code 0 on SIGTERM', async () => {
  const relay = await startRelayProcess({ databaseUrl: database.url });
  const closeCode = waitForClose(await new TestGroup(relay.url).openSocket());

  expect(await relay.stop()).toBe(0);
  expect(await closeCode).toBe(1012);
});

it('keeps every acknowledged envelope after SIGKILL', async () => {
  const relay = await startRelayProcess({ databaseUrl: database.url });
  await new TestGroup(relay.url).appendEnvelopes(3);

  await relay.kill();

  expect(await database.readEnvelopeRows()).toHaveLength(3);
});

it('logs no IP address, group id or body when a request fails', async () => {
  const relay = await startRelayProcess({ databaseUrl: database.url });
  const group = new TestGroup(relay.url);
  await database.refuseConnections();

  await group.appendEnvelope({ ciphertext: 'Q2lwaGVy' });
  await relay.stop();

  expect(relay.getOutput()).toContain('POST request failed');
  expect(relay.getOutput()).not.toMatch(new RegExp(`127\\.0\\.0\\.1|${group.id}|Q2lwaGVy`));
});
