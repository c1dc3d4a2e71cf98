import { ValidationError } from '@covey/domain';
import { REFUSAL_TEXTS } from '../report/refusalTexts';
import { decodeUtf8 } from './decodeUtf8';

const HEADER_BYTE_LENGTH = 1024;

/** Names the cause for a file that is not a JSON object, before the whole of it is decoded. */
function assertJsonHeader(bytes: Uint8Array): void {
  const header = decodeUtf8(bytes.subarray(0, HEADER_BYTE_LENGTH));
  if (header.trim() === '' && bytes.length <= HEADER_BYTE_LENGTH) {
    throw new ValidationError(REFUSAL_TEXTS.emptyFile);
  }
  if (/^AMP(AR|DB)/.test(header)) throw new ValidationError(REFUSAL_TEXTS.ampersandArchive);
  // A byte-order mark of another encoding passes here, so that `decodeText` names the encoding.
  if (!/^[\s\0\ufffd]*\{/.test(header)) throw new ValidationError(REFUSAL_TEXTS.unknownFormat);
}

function decodeText(bytes: Uint8Array): string {
  try {
    return decodeUtf8(bytes, { fatal: true });
  } catch {
    throw new ValidationError(REFUSAL_TEXTS.invalidEncoding);
  }
}

/** Throws a `ValidationError` that names the cause unless `bytes` is a JSON object in UTF-8. */
export function decodeJson(bytes: Uint8Array): unknown {
  assertJsonHeader(bytes);
  const text = decodeText(bytes);
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the file, which can hold tokens.
    throw new ValidationError(REFUSAL_TEXTS.damagedJson);
  }
}
