import {
  areArgon2ParametersSupported,
  PASSPHRASE_SALT_BYTE_LENGTH,
  type Argon2Parameters,
} from '@covey/crypto';
import { strToU8 as encodeUtf8 } from 'fflate';
import { BackupError } from '../BackupError';

const FORMAT_VERSION = 1;
const MAGIC_BYTES = encodeUtf8('COVEYBAK');
const OFFSETS = { formatVersion: 8, iterationCount: 12, memoryByteLength: 16, salt: 20 };

export const HEADER_BYTE_LENGTH = OFFSETS.salt + PASSPHRASE_SALT_BYTE_LENGTH;

export interface BackupHeader {
  parameters: Argon2Parameters;
  salt: Uint8Array;
}

export function encodeHeader({ parameters, salt }: BackupHeader): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_LENGTH);
  const view = new DataView(bytes.buffer);
  bytes.set(MAGIC_BYTES);
  view.setUint32(OFFSETS.formatVersion, FORMAT_VERSION);
  view.setUint32(OFFSETS.iterationCount, parameters.iterationCount);
  view.setUint32(OFFSETS.memoryByteLength, parameters.memoryByteLength);
  bytes.set(salt, OFFSETS.salt);
  return bytes;
}

/** Decodes the first `HEADER_BYTE_LENGTH` bytes of a file, or throws a `BackupError`. */
export function decodeHeader(bytes: Uint8Array): BackupHeader {
  const leadingBytes = bytes.subarray(0, MAGIC_BYTES.length);
  if (leadingBytes.some((byte, index) => byte !== MAGIC_BYTES[index])) {
    throw new BackupError('notBackup', 'The file does not start with the magic bytes');
  }
  if (bytes.length < HEADER_BYTE_LENGTH) {
    throw new BackupError('truncated', `The header has only ${bytes.length} bytes`);
  }

  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const formatVersion = view.getUint32(OFFSETS.formatVersion);
  if (formatVersion !== FORMAT_VERSION) {
    const code = formatVersion > FORMAT_VERSION ? 'newerVersion' : 'corrupted';
    throw new BackupError(
      code,
      `formatVersion must be ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  const parameters = {
    iterationCount: view.getUint32(OFFSETS.iterationCount),
    memoryByteLength: view.getUint32(OFFSETS.memoryByteLength),
  };
  if (!areArgon2ParametersSupported(parameters)) {
    throw new BackupError('corrupted', `Unsupported parameters ${JSON.stringify(parameters)}`);
  }
  return { parameters, salt: bytes.slice(OFFSETS.salt) };
}
