import { strToU8 as encodeUtf8 } from 'fflate';
import { assertByteLength } from './assertByteLength';
import { ENCRYPTION_KEY_BYTE_LENGTH } from './encryption';
import type { Sodium } from './Sodium';

export const PASSPHRASE_SALT_BYTE_LENGTH = 16;

const MEBIBYTE = 1024 * 1024;
const MAX_ITERATION_COUNT = 10;
const MIN_MEMORY_BYTE_LENGTH = 8 * 1024;
const MAX_MEMORY_BYTE_LENGTH = 256 * MEBIBYTE;

export interface Argon2Parameters {
  iterationCount: number;
  memoryByteLength: number;
}

/** RFC 9106's memory and pass count for memory-constrained devices. */
export const DEFAULT_ARGON2_PARAMETERS: Argon2Parameters = {
  iterationCount: 3,
  memoryByteLength: 64 * MEBIBYTE,
};

function isIntegerInRange(value: number, minimum: number, maximum: number): boolean {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

/** Parameters come from files, and larger ones could exhaust a phone's memory or block the app. */
export function areArgon2ParametersSupported(parameters: Argon2Parameters): boolean {
  return (
    isIntegerInRange(parameters.iterationCount, 1, MAX_ITERATION_COUNT) &&
    isIntegerInRange(parameters.memoryByteLength, MIN_MEMORY_BYTE_LENGTH, MAX_MEMORY_BYTE_LENGTH)
  );
}

/** Derives an encryption key from the NFC form of `passphrase` with Argon2id. The call blocks. */
export function derivePassphraseKey(
  sodium: Sodium,
  passphrase: string,
  salt: Uint8Array,
  parameters: Argon2Parameters,
): Uint8Array {
  assertByteLength('salt', salt, PASSPHRASE_SALT_BYTE_LENGTH);
  const { iterationCount, memoryByteLength } = parameters;
  if (!areArgon2ParametersSupported(parameters)) {
    throw new RangeError(
      `Unsupported iterationCount ${iterationCount} or memoryByteLength ${memoryByteLength}`,
    );
  }
  return sodium.crypto_pwhash(
    ENCRYPTION_KEY_BYTE_LENGTH,
    encodeUtf8(passphrase.normalize('NFC')),
    salt,
    iterationCount,
    memoryByteLength,
    sodium.crypto_pwhash_ALG_ARGON2ID13,
  );
}
