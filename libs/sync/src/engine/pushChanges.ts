import { RECORD_TYPES, type TypedRecord } from '@covey/domain';
import {
  countPendingChanges,
  encodeRecordBatches,
  listPendingRecordKeys,
  MAX_PAYLOAD_BYTE_LENGTH,
  removeOutboxEntry,
  type PendingRecordKey,
  type RecordStore,
} from '@covey/storage';
import isEqual from 'fast-deep-equal';
import { pushAttachmentChunk } from './attachmentTransfer';
import type { SyncSession } from './SyncSession';

const OUTBOX_PAGE_LENGTH = 5000;

interface PushState {
  session: SyncSession;
  initialPendingCount: number;
  oversizedRecords: TypedRecord[];
}

function* readRecords(store: RecordStore, keys: PendingRecordKey[]): Generator<TypedRecord, void> {
  for (const { targetType: type, targetId } of keys) {
    yield { type, record: store.requireRecordOrTombstone(type, targetId) } as TypedRecord;
  }
}

/** Returns a number that increases whenever a record changes. */
function getRecordsVersion({ database }: RecordStore): number {
  return RECORD_TYPES.reduce((sum, type) => sum + database.getTableVersion(type), 0);
}

/** Keeps the entry of a record that changed after it was read at `readVersion`. */
function removeSentEntries(store: RecordStore, sent: TypedRecord[], readVersion: number): void {
  const isStoreUnchanged = getRecordsVersion(store) === readVersion;
  for (const { type, record } of sent) {
    if (isStoreUnchanged || isEqual(store.getRecordOrTombstone(type, record.id), record)) {
      removeOutboxEntry(store.database, type, record.id);
    }
  }
}

async function reportProgress(push: PushState): Promise<void> {
  const { session, initialPendingCount, oversizedRecords } = push;
  const pendingCount = await session.accessStore(() => countPendingChanges(session.store));
  if (pendingCount <= oversizedRecords.length) return;
  const completedFraction = Math.max(0, 1 - pendingCount / initialPendingCount);
  session.options.onProgress?.({ direction: 'upload', completedFraction });
}

function listSendableKeys({ session, oversizedRecords }: PushState): PendingRecordKey[] {
  const oversizedIds = new Set(oversizedRecords.map(({ record }) => record.id));
  return listPendingRecordKeys(session.store, OUTBOX_PAGE_LENGTH + oversizedIds.size).filter(
    ({ targetId }) => !oversizedIds.has(targetId),
  );
}

/** Sends one page of queued records. Resolves to false if none is queued. */
async function pushRecordPage(push: PushState): Promise<boolean> {
  const { session } = push;
  const { store } = session;
  const keys = await session.accessStore(() => listSendableKeys(push));
  const readVersion = getRecordsVersion(store);
  const batches = encodeRecordBatches(readRecords(store, keys));
  for (;;) {
    const { done, value: batch } = await session.accessStore(() => batches.next());
    if (done) return keys.length > 0;
    if (batch.payload.length > MAX_PAYLOAD_BYTE_LENGTH) {
      push.oversizedRecords.push(...batch.records);
      continue;
    }
    session.trackAttachmentReferences(batch.records);
    await session.sendPayload(batch.payload, () => {
      removeSentEntries(store, batch.records, readVersion);
    });
    await reportProgress(push);
  }
}

/** Empties the outbox, and resolves to the records that stay in it because they are too large. */
export async function pushChanges(session: SyncSession): Promise<TypedRecord[]> {
  const initialPendingCount = await session.accessStore(() => countPendingChanges(session.store));
  const push: PushState = { session, initialPendingCount, oversizedRecords: [] };
  // Records are checked before every chunk, so that a large file never delays an edit.
  while ((await pushRecordPage(push)) || (await pushAttachmentChunk(session))) {
    await reportProgress(push);
  }
  return push.oversizedRecords;
}
