import { encodePayload, getSyncState } from '@covey/storage';
import {
  copyMembership,
  createInProcessDevice,
  createTestGroup,
} from '@covey/test/sync/createTestGroup';
import { pullChanges } from './pullChanges';
import { SyncSession } from './SyncSession';

/** Device B has not pulled the last three envelopes, which hold one note each. */
async function createGroupWithBacklog() {
  const group = await createTestGroup();
  for (const title of ['first', 'second', 'third']) {
    group.deviceA.createRecord('Note', { title });
    await group.deviceA.runCycle();
  }
  return group;
}

function listNoteTitles({ store }) {
  return store.findRecords('Note', { orderBy: { title: 'asc' } }).map(({ title }) => title);
}

function flipFirstBit(base64) {
  const bytes = Buffer.from(base64, 'base64');
  bytes[0] ^= 1;
  return bytes.toString('base64');
}

it('follows pages to the head and reports its progress', async () => {
  const { deviceB } = await createGroupWithBacklog();
  deviceB.relayTransport.pageLimits = { maxPageEnvelopes: 1, maxPageBytes: 1 };
  const onProgress = jest.fn();
  const { signal } = new AbortController();

  await pullChanges(await SyncSession.open(deviceB, { signal, onProgress }));

  expect(listNoteTitles(deviceB)).toEqual(['first', 'second', 'third']);
  expect(onProgress.mock.calls).toEqual([
    [{ direction: 'download', completedFraction: 1 / 3 }],
    [{ direction: 'download', completedFraction: 2 / 3 }],
  ]);
});

it.each([
  ['drops', ([first, , third]) => [first, third]],
  ['reorders', ([first, second, third]) => [first, third, second]],
  ['replays', ([first]) => [first, first]],
  [
    'alters',
    ([first, second]) => [first, { ...second, ciphertext: flipFirstBit(second.ciphertext) }],
  ],
  ['reattributes', ([first, second]) => [first, { ...second, deviceId: crypto.randomUUID() }]],
])('stops after the last intact envelope when the relay %s one', async (_, changeBacklog) => {
  const { relay, deviceB } = await createGroupWithBacklog();
  const backlog = changeBacklog(relay.envelopes.splice(-3));
  for (const envelope of backlog) {
    relay.envelopes.push({ ...envelope, seq: relay.envelopes.length + 1 });
  }

  await expect(deviceB.runCycle()).rejects.toMatchObject({ code: 'relayDataLost' });

  expect(listNoteTitles(deviceB)).toEqual(['first']);
});

it('reports lost data when the relay is restored to an earlier state', async () => {
  const { relay, deviceA } = await createGroupWithBacklog();
  relay.envelopes.pop();

  await expect(deviceA.runCycle()).rejects.toMatchObject({ code: 'relayDataLost' });
});

it('treats an empty log as lost data on a device that has just joined', async () => {
  const { relay, deviceA } = await createTestGroup();
  const deviceC = await createInProcessDevice(relay);
  await copyMembership(deviceA, deviceC);
  relay.envelopes = [];

  await expect(deviceC.runCycle()).rejects.toMatchObject({ code: 'relayDataLost' });

  expect(relay.envelopes).toEqual([]);
});

it('keeps the cursor before a payload of a newer version', async () => {
  const { deviceA, deviceB } = await createTestGroup();
  const { lastCursor } = getSyncState(deviceB.store);
  const session = await deviceA.getSession();
  await session.sendPayload(encodePayload({ version: 2, kind: 'records' }), () => undefined);

  await expect(deviceB.runCycle()).rejects.toMatchObject({ code: 'updateRequired' });

  expect(getSyncState(deviceB.store).lastCursor).toBe(lastCursor);
});

it('commits neither records nor cursor when the database refuses a write', async () => {
  const { deviceB } = await createGroupWithBacklog();
  jest.spyOn(deviceB.store.database.engine, 'commitTransaction').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(deviceB.runCycle()).rejects.toThrow('No space left on device');
  expect(listNoteTitles(deviceB)).toEqual([]);

  await deviceB.runCycle();

  expect(listNoteTitles(deviceB)).toEqual(['first', 'second', 'third']);
});
