import {
  AUTHENTICATION_TAG_BYTE_LENGTH,
  NONCE_BYTE_LENGTH,
  type EncryptedMessage,
} from '@covey/crypto';
import type { FileSystem } from '@covey/storage';
import { fromByteArray as encodeBase64 } from 'base64-js';
import { BackupError } from '../BackupError';
import { encodeHeader, type BackupHeader } from './header';

const OFFSETS = { finalFlag: 0, ciphertextLength: 1, nonce: 5, ciphertext: 5 + NONCE_BYTE_LENGTH };

/** Far above any real chunk. It keeps a corrupted length from exhausting memory. */
const MAX_CIPHERTEXT_BYTE_LENGTH = 32 * 1024 * 1024;

/** Locates one encrypted chunk in a file. */
export interface ChunkFrame {
  isFinal: boolean;
  nonce: Uint8Array;
  ciphertextOffset: number;
  ciphertextLength: number;
}

/** Binds a chunk to its file and index, so that reordering and truncation fail authentication. */
export function buildAdditionalData(
  header: BackupHeader,
  chunkIndex: number,
  isFinal: boolean,
): string {
  return [encodeBase64(encodeHeader(header)), chunkIndex, Number(isFinal)].join(':');
}

export function encodeChunkFrame(
  { nonce, ciphertext }: EncryptedMessage,
  isFinal: boolean,
): Uint8Array {
  if (ciphertext.length > MAX_CIPHERTEXT_BYTE_LENGTH) {
    throw new RangeError(
      `ciphertext must be at most ${MAX_CIPHERTEXT_BYTE_LENGTH} bytes, received ${ciphertext.length}`,
    );
  }
  const bytes = new Uint8Array(OFFSETS.ciphertext + ciphertext.length);
  const view = new DataView(bytes.buffer);
  view.setUint8(OFFSETS.finalFlag, Number(isFinal));
  view.setUint32(OFFSETS.ciphertextLength, ciphertext.length);
  bytes.set(nonce, OFFSETS.nonce);
  bytes.set(ciphertext, OFFSETS.ciphertext);
  return bytes;
}

/** Reads the frame that starts at `offset`, without its ciphertext. */
export async function readChunkFrame(
  files: FileSystem,
  path: string,
  offset: number,
): Promise<ChunkFrame> {
  const bytes = await files.readBytes(path, offset, OFFSETS.ciphertext);
  if (bytes.length < OFFSETS.ciphertext) {
    throw new BackupError('truncated', `The file ends within the frame at offset ${offset}`);
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const finalFlag = view.getUint8(OFFSETS.finalFlag);
  const ciphertextLength = view.getUint32(OFFSETS.ciphertextLength);
  const isLengthValid =
    ciphertextLength >= AUTHENTICATION_TAG_BYTE_LENGTH &&
    ciphertextLength <= MAX_CIPHERTEXT_BYTE_LENGTH;
  if (finalFlag > 1 || !isLengthValid) {
    throw new BackupError(
      'corrupted',
      `The frame at offset ${offset} has finalFlag ${finalFlag} and ciphertextLength ${ciphertextLength}`,
    );
  }
  return {
    isFinal: finalFlag === 1,
    nonce: bytes.slice(OFFSETS.nonce),
    ciphertextOffset: offset + OFFSETS.ciphertext,
    ciphertextLength,
  };
}
