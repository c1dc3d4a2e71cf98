import { v4 as createUuidV4 } from 'uuid';
import type { Sodium } from './Sodium';

/** Returns a random UUID. Hermes has no `crypto` global, so the random bytes come from sodium. */
export function generateId(sodium: Sodium): string {
  return createUuidV4({ random: sodium.randombytes_buf(16) });
}
