import type { TypedRecord } from '@covey/domain';
import type { Envelope } from '@covey/relay-protocol';
import {
  MAX_PAYLOAD_BYTE_LENGTH,
  mergePulledRecord,
  recordDeviceChange,
  yieldToEventLoop,
} from '@covey/storage';
import type { LogEntry, LogPosition } from '../log/EncryptedLog';
import { throwIfCancelled } from '../SyncError';
import { completeAttachmentTransfer, prepareRequestedUploads } from './attachmentTransfer';
import type { SyncSession } from './SyncSession';

/** The database work of several envelopes, which commits in one transaction. */
interface EnvelopeWrites {
  operations: (() => void)[];
  newestEditTimesByDeviceId: Map<string, string>;
}

function mergeRecords(session: SyncSession, records: TypedRecord[]): void {
  for (const record of records) mergePulledRecord(session.store, record);
  session.trackAttachmentReferences(records);
}

function findNewestEditTime(records: TypedRecord[], initialTime = ''): string {
  return records.reduce(
    (newest, { record }) => (record.updatedAt > newest ? record.updatedAt : newest),
    initialTime,
  );
}

/** Does the file work of `entry`, which must precede the commit, and adds its database work. */
async function prepareEntry(
  session: SyncSession,
  { deviceId, payload }: LogEntry,
  { operations, newestEditTimesByDeviceId: editTimes }: EnvelopeWrites,
): Promise<void> {
  if (payload.kind === 'records' && payload.records.length > 0) {
    operations.push(() => mergeRecords(session, payload.records));
    editTimes.set(deviceId, findNewestEditTime(payload.records, editTimes.get(deviceId)));
  } else if (payload.kind === 'attachmentChunk') {
    const { name, offset, bytes, isLast } = payload;
    await session.attachments.writeChunk(name, offset, bytes, isLast);
    if (isLast) operations.push(() => completeAttachmentTransfer(session, name));
  } else if (payload.kind === 'attachmentRequest') {
    operations.push(await prepareRequestedUploads(session, payload.names));
  }
}

/**
 * Applies the envelopes that follow `startPosition` in one transaction with the cursor. If one is
 * unreadable, those before it still commit.
 */
export async function applyEnvelopes(
  session: SyncSession,
  startPosition: LogPosition,
  envelopes: Envelope[],
): Promise<LogPosition> {
  const writes: EnvelopeWrites = { operations: [], newestEditTimesByDeviceId: new Map() };
  let position = startPosition;
  try {
    for (const envelope of envelopes) {
      throwIfCancelled(session.options.signal);
      const entry = session.log.decryptEnvelope(position, envelope);
      await prepareEntry(session, entry, writes);
      position = { seq: entry.seq, nonce: entry.nonce };
    }
    // The UI runs between the decryption of a large batch and its merge.
    const ciphertextLength = envelopes.reduce((sum, { ciphertext }) => sum + ciphertext.length, 0);
    if (ciphertextLength >= MAX_PAYLOAD_BYTE_LENGTH) await yieldToEventLoop();
  } finally {
    await session.commitPosition(position, () => {
      for (const operation of writes.operations) operation();
      for (const [deviceId, editTime] of writes.newestEditTimesByDeviceId) {
        recordDeviceChange(session.store, deviceId, Date.parse(editTime));
      }
    });
  }
  return position;
}
