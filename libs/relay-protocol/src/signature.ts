import { fromByteArray as encodeBase64 } from 'base64-js';
import { PROTOCOL_VERSION } from './messages';

/** BLAKE2b-512, unkeyed: the one hash that both `node:crypto` and the phone's libsodium have. */
export const HASH_BYTE_LENGTH = 64;

export const SIGNATURE_HEADER_NAMES = {
  publicKey: 'covey-public-key',
  timestamp: 'covey-timestamp',
  signature: 'covey-signature',
} as const;

/** A browser's WebSocket cannot send headers, so the upgrade request uses query parameters. */
export const SIGNATURE_QUERY_NAMES = {
  publicKey: 'publicKey',
  timestamp: 'timestamp',
  signature: 'signature',
} as const;

export interface SignedRequestParts {
  method: string;
  /** The result of a `get...Path` function. It excludes the signature's own query parameters. */
  path: string;
  /** Epoch milliseconds. */
  timestamp: number;
  /** The hash of the body's bytes as sent, or of zero bytes for a request without a body. */
  bodyHash: Uint8Array;
}

export interface RequestCredentials {
  publicKey: Uint8Array;
  timestamp: number;
  /** Ed25519, over the UTF-8 bytes of `buildSignedString`. */
  signature: Uint8Array;
}

export function buildSignedString({
  method,
  path,
  timestamp,
  bodyHash,
}: SignedRequestParts): string {
  return [`covey-relay-v${PROTOCOL_VERSION}`, method, path, timestamp, encodeBase64(bodyHash)].join(
    '\n',
  );
}

export function buildSignatureHeaders(credentials: RequestCredentials): Record<string, string> {
  return Object.fromEntries(encodeCredentials(credentials, SIGNATURE_HEADER_NAMES));
}

/** Returns the query string, without `?`, that authenticates a WebSocket upgrade. */
export function buildSignatureQuery(credentials: RequestCredentials): string {
  return encodeCredentials(credentials, SIGNATURE_QUERY_NAMES)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

function encodeCredentials(
  { publicKey, timestamp, signature }: RequestCredentials,
  names: Record<keyof RequestCredentials, string>,
): [name: string, value: string][] {
  return [
    [names.publicKey, encodeBase64(publicKey)],
    [names.timestamp, String(timestamp)],
    [names.signature, encodeBase64(signature)],
  ];
}
