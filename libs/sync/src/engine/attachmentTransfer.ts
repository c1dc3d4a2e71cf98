import {
  enqueueTarget,
  findPendingAttachmentName,
  getUploadOffsets,
  listAttachmentNames,
  listRequestedAttachmentNames,
  readAttachmentChunk,
  removeOutboxEntry,
  setRequestedAttachmentNames,
  setUploadOffsets,
  type AttachmentStore,
  type RecordStore,
} from '@covey/storage';
import { encodeAttachmentRequest } from '../log/syncPayloads';
import type { SyncSession } from './SyncSession';

/** Keeps a request well under the payload limit. */
const MAX_NAMES_PER_REQUEST = 4000;

async function listStoredFileNames({ files }: AttachmentStore): Promise<Set<string>> {
  const entries = await files.listFiles(files.attachmentDirectory);
  return new Set(entries.map(({ name }) => name));
}

function removeUpload(store: RecordStore, name: string): void {
  const { [name]: removedOffset, ...otherOffsets } = getUploadOffsets(store);
  store.runTransaction(() => {
    removeOutboxEntry(store.database, 'Attachment', name);
    setUploadOffsets(store, otherOffsets);
  });
}

/** Call inside a transaction, once the log holds the last chunk of the file. */
export function completeAttachmentTransfer(session: SyncSession, name: string): void {
  const { store } = session;
  removeUpload(store, name);

  // The request is answered. A file that a gap in its chunks left incomplete is requested again.
  const otherNames = listRequestedAttachmentNames(store).filter((other) => other !== name);
  setRequestedAttachmentNames(store, otherNames);
  session.isAttachmentCheckDue = true;
}

/** Queues those of the requested files that this device holds, and records the others as requested. */
function answerRequest(store: RecordStore, names: string[], storedNames: Set<string>): void {
  const requestedNames = new Set([...listRequestedAttachmentNames(store), ...names]);
  store.runTransaction(() => {
    for (const name of names.filter((name) => storedNames.has(name))) {
      enqueueTarget(store.database, 'Attachment', name);
      requestedNames.delete(name);
    }
    setRequestedAttachmentNames(store, [...requestedNames]);
  });
}

/** Resolves to the write that answers a pulled `attachmentRequest`. */
export async function prepareRequestedUploads(
  { store, attachments }: SyncSession,
  names: string[],
): Promise<() => void> {
  const byteLengths = await Promise.all(names.map((name) => attachments.getByteLength(name)));
  const storedNames = new Set(names.filter((_, index) => byteLengths[index] !== null));
  return () => answerRequest(store, names, storedNames);
}

/** Queues each file with an unanswered request that a backup has restored since that request. */
export async function enqueueRestoredAttachments(session: SyncSession): Promise<void> {
  const { store, attachments } = session;
  const names = await session.accessStore(() => listRequestedAttachmentNames(store));
  if (names.length === 0) return;

  const storedNames = await listStoredFileNames(attachments);
  if (!names.some((name) => storedNames.has(name))) return;
  await session.accessStore(() => answerRequest(store, names, storedNames));
}

/** Sends one chunk of a queued file. Resolves to false if no file is queued. */
export async function pushAttachmentChunk(session: SyncSession): Promise<boolean> {
  const { store, attachments } = session;
  const name = await session.accessStore(() => findPendingAttachmentName(store));
  if (name === null) return false;

  const offsets = await session.accessStore(() => getUploadOffsets(store));
  const chunk = await readAttachmentChunk(attachments, name, offsets[name] ?? 0);
  if (chunk === null) {
    await session.accessStore(() => removeUpload(store, name));
    return true;
  }
  await session.sendPayload(chunk.payload, () => {
    if (chunk.nextOffset === null) completeAttachmentTransfer(session, name);
    else setUploadOffsets(store, { ...offsets, [name]: chunk.nextOffset });
  });
  return true;
}

/** Requests each file that a live record lacks, unless the log has an unanswered request for it. */
export async function requestMissingAttachments(session: SyncSession): Promise<void> {
  if (!session.isAttachmentCheckDue) return;
  const { store, attachments } = session;
  const storedNames = await listStoredFileNames(attachments);
  const missingNames = await session.accessStore(() => {
    const requestedNames = new Set(listRequestedAttachmentNames(store));
    return listAttachmentNames(store, { includesDeleted: false }).filter(
      (name) => !storedNames.has(name) && !requestedNames.has(name),
    );
  });

  while (missingNames.length > 0) {
    const names = missingNames.splice(0, MAX_NAMES_PER_REQUEST);
    await session.sendPayload(encodeAttachmentRequest(names), () => {
      setRequestedAttachmentNames(store, [...listRequestedAttachmentNames(store), ...names]);
    });
  }
  session.isAttachmentCheckDue = false;
}
