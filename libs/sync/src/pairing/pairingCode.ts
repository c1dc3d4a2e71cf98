import {
  ENCRYPTION_KEY_BYTE_LENGTH,
  hashBytes,
  MASTER_KEY_BYTE_LENGTH,
  type Sodium,
} from '@covey/crypto';
import { ValidationError } from '@covey/domain';
import { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from 'base64-js';
import { strFromU8 as decodeUtf8, strToU8 as encodeUtf8 } from 'fflate';
import { parse as parseUuid, stringify as formatUuid } from 'uuid';
import { parseRelayUrl, removeWhitespace } from '../relay/relayUrl';

const CODE_VERSION = 1;
const CODE_PATTERN = /^covey(\d+):(.*?)\/?$/i;
const CHECKSUM_TEXT_LENGTH = 8;

const GROUP_KEY_OFFSET = 16;
const PAIRING_SECRET_OFFSET = GROUP_KEY_OFFSET + ENCRYPTION_KEY_BYTE_LENGTH;
const RELAY_URL_OFFSET = PAIRING_SECRET_OFFSET + MASTER_KEY_BYTE_LENGTH;

export interface PairingCode {
  relayUrl: string;
  groupId: string;
  groupKey: Uint8Array;
  /** Derives the keys of the temporary group that carries `joinRequest` and `joinGrant`. */
  pairingSecret: Uint8Array;
}

function encodeBase64Url(bytes: Uint8Array): string {
  return encodeBase64(bytes).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function computeChecksum(sodium: Sodium, content: string): string {
  return encodeBase64Url(hashBytes(sodium, encodeUtf8(content))).slice(0, CHECKSUM_TEXT_LENGTH);
}

export function formatPairingCode(sodium: Sodium, code: PairingCode): string {
  const content = encodeBase64Url(
    Uint8Array.of(
      ...parseUuid(code.groupId),
      ...code.groupKey,
      ...code.pairingSecret,
      ...encodeUtf8(code.relayUrl),
    ),
  );
  return `covey${CODE_VERSION}:${content}${computeChecksum(sodium, content)}`;
}

function decodeBody(sodium: Sodium, body: string): PairingCode | null {
  const content = body.slice(0, -CHECKSUM_TEXT_LENGTH);
  if (body !== content + computeChecksum(sodium, content)) return null;

  const bytes = decodeBase64(content.padEnd(Math.ceil(content.length / 4) * 4, '='));
  if (bytes.length <= RELAY_URL_OFFSET) return null;
  try {
    return {
      groupId: formatUuid(bytes),
      groupKey: bytes.slice(GROUP_KEY_OFFSET, PAIRING_SECRET_OFFSET),
      pairingSecret: bytes.slice(PAIRING_SECRET_OFFSET, RELAY_URL_OFFSET),
      relayUrl: decodeUtf8(bytes.slice(RELAY_URL_OFFSET)),
    };
  } catch {
    // `formatUuid` refuses bytes that lack the version and variant bits of a UUID.
    return null;
  }
}

/** Parses scanned or pasted text, or throws a `ValidationError` that names the problem. */
export function parsePairingCode(
  sodium: Sodium,
  text: string,
  isHttpRelayAllowed: boolean,
): PairingCode {
  const [, version, body = ''] = CODE_PATTERN.exec(removeWhitespace(text)) ?? [];
  if (Number(version) > CODE_VERSION) {
    throw new ValidationError('This code is from a newer Covey. Update this app first.', 'code');
  }
  if (Number(version) !== CODE_VERSION) {
    throw new ValidationError('That isn’t a pairing code. A code starts with “covey1:”.', 'code');
  }
  const code = decodeBody(sodium, body);
  if (code === null) {
    throw new ValidationError('Part of this code is missing or changed. Copy it again.', 'code');
  }
  return { ...code, relayUrl: parseRelayUrl(code.relayUrl, isHttpRelayAllowed) };
}
