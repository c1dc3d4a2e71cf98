// Expo's runtime installs `TextDecoder` on Hermes, but React Native's types do not declare it.
declare const TextDecoder: new (
  encoding: 'utf-8',
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array): string };

/** Drops a byte-order mark. Invalid bytes throw if `fatal` is set, and become U+FFFD otherwise. */
export function decodeUtf8(bytes: Uint8Array, options = { fatal: false }): string {
  return new TextDecoder('utf-8', options).decode(bytes);
}
