import { assertByteLength } from './assertByteLength';
import { DecryptionError } from './encryption';
import type { KeyPair, Sodium } from './Sodium';

export const BOX_KEY_BYTE_LENGTH = 32;
const SEAL_OVERHEAD_BYTE_LENGTH = 48;

/** Returns a random X25519 key pair. */
export function generateBoxKeyPair(sodium: Sodium): KeyPair {
  return sodium.crypto_box_keypair();
}

/** Encrypts `message` so that only the holder of the private key for `publicKey` can read it. */
export function sealMessage(
  sodium: Sodium,
  message: Uint8Array,
  publicKey: Uint8Array,
): Uint8Array {
  assertByteLength('publicKey', publicKey, BOX_KEY_BYTE_LENGTH);
  return sodium.crypto_box_seal(message, publicKey);
}

/** Throws a `DecryptionError` if `ciphertext` was altered or sealed to another key. */
export function openSealedMessage(
  sodium: Sodium,
  ciphertext: Uint8Array,
  { publicKey, privateKey }: KeyPair,
): Uint8Array {
  assertByteLength('publicKey', publicKey, BOX_KEY_BYTE_LENGTH);
  assertByteLength('privateKey', privateKey, BOX_KEY_BYTE_LENGTH);
  if (ciphertext.length < SEAL_OVERHEAD_BYTE_LENGTH) {
    throw new DecryptionError(
      `ciphertext of ${ciphertext.length} bytes is shorter than its header`,
    );
  }
  try {
    return sodium.crypto_box_seal_open(ciphertext, publicKey, privateKey);
  } catch (cause) {
    throw new DecryptionError('ciphertext failed authentication', { cause });
  }
}
