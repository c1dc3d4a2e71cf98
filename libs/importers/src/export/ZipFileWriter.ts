import type { FileSystem } from '@covey/storage';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

/** Writes a ZIP to `path` one chunk at a time. */
export class ZipFileWriter {
  private byteLength = 0;
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error !== null) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(
    private readonly files: FileSystem,
    private readonly path: string,
  ) {}

  /** Compresses what `writeContent` passes to `writeChunk` into the entry `name`. */
  async addCompressedEntry(
    name: string,
    writeContent: (writeChunk: (bytes: Uint8Array) => Promise<void>) => Promise<void>,
  ): Promise<void> {
    const entry = new ZipDeflate(name, { level: 1 });
    this.zip.add(entry);
    await writeContent((bytes) => {
      entry.push(bytes);
      return this.flushChunks();
    });
    entry.push(new Uint8Array(), true);
    await this.flushChunks();
  }

  /** For images and recordings, which are compressed already. */
  async addStoredEntry(name: string, bytes: Uint8Array): Promise<void> {
    const entry = new ZipPassThrough(name);
    this.zip.add(entry);
    entry.push(bytes, true);
    await this.flushChunks();
  }

  /** Writes the central directory and resolves to the length of the file. */
  async closeFile(): Promise<number> {
    this.zip.end();
    await this.flushChunks();
    return this.byteLength;
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) {
      await this.files.writeBytes(this.path, this.byteLength, chunk);
      this.byteLength += chunk.length;
    }
  }
}
