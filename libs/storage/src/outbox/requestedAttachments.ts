import { z } from 'zod';
import {
  getLocalValue,
  setLocalValue,
  type LocalValueKey,
  type RecordReader,
  type RecordStore,
} from '../records';

const REQUESTED_NAMES_KEY: LocalValueKey<string[]> = {
  table: 'LocalValue',
  id: 'requestedAttachmentNames',
  schema: z.array(z.string()),
};

/** Returns the files that this device has requested and that no device has sent since. */
export function listRequestedAttachmentNames(reader: RecordReader): string[] {
  return getLocalValue(reader, REQUESTED_NAMES_KEY) ?? [];
}

export function setRequestedAttachmentNames(store: RecordStore, names: string[]): void {
  setLocalValue(store, REQUESTED_NAMES_KEY, names.length === 0 ? null : names);
}
