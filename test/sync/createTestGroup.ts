import type { TypedRecord } from '@covey/domain';
import { enterSyncGroup, iterateStoredRecords } from '@covey/storage';
import type { SyncDependencies } from '@covey/sync';
import { loadGroupKeys } from '../../libs/sync/src/group/groupKeys';
import { requireSyncState } from '../../libs/sync/src/group/openGroupLog';
import { InMemoryEnvelopeStore } from '../relay/InMemoryEnvelopeStore';
import { InProcessConnection } from './InProcessConnection';
import { createTestDevice, type TestDevice } from './TestDevice';

/** Only `InProcessConnection` answers this address. */
export const TEST_RELAY_URL = 'https://relay.test';

export type InProcessDevice = TestDevice<InProcessConnection>;

export function createInProcessDevice(relay: InMemoryEnvelopeStore): Promise<InProcessDevice> {
  return createTestDevice(new InProcessConnection(relay));
}

/** Puts `device` into the group of `member` without the pairing exchange. */
export async function copyMembership(
  member: SyncDependencies,
  device: SyncDependencies,
): Promise<void> {
  const { store, secureStorage, deviceInfo } = device;
  const { groupKey, groupAuthSeed } = await loadGroupKeys(member.secureStorage);
  await secureStorage.setSecret('groupKey', groupKey);
  await secureStorage.setSecret('groupAuthSeed', groupAuthSeed);

  const { groupId, relayUrl } = requireSyncState(member.store);
  const deviceId = store.generateId();
  const pairedAt = store.getNow().toISOString();
  await enterSyncGroup(store, {
    state: { groupId, relayUrl, deviceId, lastCursor: 0, lastNonce: '', lastSyncedAt: null },
    device: { name: deviceInfo.deviceName, platform: deviceInfo.platform, pairedAt },
    isJoining: true,
  });
}

/** Runs one cycle on each device, in order. */
export async function runCycles(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.runCycle();
}

/** Resolves to two paired devices with empty outboxes. Neither runs an engine. */
export async function createTestGroup(): Promise<{
  relay: InMemoryEnvelopeStore;
  deviceA: InProcessDevice;
  deviceB: InProcessDevice;
}> {
  const relay = new InMemoryEnvelopeStore();
  const deviceA = await createInProcessDevice(relay);
  const deviceB = await createInProcessDevice(relay);
  deviceA.service.start();
  await deviceA.service.enableSync(TEST_RELAY_URL);
  deviceA.service.stop();
  await copyMembership(deviceA, deviceB);
  await runCycles(deviceA, deviceB, deviceA);
  return { relay, deviceA, deviceB };
}

/** Returns every record and tombstone by type and id, for comparing two devices. */
export function getRecordsByKey({ store }: SyncDependencies): Record<string, TypedRecord> {
  const records = [...iterateStoredRecords(store)];
  return Object.fromEntries(records.map((entry) => [`${entry.type}/${entry.record.id}`, entry]));
}
