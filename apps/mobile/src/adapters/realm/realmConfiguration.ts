import {
  SCHEMA_VERSION,
  TABLE_NAMES,
  TABLES,
  type ColumnType,
  type TableDefinition,
} from '@covey/storage';
import type Realm from 'realm';

// Realm sorts and inserts `int` about twice as fast as `date`.
const PROPERTY_SCHEMAS: Record<ColumnType, Realm.PropertySchema> = {
  bool: { type: 'bool' },
  int: { type: 'int' },
  json: { type: 'string' },
  string: { type: 'string' },
  'string?': { type: 'string', optional: true },
  time: { type: 'int' },
  'time?': { type: 'int', optional: true },
};

function buildObjectSchema(
  name: string,
  { columns, indexes }: TableDefinition,
): Realm.ObjectSchema {
  const properties = Object.entries(columns).map(
    ([column, type]) =>
      [
        column,
        { ...PROPERTY_SCHEMAS[type], indexed: column === 'id' || indexes.includes(column) },
      ] as const,
  );
  return { name, primaryKey: 'id', properties: Object.fromEntries(properties) };
}

export function buildRealmConfiguration(path: string, key: Uint8Array): Realm.Configuration {
  return {
    path,
    // Realm reads the whole underlying buffer of a view, so it gets an exact copy.
    encryptionKey: Uint8Array.from(key).buffer,
    schema: TABLE_NAMES.map((name) => buildObjectSchema(name, TABLES[name])),
    schemaVersion: SCHEMA_VERSION,
    excludeFromIcloudBackup: true,
  };
}
