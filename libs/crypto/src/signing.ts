import { assertByteLength } from './assertByteLength';
import type { KeyPair, Sodium } from './Sodium';

export const SIGNING_SEED_BYTE_LENGTH = 32;
const SIGNING_PRIVATE_KEY_BYTE_LENGTH = 64;

/** Returns the Ed25519 key pair of `seed`. */
export function deriveSigningKeyPair(sodium: Sodium, seed: Uint8Array): KeyPair {
  assertByteLength('seed', seed, SIGNING_SEED_BYTE_LENGTH);
  return sodium.crypto_sign_seed_keypair(seed);
}

export function signMessage(
  sodium: Sodium,
  message: Uint8Array,
  privateKey: Uint8Array,
): Uint8Array {
  assertByteLength('privateKey', privateKey, SIGNING_PRIVATE_KEY_BYTE_LENGTH);
  return sodium.crypto_sign_detached(message, privateKey);
}
