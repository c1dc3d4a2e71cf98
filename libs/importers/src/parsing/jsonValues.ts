import { compareStrings } from '@covey/domain';

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns `value` if it is an object, and an empty object otherwise. */
export function readObject(value: unknown): JsonObject {
  return isJsonObject(value) ? value : {};
}

/** Returns `value` if it is an array, and an empty array otherwise. */
export function readArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** Returns the entries of an object by key, so that a file's key order cannot change a result. */
export function listSortedEntries(value: unknown): [key: string, value: unknown][] {
  return Object.entries(readObject(value)).sort(([first], [second]) =>
    compareStrings(first, second),
  );
}

/** Returns the rows of an array, or of an id-keyed map with each key as its row's `_id`. */
export function listRows(collection: unknown): unknown[] {
  if (Array.isArray(collection)) return collection;
  return listSortedEntries(collection).map(([id, row]) =>
    isJsonObject(row) ? { _id: id, ...row } : row,
  );
}
