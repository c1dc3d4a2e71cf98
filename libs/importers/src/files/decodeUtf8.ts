// Expo's runtime installs `TextDecoder` on Hermes, but React Native's types do not declare it.
declare const TextDecoder: new () => { decode(bytes: Uint8Array): string };

/** Drops a byte-order mark, and replaces invalid bytes with U+FFFD. */
export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}
