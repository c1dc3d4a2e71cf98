import type { CustomFieldType } from '@covey/domain';
import { z } from 'zod';
import { readArray, readObject } from './jsonValues';
import { parseTimestamp } from './parseTimestamp';

// Most values are ids, and `normalize` is a slow platform call on Hermes.
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

// Control characters and lone surrogates are invisible and take six bytes each in JSON, which
// would let text within the character limits exceed the sync payload limit.
const UNPRINTABLE_PATTERN = /[^\t\n\r\u0020-\ud7ff\ue000-\u{10ffff}]/gu;

/** Returns a string, number or boolean as text, and null for blank text and any other value. */
export function readText(value: unknown): string | null {
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  if (typeof value !== 'string') return null;
  const text = PRINTABLE_ASCII_PATTERN.test(value)
    ? value
    : value.replace(UNPRINTABLE_PATTERN, '').normalize();
  return text.trim() === '' ? null : text;
}

function readNumber(value: unknown): number | null {
  const number = Number(readText(value) ?? NaN);
  return Number.isFinite(number) ? number : null;
}

export function readFlag(value: unknown): boolean {
  return /^(true|1)$/i.test(readText(value) ?? '');
}

function readTextList(value: unknown): string[] {
  return readArray(value).flatMap((element) => readText(element) ?? []);
}

function readFieldType(value: unknown): CustomFieldType {
  if (value === 'boolean') return 'toggle';
  return value === 'number' || value === 'date' ? value : 'text';
}

/** An absent end means that the session is open. An unreadable end does not. */
function readSessionEnd(value: unknown): { end: number | null; isOpen: boolean } {
  return { end: parseTimestamp(value), isOpen: value === undefined || value === null };
}

/** An optional field never fails its row: `readValue` maps a missing or malformed value too. */
export function createOptionalSchema<Value>(
  readValue: (value: unknown) => Value,
): z.ZodType<Value> {
  // Unlike a codec, `transform` allocates a closure per value, which doubles the peak memory.
  return z.codec(rawValue, z.any(), { decode: readValue, encode: (value: unknown) => value });
}

export const rawValue = z.unknown().optional();
export const optionalText = createOptionalSchema(readText);
export const optionalNumber = createOptionalSchema(readNumber);
export const optionalTime = createOptionalSchema(parseTimestamp);
export const optionalFlag = createOptionalSchema(readFlag);
export const optionalFieldType = createOptionalSchema(readFieldType);
export const sessionEnd = createOptionalSchema(readSessionEnd);
export const textList = createOptionalSchema(readTextList);
export const rawList = createOptionalSchema(readArray);
export const rawObject = createOptionalSchema(readObject);
export const requiredText = optionalText.pipe(z.string());
export const requiredTime = optionalTime.pipe(z.number());
