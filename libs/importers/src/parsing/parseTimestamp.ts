import { parseISO } from 'date-fns/parseISO';
import { isJsonObject, type JsonObject } from './jsonValues';

const MAX_TIME = Date.UTC(9999, 0, 1);
const DECIMAL_PATTERN = /^\d+(\.\d+)?$/;
const ISO_PATTERN =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d)?)(\.\d+)?)? ?(Z|[+-]\d\d(?::?\d\d)?)?$/;

/** Ten digits are seconds: as milliseconds they would lie in early 1970. */
function parseEpochNumber(value: number): number {
  return value >= 1e9 && value < 1e10 ? value * 1000 : value;
}

/** Returns null unless `text` is exactly what `toISOString` writes, as most exported times are. */
function parseCanonicalTime(text: string): number | null {
  const date = new Date(text);
  return date.toJSON() === text ? date.getTime() : null;
}

function parseTimeText(text: string): number {
  if (DECIMAL_PATTERN.test(text)) return parseEpochNumber(Number(text));
  const [, date, time = '00:00', fraction = '0', zone = 'Z'] = ISO_PATTERN.exec(text) ?? [];
  if (date === undefined) return NaN;
  return parseISO(`${date}T${time}${zone}`).getTime() + Number(`${fraction}e3`);
}

function parseFirebaseTime(value: JsonObject): number {
  const nanoseconds = Number(value._nanoseconds ?? value.nanoseconds ?? 0);
  return Number(value._seconds ?? value.seconds) * 1000 + nanoseconds / 1_000_000;
}

function convertToMilliseconds(value: unknown): number {
  if (typeof value === 'number') return parseEpochNumber(value);
  if (typeof value === 'string') return parseCanonicalTime(value) ?? parseTimeText(value.trim());
  return isJsonObject(value) ? parseFirebaseTime(value) : NaN;
}

/**
 * Returns epoch milliseconds, or null if `value` is not a time after the epoch. A time without a
 * zone is UTC. Microseconds stay as a fraction, so that close events keep their order.
 */
export function parseTimestamp(value: unknown): number | null {
  const time = convertToMilliseconds(value);
  return time > 0 && time < MAX_TIME ? time : null;
}
