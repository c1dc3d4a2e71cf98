import { countPendingChanges, getSyncState, listPairedDevices, renameDevice } from '@covey/storage';
import { InMemoryEnvelopeStore } from '@covey/test/relay/InMemoryEnvelopeStore';
import { advanceUntilSettled } from '@covey/test/sync/advanceUntilSettled';
import {
  createInProcessDevice,
  createTestGroup,
  getRecordsByKey,
  TEST_RELAY_URL,
} from '@covey/test/sync/createTestGroup';
import { pairDevices } from '@covey/test/sync/openInvitation';

async function createRunningGroup() {
  const group = await advanceUntilSettled(createTestGroup());
  group.deviceA.service.start();
  group.deviceB.service.start();
  await jest.advanceTimersByTimeAsync(50);
  return group;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('enableSync', () => {
  it('is preceded by no request', async () => {
    const device = await createInProcessDevice(new InMemoryEnvelopeStore());

    device.service.start();
    device.createRecord('Note');
    await jest.runAllTimersAsync();

    expect(device.relayTransport.requests).toEqual([]);
    expect(device.getStatus()).toEqual({ name: 'off' });
  });

  it.each([
    ['unreachable', { status: 503 }],
    ['invalidResponse', { status: 404 }],
    ['protocolMismatch', { status: 200, data: { protocolVersion: 2 } }],
  ])('stores nothing when it fails with %s', async (code, response) => {
    const device = await createInProcessDevice(new InMemoryEnvelopeStore());
    device.relayTransport.interceptor = () => response;
    device.service.start();

    await expect(device.service.enableSync(TEST_RELAY_URL)).rejects.toMatchObject({ code });

    expect(getSyncState(device.store)).toBeNull();
    expect(device.secureStorage.secrets.size).toBe(0);
  });

  it('keeps the keys of a device that is already in a group', async () => {
    const { deviceA } = await createRunningGroup();
    const secrets = new Map(deviceA.secureStorage.secrets);

    await expect(deviceA.service.enableSync(TEST_RELAY_URL)).rejects.toThrow('Cannot overwrite');

    expect(deviceA.secureStorage.secrets).toEqual(secrets);
  });
});

describe('resetSync', () => {
  it('clears the state, keys, outbox and device list, and keeps content', async () => {
    const { deviceA } = await createRunningGroup();
    deviceA.relayTransport.isOffline = true;
    const note = deviceA.createRecord('Note');

    await advanceUntilSettled(deviceA.service.resetSync());

    expect(getSyncState(deviceA.store)).toBeNull();
    expect(deviceA.secureStorage.secrets.size).toBe(0);
    expect(countPendingChanges(deviceA.store)).toBe(0);
    expect(listPairedDevices(deviceA.store)).toEqual([]);
    expect(deviceA.store.findRecords('Note')).toEqual([note]);
  });

  it('allows enabling sync again when it lands during a push', async () => {
    const { relay, deviceA } = await createRunningGroup();
    const deviceC = await createInProcessDevice(relay);
    deviceC.service.start();
    deviceA.relayTransport.runDuringNextAppend(() => deviceA.service.resetSync());
    const note = deviceA.createRecord('Note');
    await jest.advanceTimersByTimeAsync(100);
    expect(getSyncState(deviceA.store)).toBeNull();

    await advanceUntilSettled(deviceA.service.enableSync(TEST_RELAY_URL));
    await advanceUntilSettled(pairDevices(deviceA, deviceC));

    expect(deviceC.store.findRecords('Note')).toEqual([note]);
  });

  it('allows joining the same group again with the edits made in between', async () => {
    const { deviceA, deviceB } = await createRunningGroup();
    await advanceUntilSettled(deviceB.service.resetSync());
    const note = deviceB.createRecord('Note');

    await advanceUntilSettled(pairDevices(deviceA, deviceB));

    expect(deviceA.store.findRecords('Note')).toEqual([note]);
    expect(getRecordsByKey(deviceB)).toEqual(getRecordsByKey(deviceA));
  });
});

describe('deleteRelayData', () => {
  it('removes every envelope and resets sync', async () => {
    const { relay, deviceA } = await createRunningGroup();

    await advanceUntilSettled(deviceA.service.deleteRelayData());

    expect(relay.envelopes).toEqual([]);
    expect(deviceA.getStatus()).toEqual({ name: 'off' });
  });

  it('stops the other device with the error relayDataLost', async () => {
    const { deviceA, deviceB } = await createRunningGroup();

    await advanceUntilSettled(deviceA.service.deleteRelayData());

    expect(deviceB.getStatus()).toEqual({ name: 'error', errorCode: 'relayDataLost' });
  });

  it.each([
    ['unreachable', { status: 503 }],
    ['invalidResponse', { status: 200, data: '<html>Sign in to Wi-Fi</html>' }],
  ])('keeps the keys when it fails with %s', async (code, response) => {
    const { deviceA } = await createRunningGroup();
    deviceA.relayTransport.interceptor = () => response;

    await expect(deviceA.service.deleteRelayData()).rejects.toMatchObject({ code });

    expect(deviceA.secureStorage.secrets.has('groupAuthSeed')).toBe(true);
    expect(getSyncState(deviceA.store)).not.toBeNull();
  });
});

describe('unpairOtherDevices', () => {
  it('withholds later edits from the removed device', async () => {
    const { deviceA, deviceB } = await createRunningGroup();

    await advanceUntilSettled(deviceA.service.unpairOtherDevices());
    deviceA.createRecord('Note');
    deviceB.service.restartEngine();
    await jest.advanceTimersByTimeAsync(100);

    expect(countPendingChanges(deviceA.store)).toBe(0);
    expect(deviceB.store.countRecords('Note')).toBe(0);
    expect(deviceB.getStatus()).toEqual({ name: 'error', errorCode: 'relayDataLost' });
  });

  it('first pulls the edits that only the relay holds', async () => {
    const { deviceA, deviceB } = await createRunningGroup();
    deviceA.relayTransport.isOffline = true;
    const note = deviceB.createRecord('Note');
    await jest.advanceTimersByTimeAsync(50);
    deviceA.relayTransport.isOffline = false;

    await advanceUntilSettled(deviceA.service.unpairOtherDevices());

    expect(deviceA.store.findRecords('Note')).toEqual([note]);
  });

  it('leaves only this device in the list, under its chosen name', async () => {
    const { deviceA } = await createRunningGroup();
    renameDevice(deviceA.store, getSyncState(deviceA.store).deviceId, { name: 'Our phone' });

    await advanceUntilSettled(deviceA.service.unpairOtherDevices());

    expect(listPairedDevices(deviceA.store)).toMatchObject([{ name: 'Our phone' }]);
  });
});
