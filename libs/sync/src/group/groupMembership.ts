import { generateBoxKeyPair, type KeyPair } from '@covey/crypto';
import { deriveId } from '@covey/domain';
import { enterSyncGroup, getSyncState, leaveSyncGroup } from '@covey/storage';
import { EncryptedLog, LOG_START, type LogAccess, type LogPosition } from '../log/EncryptedLog';
import { encodeInitialPayload } from '../log/syncPayloads';
import type { PairingCode } from '../pairing/pairingCode';
import { requestGroupAuthSeed } from '../pairing/requestGroupAuthSeed';
import { checkRelayHealth } from '../relay/checkRelayHealth';
import { deriveGroupId } from '../relay/RelayClient';
import type { SyncDependencies } from '../SyncDependencies';
import { throwIfCancelled } from '../SyncError';
import { deleteSyncKeys, generateGroupKeys, saveSyncKeys } from './groupKeys';

interface Membership extends LogAccess {
  deviceKeyPair: KeyPair;
  position: LogPosition;
  isJoining: boolean;
}

/** A device that joins the same group again keeps its entry in the device list. */
function deriveDeviceId({ store, sodium }: SyncDependencies, groupAuthSeed: Uint8Array): string {
  return deriveId('Device', store.nodeId, deriveGroupId(sodium, groupAuthSeed));
}

async function saveMembership(
  { store, secureStorage, sodium, deviceInfo }: SyncDependencies,
  { relayUrl, keys, deviceId, deviceKeyPair, position, isJoining }: Membership,
  signal: AbortSignal,
): Promise<void> {
  throwIfCancelled(signal);
  const currentState = await store.runWhenIdle(() => getSyncState(store));
  if (currentState !== null) {
    throw new Error(`Cannot overwrite the keys of the current groupId ${currentState.groupId}`);
  }
  // Keys without a sync state are harmless, so the keys are stored first.
  await saveSyncKeys(secureStorage, keys, deviceKeyPair);
  await enterSyncGroup(store, {
    state: {
      groupId: deriveGroupId(sodium, keys.groupAuthSeed),
      deviceId,
      relayUrl,
      lastCursor: position.seq,
      lastNonce: position.nonce,
      lastSyncedAt: null,
    },
    device: {
      name: deviceInfo.deviceName,
      platform: deviceInfo.platform,
      pairedAt: store.getNow().toISOString(),
    },
    isJoining,
  });
}

/** Creates a group. Nothing is stored on the device until the relay holds its first envelope. */
export async function createGroup(
  dependencies: SyncDependencies,
  relayUrl: string,
  signal: AbortSignal,
): Promise<void> {
  const { sodium, relayTransport } = dependencies;
  await checkRelayHealth(relayTransport, relayUrl, signal);

  const keys = generateGroupKeys(sodium);
  const access = { relayUrl, keys, deviceId: deriveDeviceId(dependencies, keys.groupAuthSeed) };
  const log = new EncryptedLog(dependencies, access, signal);
  const position = await log.appendPayload(LOG_START, encodeInitialPayload());

  const deviceKeyPair = generateBoxKeyPair(sodium);
  const membership = { ...access, deviceKeyPair, position, isJoining: false };
  await saveMembership(dependencies, membership, signal);
}

/** Joins the group of `code`. Nothing is stored on the device until the request is granted. */
export async function joinGroup(
  dependencies: SyncDependencies,
  code: PairingCode,
  signal: AbortSignal,
): Promise<void> {
  const deviceKeyPair = generateBoxKeyPair(dependencies.sodium);
  const groupAuthSeed = await requestGroupAuthSeed(dependencies, code, deviceKeyPair, signal);
  const membership = {
    relayUrl: code.relayUrl,
    keys: { groupKey: code.groupKey, groupAuthSeed },
    deviceId: deriveDeviceId(dependencies, groupAuthSeed),
    deviceKeyPair,
    position: LOG_START,
    isJoining: true,
  };
  await saveMembership(dependencies, membership, signal);
}

export async function leaveGroup({ store, secureStorage }: SyncDependencies): Promise<void> {
  await leaveSyncGroup(store);
  await deleteSyncKeys(secureStorage);
}
