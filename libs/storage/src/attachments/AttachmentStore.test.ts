import { randomUUID } from 'node:crypto';
import { InMemoryFileSystem } from '@covey/dev/fakes/InMemoryFileSystem';
import { MAX_ATTACHMENT_BYTE_LENGTH } from '@covey/domain';
import { AttachmentStore } from './AttachmentStore';

const NAME = `${randomUUID()}.jpg`;

let attachments;

async function addFileOfSize(byteLength) {
  await attachments.files.writeBytes('/temporary/photo', 0, new Uint8Array(byteLength));
  return attachments.addFile('/temporary/photo', 'jpg');
}

beforeEach(() => {
  attachments = new AttachmentStore(new InMemoryFileSystem(), randomUUID);
});

it('accepts a file of exactly 10 MB', async () => {
  const name = await addFileOfSize(MAX_ATTACHMENT_BYTE_LENGTH);

  expect(await attachments.getByteLength(name)).toBe(MAX_ATTACHMENT_BYTE_LENGTH);
});

it('refuses a file over 10 MB', async () => {
  await expect(addFileOfSize(MAX_ATTACHMENT_BYTE_LENGTH + 1)).rejects.toThrow('over 10 MB');
});

it('refuses a name that contains a directory', () => {
  expect(() => attachments.getPath(`../${NAME}`)).toThrow('Invalid');
});

it('hides a file until its last chunk is written', async () => {
  await attachments.writeChunk(NAME, 0, Uint8Array.of(1, 2), false);

  expect(await attachments.getByteLength(NAME)).toBeNull();
});

it('assembles chunks at their offsets', async () => {
  await attachments.writeChunk(NAME, 0, Uint8Array.of(1, 2), false);
  await attachments.writeChunk(NAME, 2, Uint8Array.of(3), true);

  expect(await attachments.files.readBytes(attachments.getPath(NAME), 0, 9)).toEqual(
    Uint8Array.of(1, 2, 3),
  );
});

it('does not complete a file whose earlier chunk is missing', async () => {
  await attachments.writeChunk(NAME, 2, Uint8Array.of(3), true);

  expect(await attachments.getByteLength(NAME)).toBeNull();
});
