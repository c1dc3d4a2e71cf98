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

const UPLOAD_OFFSETS_KEY: LocalValueKey<Record<string, number>> = {
  table: 'LocalValue',
  id: 'attachmentUploadOffsets',
  schema: z.record(z.string(), z.int()),
};

/** Returns, by file name, the offset at which each unfinished upload continues. */
export function getUploadOffsets(reader: RecordReader): Record<string, number> {
  return getLocalValue(reader, UPLOAD_OFFSETS_KEY) ?? {};
}

export function setUploadOffsets(store: RecordStore, offsets: Record<string, number>): void {
  setLocalValue(store, UPLOAD_OFFSETS_KEY, offsets);
}

/** Returns the files that any device has requested, that this one lacked and that none has sent. */
export function listRequestedAttachmentNames(reader: RecordReader): string[] {
  return getLocalValue(reader, REQUESTED_NAMES_KEY) ?? [];
}

export function setRequestedAttachmentNames(store: RecordStore, names: string[]): void {
  setLocalValue(store, REQUESTED_NAMES_KEY, names);
}
