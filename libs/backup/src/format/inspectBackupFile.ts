import type { FileSystem } from '@covey/storage';
import { BackupError } from '../BackupError';
import { readChunkFrame, type ChunkFrame } from './chunkFrames';
import { decodeHeader, HEADER_BYTE_LENGTH, type BackupHeader } from './header';

/** A file with the structure of a complete backup. Nothing in it is authenticated yet. */
export interface BackupFile {
  path: string;
  byteLength: number;
  header: BackupHeader;
  frames: ChunkFrame[];
}

/** Rejects with a `BackupError` for each problem that shows without the passphrase. */
export async function inspectBackupFile(files: FileSystem, path: string): Promise<BackupFile> {
  const header = decodeHeader(await files.readBytes(path, 0, HEADER_BYTE_LENGTH));
  const byteLength = (await files.getFileSize(path)) ?? 0;

  const frames: ChunkFrame[] = [];
  let offset = HEADER_BYTE_LENGTH;
  while (!frames.at(-1)?.isFinal) {
    const frame = await readChunkFrame(files, path, offset);
    frames.push(frame);
    offset = frame.ciphertextOffset + frame.ciphertextLength;
    if (offset > byteLength) {
      throw new BackupError('truncated', `A chunk ends at offset ${offset} of ${byteLength} bytes`);
    }
  }
  if (offset < byteLength) {
    throw new BackupError('corrupted', `${byteLength - offset} bytes follow the final chunk`);
  }
  return { path, byteLength, header, frames };
}
