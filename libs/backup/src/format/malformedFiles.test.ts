import { DEFAULT_ARGON2_PARAMETERS } from '@covey/crypto';
import { encodePayload } from '@covey/storage';
import {
  createBackupBytes,
  createUnpairedDevice,
  previewBackupBytes,
  readWholeFile,
  restoreBackupBytes,
  TEST_PASSPHRASE,
} from '@covey/test/backup/testBackups';
import { getRecordsByKey } from '@covey/test/sync/createTestGroup';
import type { TestDevice } from '@covey/test/sync/TestDevice';
import fc from 'fast-check';
import { BackupError } from '../BackupError';
import { BackupWriter } from './BackupWriter';
import { HEADER_BYTE_LENGTH } from './header';

let source: TestDevice;
let target: TestDevice;
let validBytes: Buffer;
/** The header, then the start, records, attachment and end chunks. */
let validParts: Buffer[];

beforeAll(async () => {
  // The cheapest parameters, because every generated file derives a key.
  jest.replaceProperty(DEFAULT_ARGON2_PARAMETERS, 'iterationCount', 1);
  jest.replaceProperty(DEFAULT_ARGON2_PARAMETERS, 'memoryByteLength', 8192);

  source = await createUnpairedDevice();
  source.createRecord('Member', { avatarPath: await source.addAttachment(Uint8Array.of(1)) });
  validBytes = Buffer.from(await createBackupBytes(source));
  const { frames } = (await previewBackupBytes(source, validBytes)).source.file;
  const endOffsets = [
    HEADER_BYTE_LENGTH,
    ...frames.map((frame) => frame.ciphertextOffset + frame.ciphertextLength),
  ];
  validParts = endOffsets.map((endOffset, index) =>
    validBytes.subarray(endOffsets[index - 1], endOffset),
  );
});

beforeEach(async () => {
  target = await createUnpairedDevice();
  target.createRecord('Note');
});

/** Also asserts that the restore fails with a `BackupError` and changes no record or file. */
async function getRefusalCode(bytes: Uint8Array) {
  const { files } = target.attachments;
  const recordsBefore = getRecordsByKey(target);

  const error = await restoreBackupBytes(target, bytes, 'replace').catch((reason) => reason);

  expect(error).toBeInstanceOf(BackupError);
  expect(getRecordsByKey(target)).toEqual(recordsBefore);
  expect(await files.listFiles(files.attachmentDirectory)).toEqual([]);
  return error.code;
}

function overwriteInteger(offset: number, value: number) {
  const bytes = Buffer.from(validBytes);
  bytes.writeUInt32BE(value, offset);
  return bytes;
}

async function encryptPayload(payload: Uint8Array) {
  const { files } = source.attachments;
  const path = source.attachments.createTemporaryPath('coveybackup');
  const writer = await BackupWriter.create(source.sodium, files, path, TEST_PASSPHRASE);
  await writer.appendPayload(payload);
  await writer.finishFile();
  return readWholeFile(files, path);
}

it('refuses arbitrary bytes as another type of file', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ minLength: 8, maxLength: 200 }), async (bytes) => {
      expect(await getRefusalCode(bytes)).toBe('notBackup');
    }),
  ));

it('refuses any prefix of a backup as truncated', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(validBytes.length - 1), async (byteLength) => {
      expect(await getRefusalCode(validBytes.subarray(0, byteLength))).toBe('truncated');
    }),
  ));

it('refuses a backup with any one bit inverted', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(validBytes.length - 1), fc.nat(7), async (offset, bitIndex) => {
      const bytes = Buffer.from(validBytes);
      bytes[offset] ^= 1 << bitIndex;

      expect(await getRefusalCode(bytes)).toBeDefined();
    }),
    { numRuns: 300 },
  ));

it('refuses arbitrary bytes after a valid header', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: 'max' }), async (bytes) => {
      expect(await getRefusalCode(Buffer.concat([validParts[0], bytes]))).toMatch(
        /truncated|corrupted|wrongPassphrase/,
      );
    }),
  ));

it('refuses an authentic chunk that holds a malformed record', () =>
  fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (record) => {
      const payload = encodePayload({ kind: 'records', records: [{ type: 'Note', record }] });

      expect(await getRefusalCode(await encryptPayload(payload))).toBe('corrupted');
    }),
  ));

it.each([
  ['without its final chunk', [0, 1, 2, 3], 'truncated'],
  ['without a middle chunk', [0, 1, 3, 4], 'corrupted'],
  ['with reordered chunks', [0, 1, 3, 2, 4], 'corrupted'],
  ['with a repeated chunk', [0, 1, 2, 2, 3, 4], 'corrupted'],
  ['with a chunk after the final one', [0, 1, 2, 3, 4, 2], 'corrupted'],
])('refuses a backup %s', async (_description, partIndexes, expectedCode) => {
  expect(await getRefusalCode(Buffer.concat(partIndexes.map((index) => validParts[index])))).toBe(
    expectedCode,
  );
});

it('refuses a truncated backup whose last chunk is marked as final', async () => {
  const [header, startChunk, recordsChunk] = validParts;
  const bytes = Buffer.concat([header, startChunk, Buffer.of(1), recordsChunk.subarray(1)]);

  expect(await getRefusalCode(bytes)).toBe('corrupted');
});

it.each([
  { field: 'formatVersion', offset: 8, value: 2, expectedCode: 'newerVersion' },
  { field: 'iterationCount', offset: 12, value: 1_000_000, expectedCode: 'corrupted' },
  { field: 'memoryByteLength', offset: 16, value: 2 ** 31, expectedCode: 'corrupted' },
])('refuses $field $value as $expectedCode', async ({ offset, value, expectedCode }) => {
  expect(await getRefusalCode(overwriteInteger(offset, value))).toBe(expectedCode);
});

it('refuses a payload of a newer version', async () => {
  const payload = encodePayload({ version: 2, kind: 'records', records: [] });

  expect(await getRefusalCode(await encryptPayload(payload))).toBe('newerVersion');
});

it('refuses an attachment name that is a path', async () => {
  const payload = encodePayload({
    kind: 'attachmentChunk',
    name: '../a.jpg',
    offset: 0,
    bytes: 'AQID',
    isLast: true,
  });

  expect(await getRefusalCode(await encryptPayload(payload))).toBe('corrupted');
});
