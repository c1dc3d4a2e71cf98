import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';

// Part of the stored format: changing it changes every derived id.
const ID_NAMESPACE = parseUuid('6f1d3c52-8a47-4e0b-9c35-d2b7a41e60f8');

/** Returns the same id on every device for the same `parts`, so concurrent creations merge. */
export function deriveId(...parts: (string | number | null)[]): string {
  return createUuidV5(JSON.stringify(parts), ID_NAMESPACE);
}

export const SYSTEM_ID = deriveId('System');
export const DEFAULT_CHANNEL_ID = deriveId('Channel', 'default');
export const NOT_SURE_MEMBER_ID = deriveId('Member', 'notSure');
