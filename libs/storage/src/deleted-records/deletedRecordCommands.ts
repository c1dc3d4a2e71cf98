import { ValidationError } from '@covey/domain';
import { restoreFrontSession } from '../front';
import {
  listDeleteForeverWrites,
  listRestoreWrites,
  runWritesInBatches,
  type PendingWrite,
  type RecordStore,
  type WriteProgressListener,
} from '../records';
import type { DeletedRecordType } from './deletedRecordContent';

function listRestoreWritesWithParent(
  store: RecordStore,
  type: DeletedRecordType,
  id: string,
): PendingWrite[] {
  if (store.getRecord(type, id) !== null) return [];
  if (store.getRow(type, id, ['isRestorable'])?.isRestorable !== true) {
    throw new ValidationError('That was deleted forever, so it can’t be restored.');
  }
  if (type === 'FrontSession') return [() => restoreFrontSession(store, id)];

  const record = store.requireRecordOrTombstone(type, id);
  const writes = listRestoreWrites(store, type, id);
  if ('channelId' in record) {
    return [...listRestoreWritesWithParent(store, 'Channel', record.channelId), ...writes];
  }
  if ('sessionId' in record) {
    return [...listRestoreWritesWithParent(store, 'FrontSession', record.sessionId), ...writes];
  }
  return writes;
}

/** Restores a record, and first its deleted channel or session, without which nothing shows it. */
export function restoreDeletedRecord(
  store: RecordStore,
  type: DeletedRecordType,
  id: string,
  onProgress?: WriteProgressListener,
): Promise<void> {
  return runWritesInBatches(store, () => listRestoreWritesWithParent(store, type, id), onProgress);
}

/** "Delete forever". It refuses a record that another device has restored in the meantime. */
export function purgeDeletedRecord(
  store: RecordStore,
  type: DeletedRecordType,
  id: string,
  onProgress?: WriteProgressListener,
): Promise<void> {
  const listWrites = (): PendingWrite[] => {
    if (store.getRecord(type, id) !== null) {
      throw new ValidationError('That was just restored, so it wasn’t deleted.');
    }
    return listDeleteForeverWrites(store, type, id);
  };
  return runWritesInBatches(store, listWrites, onProgress);
}
