import { randomUUID } from 'node:crypto';
import { getSyncState, getSystem, listPairedDevices, renameSystem } from '@covey/storage';
import { InMemoryEnvelopeStore } from '@covey/test/relay/InMemoryEnvelopeStore';
import { advanceUntilSettled } from '@covey/test/sync/advanceUntilSettled';
import {
  createInProcessDevice,
  getRecordsByKey,
  TEST_RELAY_URL,
} from '@covey/test/sync/createTestGroup';
import { openInvitation } from '@covey/test/sync/openInvitation';
import { millisecondsInHour } from 'date-fns/constants';
import { JOIN_TIMEOUT_MS } from './requestGroupAuthSeed';

async function createStartedDevice(relay, deviceName) {
  const device = await createInProcessDevice(relay);
  device.deviceInfo.deviceName = deviceName;
  device.service.start();
  return device;
}

async function createInvitationScenario() {
  const relay = new InMemoryEnvelopeStore();
  const inviter = await createStartedDevice(relay, 'Phone');
  const joiner = await createStartedDevice(relay, 'Tablet');
  await advanceUntilSettled(inviter.service.enableSync(TEST_RELAY_URL));
  return { relay, inviter, joiner, invitation: await openInvitation(inviter) };
}

function joinGroup({ service }, code, signal = new AbortController().signal) {
  return advanceUntilSettled(service.joinGroup(code, signal));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('merges the content of both devices', async () => {
  const { inviter, joiner, invitation } = await createInvitationScenario();
  inviter.createRecord('Note');
  joiner.createRecord('Note');

  await joinGroup(joiner, invitation.code);

  expect(inviter.store.countRecords('Note')).toBe(2);
  expect(getRecordsByKey(joiner)).toEqual(getRecordsByKey(inviter));
});

it('names the joining device on the inviting device', async () => {
  const { inviter, joiner, invitation } = await createInvitationScenario();

  await joinGroup(joiner, invitation.code);
  await jest.advanceTimersByTimeAsync(1000);

  expect(invitation.grantedNames).toEqual(['Tablet']);
  expect(listPairedDevices(inviter.store)).toMatchObject([
    { name: 'Phone', isThisDevice: true },
    { name: 'Tablet', isThisDevice: false },
  ]);
});

it('keeps the group’s name when a device onboards later under another name and joins', async () => {
  const { inviter, joiner, invitation } = await createInvitationScenario();
  renameSystem(inviter.store, { name: 'Lighthouse' });
  joiner.clock.advanceTime(millisecondsInHour);
  renameSystem(joiner.store, { name: 'Temporary' });

  await joinGroup(joiner, invitation.code);

  expect(getSystem(inviter.store).name).toBe('Lighthouse');
  expect(getSystem(joiner.store).name).toBe('Lighthouse');
});

it('lists a device once when it resets and joins again', async () => {
  const { inviter, joiner, invitation } = await createInvitationScenario();
  await joinGroup(joiner, invitation.code);
  await advanceUntilSettled(joiner.service.resetSync());

  await joinGroup(joiner, invitation.code);

  expect(listPairedDevices(inviter.store)).toHaveLength(2);
});

it('pairs two devices that use one code at the same time', async () => {
  const { relay, inviter, joiner, invitation } = await createInvitationScenario();
  const joiners = [joiner, await createStartedDevice(relay, 'Spare phone')];
  const { signal } = new AbortController();

  await advanceUntilSettled(
    Promise.all(joiners.map(({ service }) => service.joinGroup(invitation.code, signal))),
  );

  expect(listPairedDevices(inviter.store)).toHaveLength(3);
});

it('stores nothing when no grant arrives in 60 s', async () => {
  const { inviter, joiner, invitation } = await createInvitationScenario();
  inviter.relayTransport.isOffline = true;
  const startTime = Date.now();

  await expect(joinGroup(joiner, invitation.code)).rejects.toMatchObject({
    code: 'pairingExpired',
  });

  expect(Date.now() - startTime).toBeGreaterThanOrEqual(JOIN_TIMEOUT_MS);
  expect(joiner.secureStorage.secrets.size).toBe(0);
  expect(getSyncState(joiner.store)).toBeNull();
});

it('pairs when a join that timed out is retried with the same code', async () => {
  const { inviter, joiner, invitation } = await createInvitationScenario();
  inviter.relayTransport.isOffline = true;
  await expect(joinGroup(joiner, invitation.code)).rejects.toMatchObject({
    code: 'pairingExpired',
  });
  inviter.relayTransport.isOffline = false;

  await joinGroup(joiner, invitation.code);

  expect(getSyncState(joiner.store).groupId).toBe(invitation.code.groupId);
  expect(joiner.getStatus().name).toBe('idle');
});

it('refuses a code whose screen has closed, and leaves no temporary group', async () => {
  const { relay, joiner, invitation } = await createInvitationScenario();
  await invitation.close();

  await expect(joinGroup(joiner, invitation.code)).rejects.toMatchObject({
    code: 'pairingExpired',
  });

  const groupIds = new Set(relay.envelopes.map(({ groupId }) => groupId));
  expect([...groupIds]).toEqual([invitation.code.groupId]);
});

it('refuses an old code while a newer one is shown', async () => {
  const { inviter, joiner, invitation } = await createInvitationScenario();
  await invitation.close();
  await openInvitation(inviter);

  await expect(joinGroup(joiner, invitation.code)).rejects.toMatchObject({
    code: 'pairingExpired',
  });
});

it('ignores a grant whose seed does not yield the code’s groupId', async () => {
  const { joiner, invitation } = await createInvitationScenario();
  const code = { ...invitation.code, groupId: randomUUID() };

  await expect(joinGroup(joiner, code)).rejects.toMatchObject({ code: 'pairingExpired' });
});

it('returns to the status off when the user cancels', async () => {
  const { joiner, invitation } = await createInvitationScenario();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 500);

  await expect(joinGroup(joiner, invitation.code, controller.signal)).rejects.toMatchObject({
    code: 'cancelled',
  });

  expect(joiner.getStatus()).toEqual({ name: 'off' });
});
