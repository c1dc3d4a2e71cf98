import { getSyncState, type RecordStore, type SyncState } from '@covey/storage';
import { EncryptedLog } from '../log/EncryptedLog';
import type { SyncDependencies } from '../SyncDependencies';
import { SyncError, throwIfCancelled } from '../SyncError';
import { loadGroupKeys } from './groupKeys';

/** Checks `signal` first, because the database may be closed once it is aborted. */
export function requireSyncState(store: RecordStore, signal?: AbortSignal): SyncState {
  throwIfCancelled(signal);
  const state = getSyncState(store);
  if (state === null) throw new SyncError('cancelled', 'The device is in no sync group');
  return state;
}

/** Loads the keys of the group that this device is in. It sends no request. */
export async function openGroupLog(
  dependencies: SyncDependencies,
  signal?: AbortSignal,
): Promise<EncryptedLog> {
  const { store, secureStorage } = dependencies;
  const state = await store.runWhenIdle(() => requireSyncState(store, signal));
  const keys = await loadGroupKeys(secureStorage, signal);
  const { relayUrl, deviceId, groupId } = state;
  const log = new EncryptedLog(dependencies, { relayUrl, keys, deviceId }, signal);
  if (log.client.groupId !== groupId) {
    throw new SyncError('keysMissing', `groupAuthSeed does not belong to groupId ${groupId}`);
  }
  return log;
}
