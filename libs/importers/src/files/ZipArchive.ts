import { ValidationError } from '@covey/domain';
import { unzipSync, type UnzipFileInfo } from 'fflate';
import { REFUSAL_TEXTS } from '../report/refusalTexts';
import { findEntryOffset } from './findEntryOffset';
import { inflateChunks } from './inflateChunks';
import { MAX_IMPORT_BYTE_LENGTH, MAX_UNPACKED_BYTE_LENGTH, MEBIBYTE } from './limits';

export const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const DEFLATE_METHOD = 8;
const READ_AHEAD_BYTE_LENGTH = 8 * MEBIBYTE;

export function isZipFile(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  try {
    unzipSync(bytes, {
      filter: (entry) => {
        entries.push(entry);
        return false;
      },
    });
  } catch {
    throw new ValidationError(REFUSAL_TEXTS.damagedArchive);
  }
  return entries;
}

function isOverLimit({ size, originalSize }: UnzipFileInfo): boolean {
  // Deflate never makes data this much larger, so such an entry understates its unpacked size.
  const isSizeUnderstated = size > originalSize * 1.25 + 1024;
  return isSizeUnderstated || originalSize > MAX_IMPORT_BYTE_LENGTH;
}

/** A ZIP in memory. Entries are unpacked on demand, and never past their declared size. */
export class ZipArchive {
  private readonly entries: UnzipFileInfo[];
  private readonly byteLengthsByPath: Map<string, number>;
  private unpackedEntries = new Map<string, Uint8Array>();

  /** Throws a `ValidationError` if the archive is damaged or would unpack past a limit. */
  constructor(private readonly bytes: Uint8Array) {
    const entries = listEntries(bytes);
    const unpackedByteLength = entries.reduce((sum, entry) => sum + entry.originalSize, 0);
    if (unpackedByteLength > MAX_UNPACKED_BYTE_LENGTH || entries.some(isOverLimit)) {
      throw new ValidationError(REFUSAL_TEXTS.archiveTooLarge);
    }
    this.entries = entries;
    this.byteLengthsByPath = new Map(entries.map((entry) => [entry.name, entry.originalSize]));
  }

  listPaths(): string[] {
    return [...this.byteLengthsByPath.keys()];
  }

  hasEntry(path: string): boolean {
    return this.byteLengthsByPath.has(path);
  }

  /**
   * Returns null if the entry is damaged. Each `unzipSync` call scans the whole directory, so a few
   * megabytes of `upcomingPaths` are unpacked in the same call.
   */
  readEntry(path: string, upcomingPaths: string[] = []): Uint8Array | null {
    if (!this.unpackedEntries.has(path)) {
      const readAheadPaths = this.limitReadAhead(upcomingPaths);
      if (!this.unpackEntries([path, ...readAheadPaths])) this.unpackEntries([path]);
    }
    const entryBytes = this.unpackedEntries.get(path) ?? null;
    this.unpackedEntries.delete(path);
    return entryBytes;
  }

  /** Yields an entry in chunks of any length. Throws a `ValidationError` if it is damaged. */
  *streamEntry(path: string): Generator<Uint8Array> {
    const entryIndex = this.entries.map(({ name }) => name).lastIndexOf(path);
    const entry = this.entries[entryIndex];
    if (entry === undefined) throw new Error(`The archive has no entry at path ${path}`);

    const offset = findEntryOffset(this.bytes, entryIndex);
    if (offset !== null && entry.compression === DEFLATE_METHOD) {
      yield* inflateChunks(this.bytes.subarray(offset, offset + entry.size), entry.originalSize);
      return;
    }
    const entryBytes = this.readEntry(path);
    if (entryBytes === null) throw new ValidationError(REFUSAL_TEXTS.damagedArchive);
    yield entryBytes;
  }

  private limitReadAhead(paths: string[]): string[] {
    let byteLength = 0;
    return paths.filter((path) => {
      byteLength += this.byteLengthsByPath.get(path) ?? 0;
      return byteLength <= READ_AHEAD_BYTE_LENGTH;
    });
  }

  /** Returns false if any of the entries is damaged. */
  private unpackEntries(paths: string[]): boolean {
    const pathSet = new Set(paths);
    try {
      const entries = unzipSync(this.bytes, { filter: ({ name }) => pathSet.has(name) });
      this.unpackedEntries = new Map(Object.entries(entries));
      return true;
    } catch {
      return false;
    }
  }
}
