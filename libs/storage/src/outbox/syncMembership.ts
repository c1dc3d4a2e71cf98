import { DEFAULT_RECORDS, RECORD_TYPES, type FieldsOf } from '@covey/domain';
import { listAttachmentNames } from '../attachments';
import { countStoredRecords, listStoredRecordIds, resetSystemToDefaults } from '../payloads';
import type { BatchRunner, RecordReader, RecordStore } from '../records';
import { setRequestedAttachmentNames, setUploadOffsets } from './attachmentTransferState';
import { enqueueTarget, SYNC_STATE_ID } from './outboxEntries';
import { clearPairedDevices } from './pairedDevices';
import { saveSyncState, type SyncState } from './syncState';

const ENTRIES_PER_BATCH = 2000;

export interface SyncMembership {
  state: SyncState;
  device: FieldsOf<'Device'>;
  /** A joining device gives up its own system name and settings for the group's. */
  isJoining: boolean;
}

async function writeInBatches(
  runBatch: BatchRunner,
  ids: string[],
  writeEntry: (id: string) => void,
): Promise<void> {
  for (let index = 0; index < ids.length; index += ENTRIES_PER_BATCH) {
    await runBatch(() => ids.slice(index, index + ENTRIES_PER_BATCH).forEach(writeEntry));
  }
}

/** Returns whether joining a group would send it any record beyond the defaults. */
export function hasContentToMerge(reader: RecordReader): boolean {
  return countStoredRecords(reader) > DEFAULT_RECORDS.length;
}

/** Commits the sync state, this device's record and an outbox of all local content together. */
export function enterSyncGroup(
  store: RecordStore,
  { state, device, isJoining }: SyncMembership,
): Promise<void> {
  const { database } = store;
  return store.runBulkTransaction(async (runBatch) => {
    await runBatch(() => {
      if (isJoining) resetSystemToDefaults(store);
      saveSyncState(store, state);
      store.createRecord('Device', device, state.deviceId);
    });
    for (const type of RECORD_TYPES) {
      const ids = listStoredRecordIds(store, type);
      await writeInBatches(runBatch, ids, (id) => enqueueTarget(database, type, id));
    }
    const names = listAttachmentNames(store, { includesDeleted: true });
    await writeInBatches(runBatch, names, (name) => enqueueTarget(database, 'Attachment', name));
  });
}

/** Clears the sync state, the outbox and the device list together. Content stays. */
export function leaveSyncGroup(store: RecordStore): Promise<void> {
  const { database } = store;
  return store.runBulkTransaction(async (runBatch) => {
    const entryIds = store.findRows('OutboxEntry', { select: ['id'] }).map(({ id }) => id);
    await writeInBatches(runBatch, entryIds, (id) => database.deleteRecord('OutboxEntry', id));
    await runBatch(() => {
      database.deleteRecord('SyncState', SYNC_STATE_ID);
      clearPairedDevices(store);
      setRequestedAttachmentNames(store, []);
      setUploadOffsets(store, {});
    });
  });
}
