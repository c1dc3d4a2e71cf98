import type { FileEntry, FileSystem } from '@covey/storage';
import { fromByteArray } from 'base64-js';

export interface InMemoryFile {
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAt: number;
}

function growBytes(bytes: Uint8Array<ArrayBuffer>, length: number): Uint8Array<ArrayBuffer> {
  if (length <= bytes.buffer.byteLength) return new Uint8Array(bytes.buffer, 0, length);
  // Doubling the capacity keeps repeated appends linear.
  const buffer = new ArrayBuffer(Math.max(length, bytes.length * 2));
  const grownBytes = new Uint8Array(buffer, 0, length);
  grownBytes.set(bytes);
  return grownBytes;
}

export class InMemoryFileSystem implements FileSystem {
  readonly attachmentDirectory = '/attachments';
  readonly temporaryDirectory = '/temporary';

  /** @param persistFiles Awaited after each change to `filesByPath`. */
  constructor(
    readonly filesByPath = new Map<string, InMemoryFile>(),
    private readonly persistFiles: () => Promise<void> = () => Promise.resolve(),
  ) {}

  createDirectory(): Promise<void> {
    return Promise.resolve();
  }

  listFiles(directory: string): Promise<FileEntry[]> {
    const prefix = `${directory}/`;
    const entries = [...this.filesByPath]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, { modifiedAt }]) => ({ name: path.slice(prefix.length), modifiedAt }));
    return Promise.resolve(entries);
  }

  getFileSize(path: string): Promise<number | null> {
    return Promise.resolve(this.filesByPath.get(path)?.bytes.length ?? null);
  }

  async readBytes(path: string, position: number, length: number): Promise<Uint8Array> {
    const { bytes } = await this.requireFile(path);
    return bytes.slice(position, position + length);
  }

  async writeBytes(path: string, position: number, newBytes: Uint8Array): Promise<void> {
    const oldBytes = this.filesByPath.get(path)?.bytes ?? new Uint8Array();
    const bytes = growBytes(oldBytes, Math.max(oldBytes.length, position + newBytes.length));
    bytes.set(newBytes, position);
    this.filesByPath.set(path, { bytes, modifiedAt: Date.now() });
    await this.persistFiles();
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const file = await this.requireFile(sourcePath);
    this.filesByPath.delete(sourcePath);
    this.filesByPath.set(destinationPath, file);
    await this.persistFiles();
  }

  async deletePath(path: string): Promise<void> {
    for (const filePath of this.filesByPath.keys()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) this.filesByPath.delete(filePath);
    }
    await this.persistFiles();
  }

  async getFileUri(path: string): Promise<string> {
    const { bytes } = await this.requireFile(path);
    return `data:application/octet-stream;base64,${fromByteArray(bytes)}`;
  }

  requireFile(path: string): Promise<InMemoryFile> {
    const file = this.filesByPath.get(path);
    return file === undefined
      ? Promise.reject(new Error(`No file exists at path ${path}`))
      : Promise.resolve(file);
  }
}
