import { stringify as formatUuid } from 'uuid';
import { HASH_BYTE_LENGTH } from './signature';

const UUID_BYTE_LENGTH = 16;
const UUID_VERSION_INDEX = 6;
const UUID_VARIANT_INDEX = 8;

/** Formats the BLAKE2b-512 hash of a group's Ed25519 public key as a version 8 UUID. */
export function formatGroupId(publicKeyHash: Uint8Array): string {
  if (publicKeyHash.length !== HASH_BYTE_LENGTH) {
    throw new RangeError(
      `publicKeyHash must be ${HASH_BYTE_LENGTH} bytes, received ${publicKeyHash.length}`,
    );
  }
  const uuidBytes = publicKeyHash.subarray(0, UUID_BYTE_LENGTH).map((byte, index) => {
    if (index === UUID_VERSION_INDEX) return (byte & 0x0f) | 0x80;
    if (index === UUID_VARIANT_INDEX) return (byte & 0x3f) | 0x80;
    return byte;
  });
  return formatUuid(uuidBytes);
}
