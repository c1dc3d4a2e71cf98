import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createAsyncMock } from './createAsyncMock';

// The space makes a missing URI encoding or decoding step fail.
export const SANDBOX_DIRECTORY = fs.mkdtempSync(join(tmpdir(), 'covey sandbox-'));
export const CACHES_DIRECTORY = join(SANDBOX_DIRECTORY, 'Caches');
export const DOCUMENTS_DIRECTORY = join(SANDBOX_DIRECTORY, 'Documents');

export function resetSandbox(): void {
  for (const directory of [CACHES_DIRECTORY, DOCUMENTS_DIRECTORY]) {
    fs.rmSync(directory, { recursive: true, force: true });
    fs.mkdirSync(directory);
  }
}

function getAttributes(path: string): { mtime: number; size: number; type: string } {
  const stats = fs.statSync(path);
  return { mtime: stats.mtimeMs / 1000, size: stats.size, type: stats.isFile() ? '0' : '1' };
}

/** react-native-fs over a temporary directory, with the stricter behavior of the two platforms. */
export const fileSystemModule = {
  getConstants: () => ({
    CachesDirectoryPath: CACHES_DIRECTORY,
    DocumentDirectoryPath: DOCUMENTS_DIRECTORY,
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  }),
  exists: createAsyncMock((path: string) => fs.existsSync(path)),
  mkdir: createAsyncMock((path: string) => fs.mkdirSync(path, { recursive: true })),
  stat: createAsyncMock(getAttributes),
  unlink: createAsyncMock((path: string) => fs.rmSync(path, { recursive: true })),

  readDir: createAsyncMock((directory: string) =>
    fs.readdirSync(directory).map((name) => ({ name, ...getAttributes(join(directory, name)) })),
  ),

  moveFile: createAsyncMock((sourcePath: string, destinationPath: string) => {
    if (fs.existsSync(destinationPath))
      throw new Error('An item with the same name already exists');
    fs.renameSync(sourcePath, destinationPath);
  }),

  read: createAsyncMock((path: string, length: number, position: number) => {
    const bytes = fs.readFileSync(path);
    if (position >= bytes.length) throw new Error('NegativeArraySizeException');
    return bytes.subarray(position, length > 0 ? position + length : undefined).toString('base64');
  }),

  write: createAsyncMock((path: string, base64: string, position: number) => {
    const isNewFile = !fs.existsSync(path);
    const descriptor = fs.openSync(path, isNewFile ? 'w' : 'r+');
    fs.writeSync(descriptor, base64, isNewFile ? 0 : position, 'base64');
    fs.closeSync(descriptor);
  }),

  writeFile: createAsyncMock((path: string, base64: string) =>
    fs.writeFileSync(path, base64, 'base64'),
  ),
};
