import { startInMemoryRelay } from '@covey/test/relay/startInMemoryRelay';
import { waitUntil } from '@covey/test/relay/waitUntil';
import { TestClock } from '@covey/test/storage/createTestStore';
import { createNodeTransport } from '@covey/test/sync/createNodeTransport';
import { pairDevices } from '@covey/test/sync/openInvitation';
import { createTestDevice } from '@covey/test/sync/TestDevice';
import { millisecondsInDay } from 'date-fns/constants';

let relay;
let deviceA;
let deviceB;

beforeEach(async () => {
  relay = await startInMemoryRelay({ getNow: new TestClock().getNow });
  deviceA = await createTestDevice(createNodeTransport());
  deviceB = await createTestDevice(createNodeTransport());
  deviceA.service.start();
  deviceB.service.start();
  await deviceA.service.enableSync(relay.url);
});

afterEach(async () => {
  deviceA.service.stop();
  deviceB.service.stop();
  await relay.close();
});

it('pairs and delivers text through the relay’s own routes', async () => {
  await pairDevices(deviceA, deviceB);

  const note = deviceA.createRecord('Note', { body: 'Grüße 🌙 "quoted" \\ \n\u0000' });
  await waitUntil(() => deviceB.store.countRecords('Note') === 1);

  expect(deviceB.store.findRecords('Note')).toEqual([note]);
});

it('opens a signed socket that receives appends', async () => {
  const { log } = await deviceA.getSession();

  const message = await new Promise((resolve, reject) => {
    const onOpen = () => deviceA.createRecord('Note');
    log.client.openEventSocket({ onOpen, onMessage: resolve, onClose: reject });
  });

  expect(JSON.parse(message)).toMatchObject({ deviceId: log.access.deviceId });
});

it('deletes the group with a signed request', async () => {
  await deviceA.service.deleteRelayData();

  expect(relay.store.envelopes).toEqual([]);
});

it('names a wrong device date as the cause of a refusal', async () => {
  deviceA.clock.advanceTime(2 * millisecondsInDay);

  deviceA.service.restartEngine();
  await waitUntil(() => deviceA.getStatus().name === 'error');

  expect(deviceA.getStatus()).toEqual({ name: 'error', errorCode: 'clockSkew' });
});
