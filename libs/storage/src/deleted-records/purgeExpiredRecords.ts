import { RECORD_TYPES } from '@covey/domain';
import { getSyncState } from '../outbox';
import {
  purgeRecord,
  runWrites,
  WRITE_BATCH_SIZE,
  type PendingWrite,
  type RecordReader,
  type RecordStore,
} from '../records';
import { listOrphanedRecords, purgeOrphanedRecord } from './orphanedRecords';
import { appendAttachmentQueueWrite } from './purgedAttachments';

export const RESTORABLE_FILTER = { isRestorable: true, deleted: true };

/** Dependents come before their parents, so a partial run leaves no orphaned record. */
function listExpiryWrites(store: RecordStore, limit?: number): PendingWrite[] {
  const where = { ...RESTORABLE_FILTER, purgeAt: { lte: store.getNow().getTime() } };
  return RECORD_TYPES.flatMap((type) =>
    store.findRows(type, { where, select: ['id'], limit }).map(({ id }) => ({ type, id })),
  )
    .reverse()
    .slice(0, limit)
    .map((target) => () => purgeRecord(store, target.type, target.id));
}

function listOrphanWrites(store: RecordStore): PendingWrite[] {
  return listOrphanedRecords(store).map((target) => () => purgeOrphanedRecord(store, target));
}

function runPurgeWrites(store: RecordStore, writes: PendingWrite[]): void {
  if (writes.length > 0) runWrites(store, appendAttachmentQueueWrite(store, writes));
}

/**
 * Erases the content of every deleted record whose `purgeAt` has passed, and of the records left
 * under a purged parent. Their files are queued for `deletePurgedAttachments`.
 */
export function purgeExpiredRecords(store: RecordStore): void {
  runPurgeWrites(store, listExpiryWrites(store));
  runPurgeWrites(store, listOrphanWrites(store));
}

/**
 * Like `purgeExpiredRecords`, but for one batch, so that it never blocks the UI. In a sync group it
 * leaves orphaned records to the next pull, which may bring a restore of their parent.
 */
export function runScheduledPurge(store: RecordStore): void {
  runPurgeWrites(store, listExpiryWrites(store, WRITE_BATCH_SIZE));
  if (getSyncState(store) === null) runPurgeWrites(store, listOrphanWrites(store));
}

/** Returns the earliest `purgeAt` of a restorable record in epoch milliseconds, or null if none. */
export function findNextPurgeTime(reader: RecordReader): number | null {
  const query = {
    where: RESTORABLE_FILTER,
    orderBy: { purgeAt: 'asc' },
    select: ['purgeAt'],
    limit: 1,
  } as const;
  const purgeTimes = RECORD_TYPES.flatMap((type) => reader.findRows(type, query)[0]?.purgeAt ?? []);
  return purgeTimes.length === 0 ? null : Math.min(...purgeTimes);
}
