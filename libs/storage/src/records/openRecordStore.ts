import { DEFAULT_RECORDS, NODE_ID_LENGTH } from '@covey/domain';
import { z } from 'zod';
import type { Database } from '../database';
import { getLocalValue, setLocalValue, type LocalValueKey } from './localValues';
import { RecordReader } from './RecordReader';
import { RecordStore, type RecordStoreOptions } from './RecordStore';

const NODE_ID_KEY: LocalValueKey<string> = {
  table: 'LocalValue',
  id: 'nodeId',
  schema: z.string(),
};

/** Returns the store of `database`. An empty database first gets a node id and the defaults. */
export function openRecordStore(
  database: Database,
  options: Omit<RecordStoreOptions, 'nodeId'>,
): RecordStore {
  const storedNodeId = getLocalValue(new RecordReader(database), NODE_ID_KEY);
  const nodeId = storedNodeId ?? options.generateId().slice(-NODE_ID_LENGTH);
  const store = new RecordStore(database, { ...options, nodeId });
  if (storedNodeId === null) {
    store.runTransaction(() => {
      setLocalValue(store, NODE_ID_KEY, nodeId);
      for (const { type, record } of DEFAULT_RECORDS) store.saveLocally(type, record);
    });
  }
  return store;
}
