import { assertByteLength } from './assertByteLength';
import type { Sodium } from './Sodium';

export const MASTER_KEY_BYTE_LENGTH = 32;
const SUBKEY_BYTE_LENGTH = 32;
const BLAKE2B_512_BYTE_LENGTH = 64;
const CONTEXT_PATTERN = /^\w{8}$/;

/** Returns the unkeyed BLAKE2b-512 hash of `bytes`. */
export function hashBytes(sodium: Sodium, bytes: Uint8Array): Uint8Array {
  return sodium.crypto_generichash(BLAKE2B_512_BYTE_LENGTH, bytes, null);
}

/** Derives a 32-byte key that reveals neither `masterKey` nor any other subkey. */
export function deriveSubkey(
  sodium: Sodium,
  masterKey: Uint8Array,
  context: string,
  subkeyId: number,
): Uint8Array {
  assertByteLength('masterKey', masterKey, MASTER_KEY_BYTE_LENGTH);
  // The native binding reads 8 bytes of the context, whatever its length.
  if (!CONTEXT_PATTERN.test(context)) {
    throw new RangeError(`context must be 8 ASCII word characters, received "${context}"`);
  }
  return sodium.crypto_kdf_derive_from_key(SUBKEY_BYTE_LENGTH, subkeyId, context, masterKey);
}
