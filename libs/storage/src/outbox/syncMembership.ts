import { DEFAULT_RECORDS, RECORD_TYPES, type FieldsOf } from '@covey/domain';
import { listAttachmentNames } from '../attachments';
import { countStoredRecords, listStoredRecordIds, resetSystemToDefaults } from '../payloads';
import {
  runWritesInBatches,
  type PendingWrite,
  type RecordReader,
  type RecordStore,
} from '../records';
import { setRequestedAttachmentNames, setUploadOffsets } from './attachmentTransferState';
import { enqueueTarget, SYNC_STATE_ID } from './outboxEntries';
import { clearPairedDevices } from './pairedDevices';
import { saveSyncState, type SyncState } from './syncState';

export interface SyncMembership {
  state: SyncState;
  device: FieldsOf<'Device'>;
  /** A joining device gives up its own system name and settings for the group's. */
  isJoining: boolean;
}

function listEnqueueWrites(store: RecordStore): PendingWrite[] {
  const { database } = store;
  return [
    ...RECORD_TYPES.flatMap((type) =>
      listStoredRecordIds(store, type).map((id) => () => enqueueTarget(database, type, id)),
    ),
    ...listAttachmentNames(store, { includesDeleted: true }).map(
      (name) => () => enqueueTarget(database, 'Attachment', name),
    ),
  ];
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
  const saveMembership = (): void => {
    if (isJoining) resetSystemToDefaults(store);
    saveSyncState(store, state);
    store.createRecord('Device', device, state.deviceId);
  };
  return runWritesInBatches(store, () => [saveMembership, ...listEnqueueWrites(store)]);
}

/** Clears the sync state, the outbox and the device list together. Content stays. */
export function leaveSyncGroup(store: RecordStore): Promise<void> {
  const { database } = store;
  const clearMembership = (): void => {
    database.deleteRecord('SyncState', SYNC_STATE_ID);
    clearPairedDevices(store);
    setRequestedAttachmentNames(store, []);
    setUploadOffsets(store, {});
  };
  return runWritesInBatches(store, () => [
    clearMembership,
    ...store
      .findRows('OutboxEntry', { select: ['id'] })
      .map((entry) => () => database.deleteRecord('OutboxEntry', entry.id)),
  ]);
}
