import { getAttachmentName, type RecordType } from '@covey/domain';
import type { Database } from '../database';
import type { RecordChange } from '../records/RecordStore';

/** The id of the only `SyncState` row. The row exists while this device is in a sync group. */
export const SYNC_STATE_ID = 'current';

/** An `Attachment` entry has the file name as its `targetId`. */
export type OutboxTargetType = RecordType | 'Attachment';

function getEntryId(targetType: OutboxTargetType, targetId: string): string {
  return `${targetType}/${targetId}`;
}

export function enqueueTarget(
  database: Database,
  targetType: OutboxTargetType,
  targetId: string,
): void {
  const id = getEntryId(targetType, targetId);
  database.upsertRecord('OutboxEntry', { id, targetType, targetId });
}

export function removeOutboxEntry(
  database: Database,
  targetType: OutboxTargetType,
  targetId: string,
): void {
  database.deleteRecord('OutboxEntry', getEntryId(targetType, targetId));
}

/** Queues a changed record and the file that it newly references, if there is a sync group. */
export function enqueueChange(database: Database, { type, previous, current }: RecordChange): void {
  if (database.getRecord('SyncState', SYNC_STATE_ID, []) === null) return;
  enqueueTarget(database, type, current.id);

  const attachmentName = getAttachmentName(current);
  const previousName = previous === null ? null : getAttachmentName(previous);
  if (attachmentName !== null && attachmentName !== previousName) {
    enqueueTarget(database, 'Attachment', attachmentName);
  }
}
