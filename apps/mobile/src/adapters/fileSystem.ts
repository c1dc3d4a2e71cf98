import type { FileSystem } from '@covey/storage';
import * as nativeFiles from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { convertPathToUri, getParentDirectory } from './filePaths';

export const fileSystem: FileSystem = {
  attachmentDirectory: `${nativeFiles.DocumentDirectoryPath}/attachments`,
  temporaryDirectory: `${nativeFiles.CachesDirectoryPath}/temporary`,

  createDirectory: (path) => nativeFiles.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),

  async listFiles(directory) {
    if (!(await nativeFiles.exists(directory))) return [];
    const entries = await nativeFiles.readDir(directory);
    return entries
      .filter((entry) => entry.isFile())
      .map(({ name, mtime }) => ({ name, modifiedAt: mtime?.getTime() ?? 0 }));
  },

  async getFileSize(path) {
    return (await nativeFiles.exists(path)) ? (await nativeFiles.stat(path)).size : null;
  },

  async readBytes(path, position, length) {
    const { size } = await nativeFiles.stat(path);
    const byteCount = Math.min(length, size - position);
    // Android rejects a read at the end of the file, and iOS reads everything for a length of 0.
    if (byteCount <= 0) return new Uint8Array();
    return toByteArray(await nativeFiles.read(path, byteCount, position, 'base64'));
  },

  async writeBytes(path, position, bytes) {
    // iOS ignores `position` if `write` has to create the file.
    if (!(await nativeFiles.exists(path))) {
      await fileSystem.createDirectory(getParentDirectory(path));
      await nativeFiles.writeFile(path, '', 'base64');
    }
    await nativeFiles.write(path, fromByteArray(bytes), position, 'base64');
  },

  async moveFile(sourcePath, destinationPath) {
    if (!(await nativeFiles.exists(sourcePath))) {
      throw new Error(`No file exists at sourcePath ${sourcePath}`);
    }
    await fileSystem.createDirectory(getParentDirectory(destinationPath));
    // iOS does not move a file onto an existing one.
    await fileSystem.deletePath(destinationPath);
    await nativeFiles.moveFile(sourcePath, destinationPath);
  },

  async deletePath(path) {
    if (await nativeFiles.exists(path)) await nativeFiles.unlink(path);
  },

  getFileUri: (path) => Promise.resolve(convertPathToUri(path)),
};
