import { createHash } from 'node:crypto';

export function hashBytes(bytes: Uint8Array): Buffer {
  return createHash('blake2b512').update(bytes).digest();
}
