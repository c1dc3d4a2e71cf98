import { ValidationError } from '@covey/domain';
import { restoreFrontSession } from '../front';
import { deleteRecordForever, restoreRecord, type RecordStore } from '../records';
import type { DeletedRecordType } from './deletedRecordContent';
import { runPurgeTransaction } from './purgedAttachments';

/** Restores a record, and first its deleted channel or session, without which nothing shows it. */
export function restoreDeletedRecord(
  store: RecordStore,
  type: DeletedRecordType,
  id: string,
): void {
  if (store.getRecord(type, id) !== null) return;
  if (store.getRow(type, id, ['isRestorable'])?.isRestorable !== true) {
    throw new ValidationError('That was deleted forever, so it can’t be restored.');
  }
  const record = store.requireRecordOrTombstone(type, id);
  store.runTransaction(() => {
    if ('channelId' in record) restoreDeletedRecord(store, 'Channel', record.channelId);
    if ('sessionId' in record) restoreDeletedRecord(store, 'FrontSession', record.sessionId);

    if (type === 'FrontSession') restoreFrontSession(store, id);
    else restoreRecord(store, type, id);
  });
}

/** "Delete forever". It refuses a record that another device has restored in the meantime. */
export function purgeDeletedRecord(store: RecordStore, type: DeletedRecordType, id: string): void {
  if (store.getRecord(type, id) !== null) {
    throw new ValidationError('That was just restored, so it wasn’t deleted.');
  }
  runPurgeTransaction(store, () => deleteRecordForever(store, type, id));
}
