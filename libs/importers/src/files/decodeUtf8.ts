export interface Utf8Decoder {
  decode(bytes: Uint8Array, options?: { stream: boolean }): string;
}

// Expo's runtime installs `TextDecoder` on Hermes, but React Native's types do not declare it.
declare const TextDecoder: new (encoding?: 'utf-8', options?: { fatal: boolean }) => Utf8Decoder;

/** Drops a byte-order mark, and replaces invalid bytes with U+FFFD. */
export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

/** Returns a decoder that drops a byte-order mark and throws on invalid bytes. */
export function createStrictUtf8Decoder(): Utf8Decoder {
  return new TextDecoder('utf-8', { fatal: true });
}
