import { randomBytes, randomUUID } from 'node:crypto';
import { InMemoryFileSystem } from '@covey/dev/fakes/InMemoryFileSystem';
import { buildTestRecord, insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import fc from 'fast-check';
import { AttachmentStore } from '../attachments';
import {
  ATTACHMENT_CHUNK_BYTE_LENGTH,
  attachmentChunkPayloadSchema,
  forEachAttachmentChunk,
} from './attachmentPayloads';
import {
  decodePayload,
  encodePayload,
  InvalidPayloadError,
  MAX_PAYLOAD_BYTE_LENGTH,
  PayloadVersionError,
} from './payloadEncoding';
import { encodeRecordBatches, recordsPayloadSchema } from './recordPayloads';
import { countStoredRecords, iterateStoredRecords } from './storedRecords';

const buildNote = (body) => ({ type: 'Note', record: buildTestRecord('Note', { body }) });

describe('encodeRecordBatches', () => {
  it('keeps every record, in padded payloads within the limit', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(50_000), { maxLength: 6 }), (emojiCounts) => {
        const records = emojiCounts.map((count) => buildNote('🌙'.repeat(count)));

        const payloads = [...encodeRecordBatches(records)].map(({ payload }) => payload);

        expect(
          payloads.flatMap((payload) => decodePayload(payload, recordsPayloadSchema).records),
        ).toEqual(records);
        for (const { length } of payloads) {
          expect(length % 256).toBe(0);
          expect(length).toBeLessThanOrEqual(MAX_PAYLOAD_BYTE_LENGTH);
        }
      }),
      { numRuns: 20 },
    );
  });

  it('gives a record over the limit a payload to itself', () => {
    const records = ['a', 'b'.repeat(MAX_PAYLOAD_BYTE_LENGTH), 'c'].map(buildNote);

    const batches = [...encodeRecordBatches(records)];

    expect(batches.map((batch) => batch.records.length)).toEqual([1, 1, 1]);
  });
});

describe('decodePayload', () => {
  it('refuses a newer version before it checks the shape', () => {
    const payload = encodePayload({ version: 2, kind: 'unknownKind' });

    expect(() => decodePayload(payload, recordsPayloadSchema)).toThrow(PayloadVersionError);
  });

  it('refuses arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array(), (bytes) => {
        expect(() => decodePayload(bytes, recordsPayloadSchema)).toThrow(InvalidPayloadError);
      }),
    );
  });

  it.each([
    { kind: 'records', records: [{ type: 'SyncState', record: {} }] },
    { kind: 'records', records: [{ type: 'Member', record: buildTestRecord('Note') }] },
    { kind: 'attachmentChunk', name: '../covey.realm', offset: 0, bytes: '', isLast: true },
  ])('refuses the malformed payload %#', (payload) => {
    const schema = recordsPayloadSchema.or(attachmentChunkPayloadSchema);

    expect(() => decodePayload(encodePayload(payload), schema)).toThrow(InvalidPayloadError);
  });
});

describe('forEachAttachmentChunk', () => {
  it.each([
    [0, 1],
    [ATTACHMENT_CHUNK_BYTE_LENGTH, 1],
    [ATTACHMENT_CHUNK_BYTE_LENGTH + 1, 2],
  ])('splits a file of %i bytes into %i payloads', async (byteLength, expectedCount) => {
    const attachments = new AttachmentStore(new InMemoryFileSystem(), randomUUID);
    const name = `${randomUUID()}.jpg`;
    const content = randomBytes(byteLength);
    await attachments.files.writeBytes(attachments.getPath(name), 0, content);
    const payloads = [];

    await forEachAttachmentChunk(attachments, name, async (payload) => payloads.push(payload));

    const chunks = payloads.map((payload) => decodePayload(payload, attachmentChunkPayloadSchema));
    expect(payloads[0].length).toBeLessThanOrEqual(MAX_PAYLOAD_BYTE_LENGTH);
    expect(chunks.findIndex(({ isLast }) => isLast)).toBe(expectedCount - 1);
    expect(Buffer.concat(chunks.map(({ bytes }) => bytes)).equals(content)).toBe(true);
  });
});

describe('iterateStoredRecords', () => {
  it('includes tombstones', () => {
    const store = createTestStore();
    const record = insertTestRecord(store, 'Note', { deleted: true });

    expect([...iterateStoredRecords(store, ['Note'])]).toEqual([{ type: 'Note', record }]);
    expect(countStoredRecords(store, ['Note'])).toBe(1);
  });
});
