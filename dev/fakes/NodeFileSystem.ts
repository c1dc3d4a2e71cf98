import { constants, mkdirSync, statSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileEntry, FileSystem } from '@covey/storage';

/** Keeps files on disk, so that a benchmark's memory figure does not include them. */
export class NodeFileSystem implements FileSystem {
  readonly attachmentDirectory: string;
  readonly temporaryDirectory: string;

  constructor(rootDirectory: string) {
    this.attachmentDirectory = join(rootDirectory, 'attachments');
    this.temporaryDirectory = join(rootDirectory, 'temporary');
    mkdirSync(this.attachmentDirectory, { recursive: true });
    mkdirSync(this.temporaryDirectory, { recursive: true });
  }

  async createDirectory(path: string): Promise<void> {
    await mkdir(path, { recursive: true });
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    const names = await readdir(directory);
    return names.map((name) => ({ name, modifiedAt: statSync(join(directory, name)).mtimeMs }));
  }

  getFileSize(path: string): Promise<number | null> {
    return Promise.resolve(statSync(path, { throwIfNoEntry: false })?.size ?? null);
  }

  async readBytes(path: string, position: number, length: number): Promise<Uint8Array> {
    const file = await open(path);
    const { buffer, bytesRead } = await file
      .read(new Uint8Array(length), 0, length, position)
      .finally(() => file.close());
    return buffer.subarray(0, bytesRead);
  }

  async writeBytes(path: string, position: number, bytes: Uint8Array): Promise<void> {
    const file = await open(path, constants.O_WRONLY | constants.O_CREAT);
    await file.write(bytes, 0, bytes.length, position).finally(() => file.close());
  }

  moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    return rename(sourcePath, destinationPath);
  }

  deletePath(path: string): Promise<void> {
    return rm(path, { recursive: true, force: true });
  }

  getFileUri(path: string): Promise<string> {
    return Promise.resolve(pathToFileURL(path).href);
  }
}
