import { pullChanges } from '../engine/pullChanges';
import { SyncSession } from '../engine/SyncSession';
import type { SyncDependencies } from '../SyncDependencies';
import { getSyncErrorCode } from '../SyncError';
import { createGroup, leaveGroup } from './groupMembership';

/** Deletes the group and creates one with new keys, which no other device holds. */
export async function replaceGroup(
  dependencies: SyncDependencies,
  signal: AbortSignal,
): Promise<void> {
  const { store, deviceInfo } = dependencies;
  const session = await SyncSession.open(dependencies, { signal });
  const { relayUrl, deviceId } = session.log.access;
  try {
    // The last edits of a lost device exist only on the relay.
    await pullChanges(session);
  } catch (error) {
    if (getSyncErrorCode(error) !== 'relayDataLost') throw error;
  }
  const device = await session.accessStore(() => store.getRecord('Device', deviceId));
  const deviceName = device?.name ?? deviceInfo.deviceName;

  await session.log.client.deleteGroup();
  await leaveGroup(dependencies);
  const renamedDevice = { deviceName, platform: deviceInfo.platform };
  await createGroup({ ...dependencies, deviceInfo: renamedDevice }, relayUrl, signal);
}
