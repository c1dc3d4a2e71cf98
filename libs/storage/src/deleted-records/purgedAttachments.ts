import { z } from 'zod';
import { listAttachmentNames } from '../attachments';
import { getMessageDraft } from '../chat';
import {
  getLocalValue,
  INCLUDE_DELETED,
  setLocalValue,
  type LocalValueKey,
  type PendingWrite,
  type RecordReader,
  type RecordStore,
} from '../records';

const PURGED_NAMES_KEY: LocalValueKey<string[]> = {
  table: 'LocalValue',
  id: 'purgedAttachmentNames',
  schema: z.array(z.string()),
};

/** Returns the names of the files that live records, restorable records and drafts reference. */
export function getReferencedAttachmentNames(reader: RecordReader): Set<string> {
  const names = new Set(listAttachmentNames(reader, { includesDeleted: true }));
  for (const { id } of reader.findRows('Channel', { where: INCLUDE_DELETED, select: ['id'] })) {
    const attachment = getMessageDraft(reader, id)?.attachment;
    if (attachment && attachment.kind !== 'gif') names.add(attachment.path);
  }
  return names;
}

/** Returns the files of purged records that are not deleted yet. */
export function listPurgedAttachmentNames(reader: RecordReader): string[] {
  return getLocalValue(reader, PURGED_NAMES_KEY) ?? [];
}

export function setPurgedAttachmentNames(store: RecordStore, names: string[]): void {
  setLocalValue(store, PURGED_NAMES_KEY, names.length === 0 ? null : names);
}

/**
 * Appends a write that queues the files which `purgeWrites` leave without a reference. It shares
 * their transaction, so the files are deleted even if the app quits first.
 */
export function appendAttachmentQueueWrite(
  store: RecordStore,
  purgeWrites: PendingWrite[],
): PendingWrite[] {
  const previousNames = getReferencedAttachmentNames(store);
  const queuePurgedNames = (): void => {
    const remainingNames = getReferencedAttachmentNames(store);
    const purgedNames = [...previousNames].filter((name) => !remainingNames.has(name));
    setPurgedAttachmentNames(store, [...listPurgedAttachmentNames(store), ...purgedNames]);
  };
  return [...purgeWrites, queuePurgedNames];
}
