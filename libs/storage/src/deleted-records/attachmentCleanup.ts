import { millisecondsInDay } from 'date-fns/constants';
import { listAttachmentNames, type AttachmentStore, type FileEntry } from '../attachments';
import {
  dequeuePurgedAttachments,
  getDraftAttachmentName,
  INCLUDE_DELETED,
  listPurgedAttachmentNames,
  type RecordReader,
  type RecordStore,
} from '../records';

/** Returns the names of the files that live records, restorable records and drafts reference. */
function getReferencedAttachmentNames(reader: RecordReader): Set<string> {
  const draftNames = reader
    .findRows('Channel', { where: INCLUDE_DELETED, select: ['id'] })
    .flatMap(({ id }) => getDraftAttachmentName(reader, id) ?? []);
  return new Set([...listAttachmentNames(reader, { includesDeleted: true }), ...draftNames]);
}

/** An attachment name is `id.extension`. An incomplete transfer has a further suffix. */
function getAttachmentNameOfFile({ name }: FileEntry): string {
  return name.split('.', 2).join('.');
}

async function deleteUnreferencedFiles(
  store: RecordStore,
  { files }: AttachmentStore,
  isCandidate: (file: FileEntry) => boolean,
): Promise<void> {
  const candidates = (await files.listFiles(files.attachmentDirectory)).filter(isCandidate);
  if (candidates.length === 0) return;

  const referencedNames = await store.runWhenIdle(() => getReferencedAttachmentNames(store));
  for (const file of candidates) {
    if (referencedNames.has(getAttachmentNameOfFile(file))) continue;
    await files.deletePath(`${files.attachmentDirectory}/${file.name}`);
  }
}

/** Deletes the files of purged records, except those that a record references again. */
export async function deletePurgedAttachments(
  store: RecordStore,
  attachments: AttachmentStore,
): Promise<void> {
  const purgedNames = new Set(await store.runWhenIdle(() => listPurgedAttachmentNames(store)));
  if (purgedNames.size === 0) return;

  await deleteUnreferencedFiles(store, attachments, (file) =>
    purgedNames.has(getAttachmentNameOfFile(file)),
  );
  await store.runWhenIdle(() => dequeuePurgedAttachments(store, purgedNames));
}

/**
 * Deletes other unreferenced files, such as a replaced avatar. Call it only at launch, when no form
 * or import holds a file. A file of the last day stays, because sync may still bring its record.
 */
export function deleteUnusedAttachments(
  store: RecordStore,
  attachments: AttachmentStore,
): Promise<void> {
  const cutoffTime = store.getNow().getTime() - millisecondsInDay;
  return deleteUnreferencedFiles(store, attachments, ({ modifiedAt }) => modifiedAt < cutoffTime);
}
