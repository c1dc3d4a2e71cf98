import { attachmentNameSchema, MAX_ATTACHMENT_BYTE_LENGTH, ValidationError } from '@covey/domain';
import type { FileSystem } from './FileSystem';

const PARTIAL_FILE_SUFFIX = '.partial';

/** Immutable files that records reference by name. */
export class AttachmentStore {
  private readonly listeners = new Set<(name: string) => void>();

  constructor(
    readonly files: FileSystem,
    private readonly generateId: () => string,
  ) {}

  /** Throws unless `name` is an attachment name, so no name can address another directory. */
  getPath(name: string): string {
    return `${this.files.attachmentDirectory}/${attachmentNameSchema.parse(name)}`;
  }

  createTemporaryPath(extension: string): string {
    return `${this.files.temporaryDirectory}/${this.generateId()}.${extension}`;
  }

  /** Resolves to null if the file is not on this device. */
  getByteLength(name: string): Promise<number | null> {
    return this.files.getFileSize(this.getPath(name));
  }

  /** Moves the file at `sourcePath` into the store and resolves to its new name. */
  async addFile(sourcePath: string, extension: string): Promise<string> {
    const byteLength = await this.files.getFileSize(sourcePath);
    if (byteLength !== null && byteLength > MAX_ATTACHMENT_BYTE_LENGTH) {
      await this.files.deletePath(sourcePath);
      throw new ValidationError('That file is over 10 MB, which is too large to attach.');
    }
    const name = `${this.generateId()}.${extension}`;
    await this.files.moveFile(sourcePath, this.getPath(name));
    return name;
  }

  /** Writes part of a file from another device or a backup. The last part makes the file visible. */
  async writeChunk(
    name: string,
    offset: number,
    bytes: Uint8Array,
    isLast: boolean,
  ): Promise<void> {
    if ((await this.getByteLength(name)) !== null) return;
    const partialPath = this.getPath(name) + PARTIAL_FILE_SUFFIX;
    // After a gap the file would be corrupt. It stays absent, so that it is requested again.
    if (offset > ((await this.files.getFileSize(partialPath)) ?? 0)) return;

    await this.files.writeBytes(partialPath, offset, bytes);
    if (!isLast) return;
    await this.files.moveFile(partialPath, this.getPath(name));
    for (const listener of this.listeners) listener(name);
  }

  /** Calls `listener` when `writeChunk` completes a file. Returns the unsubscribe function. */
  subscribeToArrivals(listener: (name: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
