import { assertByteLength } from './assertByteLength';
import type { Sodium } from './Sodium';

export const ENCRYPTION_KEY_BYTE_LENGTH = 32;
export const NONCE_BYTE_LENGTH = 24;
export const AUTHENTICATION_TAG_BYTE_LENGTH = 16;

export interface EncryptedMessage {
  nonce: Uint8Array;
  ciphertext: Uint8Array;
}

export interface EncryptionParameters {
  key: Uint8Array;
  /** Authenticated but not encrypted. Decryption needs the same value. */
  additionalData: string;
}

export class DecryptionError extends Error {
  override readonly name = 'DecryptionError';
}

/** Encrypts with XChaCha20-Poly1305 under a random nonce. */
export function encryptMessage(
  sodium: Sodium,
  plaintext: Uint8Array,
  { key, additionalData }: EncryptionParameters,
): EncryptedMessage {
  assertByteLength('key', key, ENCRYPTION_KEY_BYTE_LENGTH);
  const nonce = sodium.randombytes_buf(NONCE_BYTE_LENGTH);
  const ciphertext = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
    plaintext,
    additionalData,
    null,
    nonce,
    key,
  );
  return { nonce, ciphertext };
}

/** Throws a `DecryptionError` if the key, the additional data or any byte of the message differs. */
export function decryptMessage(
  sodium: Sodium,
  { nonce, ciphertext }: EncryptedMessage,
  { key, additionalData }: EncryptionParameters,
): Uint8Array {
  assertByteLength('key', key, ENCRYPTION_KEY_BYTE_LENGTH);
  if (nonce.length !== NONCE_BYTE_LENGTH || ciphertext.length < AUTHENTICATION_TAG_BYTE_LENGTH) {
    throw new DecryptionError(
      `Invalid lengths: nonce has ${nonce.length} bytes, ciphertext has ${ciphertext.length}`,
    );
  }
  try {
    return sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
      null,
      ciphertext,
      additionalData,
      nonce,
      key,
    );
  } catch (cause) {
    throw new DecryptionError('ciphertext failed authentication', { cause });
  }
}
