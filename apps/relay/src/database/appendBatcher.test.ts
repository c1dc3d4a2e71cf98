import { randomUUID } from 'node:crypto';
import { createTestDatabase, type TestDatabase } from '@covey/test/relay/testDatabase';
import { applyMigrations } from './applyMigrations';
import { PrismaEnvelopeStore } from './PrismaEnvelopeStore';

let database: TestDatabase;
let store: PrismaEnvelopeStore;

beforeAll(async () => {
  database = await createTestDatabase();
  await applyMigrations(database.url);
  store = await PrismaEnvelopeStore.connect(database.url, console);
});
afterAll(async () => {
  await store.close();
  await database.drop();
});

function appendEnvelope(groupId: string, seq: number) {
  return store.appendEnvelope(groupId, { seq, deviceId: randomUUID(), nonce: '', ciphertext: '' });
}

it('returns each outcome of a batch to its own append', async () => {
  const [lowerGroupId, higherGroupId] = [randomUUID(), randomUUID()].sort();

  const outcomes = await Promise.all([
    appendEnvelope(higherGroupId, 1),
    appendEnvelope(lowerGroupId, 2),
  ]);

  expect(outcomes).toEqual(['appended', 'cursorBeyondHead']);
});

it('does not deadlock when two full batches list the same groups in opposite orders', async () => {
  const groupIds = Array.from({ length: 32 }, () => randomUUID());

  for (let seq = 1; seq <= 20; seq += 1) {
    const outcomes = await Promise.all(
      [...groupIds, ...groupIds.toReversed()].map((groupId) => appendEnvelope(groupId, seq)),
    );

    expect(outcomes.filter((outcome) => outcome === 'appended')).toHaveLength(32);
  }
});
