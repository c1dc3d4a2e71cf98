import type { TypedRecord } from '@covey/domain';
import {
  eraseValuesOfPurgedFields,
  purgeExpiredRecordsInBatches,
  reconcileOpenSessions,
  saveSyncState,
} from '@covey/storage';
import { getSyncErrorCode, SyncError } from '../SyncError';
import { enqueueRestoredAttachments, requestMissingAttachments } from './attachmentTransfer';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncSession } from './SyncSession';

async function pushFromHead(session: SyncSession): Promise<TypedRecord[]> {
  const { store } = session;
  await session.accessStore(() => reconcileOpenSessions(store));
  // A merge keeps the content of a record that another device purged, and a push would return it.
  await purgeExpiredRecordsInBatches(store);
  await session.accessStore(() => eraseValuesOfPurgedFields(store));
  await enqueueRestoredAttachments(session);
  const oversizedRecords = await pushChanges(session);
  await requestMissingAttachments(session);
  await session.accessStore((state) => {
    saveSyncState(store, { ...state, lastSyncedAt: store.getNow().getTime() });
  });
  return oversizedRecords;
}

/** Pulls to the head, then pushes. Resolves to the records that are too large to send. */
export async function runSyncCycle(session: SyncSession): Promise<TypedRecord[]> {
  await pullChanges(session);
  for (;;) {
    try {
      return await pushFromHead(session);
    } catch (error) {
      if (getSyncErrorCode(error) !== 'appendConflict') throw error;
    }
    if ((await pullChanges(session)) === 0) {
      throw new SyncError('invalidResponse', 'The relay answered 409 but has no newer envelope');
    }
  }
}
