import { z } from 'zod';
import type { Row } from '../database';
import {
  getLocalValue,
  setLocalValue,
  type LocalValueKey,
  type RecordReader,
  type RecordStore,
} from '../records';
import { SYNC_STATE_ID } from './outboxEntries';

export type SyncState = Omit<Row<'SyncState'>, 'id'>;

const CUSTOM_RELAY_URL_KEY: LocalValueKey<string> = {
  table: 'LocalValue',
  id: 'customRelayUrl',
  schema: z.string(),
};

/** Returns null while this device is in no sync group. */
export function getSyncState(reader: RecordReader): SyncState | null {
  return reader.getRow('SyncState', SYNC_STATE_ID);
}

export function saveSyncState(store: RecordStore, state: SyncState): void {
  store.runTransaction(() => {
    store.database.upsertRecord('SyncState', { ...state, id: SYNC_STATE_ID });
  });
}

/** Returns the relay that the user chose for new groups, or null for the build's default. */
export function getCustomRelayUrl(reader: RecordReader): string | null {
  return getLocalValue(reader, CUSTOM_RELAY_URL_KEY);
}

export function setCustomRelayUrl(store: RecordStore, relayUrl: string | null): void {
  setLocalValue(store, CUSTOM_RELAY_URL_KEY, relayUrl);
}
