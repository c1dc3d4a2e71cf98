import { applyPurge, getAttachmentName, messageDraftSchema, type RecordType } from '@covey/domain';
import { eraseCustomFieldValues } from './customFieldValues';
import { getDraftId, getLocalValue } from './localValues';
import type { RecordReader } from './RecordReader';
import type { RecordStore } from './RecordStore';

/** Each file of a purged record has a `LocalValue` row with this id prefix until it is deleted. */
const PURGED_ATTACHMENT_PREFIX = 'purgedAttachment/';

export function listPurgedAttachmentNames(reader: RecordReader): string[] {
  const where = { id: { containsAll: [PURGED_ATTACHMENT_PREFIX] } };
  return reader
    .findRows('LocalValue', { where, select: ['id'] })
    .map(({ id }) => id.slice(PURGED_ATTACHMENT_PREFIX.length));
}

function enqueuePurgedAttachment({ database }: RecordStore, name: string | null): void {
  if (name === null) return;
  database.upsertRecord('LocalValue', { id: PURGED_ATTACHMENT_PREFIX + name, value: 'true' });
}

export function dequeuePurgedAttachments(store: RecordStore, names: Iterable<string>): void {
  store.runTransaction(() => {
    for (const name of names) {
      store.database.deleteRecord('LocalValue', PURGED_ATTACHMENT_PREFIX + name);
    }
  });
}

export function getDraftAttachmentName(reader: RecordReader, channelId: string): string | null {
  const id = getDraftId('Channel', channelId);
  const draft = getLocalValue(reader, { table: 'Draft', id, schema: messageDraftSchema });
  return draft?.attachment && draft.attachment.kind !== 'gif' ? draft.attachment.path : null;
}

/**
 * Erases the content and the draft of a deleted record on this device. Their files are queued in
 * the same transaction, so they are deleted even if the app quits first.
 */
export function purgeRecord(store: RecordStore, type: RecordType, id: string): void {
  const record = store.requireRecordOrTombstone(type, id);
  if (!record.deleted) return;
  store.runTransaction(() => {
    enqueuePurgedAttachment(store, getAttachmentName(record));
    if (type === 'Channel') enqueuePurgedAttachment(store, getDraftAttachmentName(store, id));
    if (type === 'CustomFieldDef') eraseCustomFieldValues(store, id);
    store.database.deleteRecord('Draft', getDraftId(type, id));
    store.saveLocally(type, applyPurge(type, record));
  });
}
