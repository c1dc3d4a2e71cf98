import '@covey/test/native/mockNativeLibraries';
import { fileSystemModule } from '@covey/test/native/fileSystemModule';
import { utimesSync } from 'node:fs';
import { fileSystem } from './fileSystem';

const path = `${fileSystem.attachmentDirectory}/photo.jpg`;
const temporaryPath = `${fileSystem.temporaryDirectory}/photo.part`;

async function readByteValues(position = 0, length = 100) {
  return [...(await fileSystem.readBytes(path, position, length))];
}

describe('writeBytes', () => {
  it('writes at a position in a file that does not exist yet', async () => {
    await fileSystem.writeBytes(path, 2, Uint8Array.of(255, 254));

    expect(await readByteValues()).toEqual([0, 0, 255, 254]);
  });

  it('keeps the bytes outside the written range', async () => {
    await fileSystem.writeBytes(path, 0, Uint8Array.of(1, 2, 3));
    await fileSystem.writeBytes(path, 1, Uint8Array.of(9));

    expect(await readByteValues()).toEqual([1, 9, 3]);
  });
});

describe('with a file of three bytes', () => {
  beforeEach(() => fileSystem.writeBytes(path, 0, Uint8Array.of(1, 2, 3)));

  it('reports the size', async () => {
    expect(await fileSystem.getFileSize(path)).toBe(3);
  });

  it('reads fewer bytes than requested near the end', async () => {
    expect(await readByteValues(2, 10)).toEqual([3]);
  });

  it('reads nothing at the end', async () => {
    expect(await readByteValues(3, 10)).toEqual([]);
  });

  it('reads nothing for a length of 0', async () => {
    expect(await readByteValues(0, 0)).toEqual([]);
  });

  it('replaces the file with a moved one', async () => {
    await fileSystem.writeBytes(temporaryPath, 0, Uint8Array.of(7));
    await fileSystem.moveFile(temporaryPath, path);

    expect(await readByteValues()).toEqual([7]);
  });

  it('keeps the file when the source of a move is missing', async () => {
    await expect(fileSystem.moveFile(temporaryPath, path)).rejects.toThrow('sourcePath');

    expect(await readByteValues()).toEqual([1, 2, 3]);
  });

  it('lists the file with its modification time in milliseconds', async () => {
    utimesSync(path, 1_800_000_000, 1_800_000_000);

    expect(await fileSystem.listFiles(fileSystem.attachmentDirectory)).toEqual([
      { name: 'photo.jpg', modifiedAt: 1_800_000_000_000 },
    ]);
  });

  it('deletes the file with its directory', async () => {
    await fileSystem.deletePath(fileSystem.attachmentDirectory);

    expect(await fileSystem.getFileSize(path)).toBeNull();
  });
});

it('accepts deleting a missing path', async () => {
  await expect(fileSystem.deletePath(path)).resolves.toBeUndefined();
});

it('lists no files in a missing directory', async () => {
  expect(await fileSystem.listFiles(fileSystem.temporaryDirectory)).toEqual([]);
});

it('excludes a new directory from iOS backups', async () => {
  await fileSystem.createDirectory(fileSystem.attachmentDirectory);

  expect(fileSystemModule.mkdir).toHaveBeenCalledWith(fileSystem.attachmentDirectory, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('percent-encodes a path in its URI', async () => {
  expect(await fileSystem.getFileUri('/my files/#1.jpg')).toBe('file:///my%20files/%231.jpg');
});
