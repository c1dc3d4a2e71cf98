import { RECORD_TYPES } from '@covey/domain';
import { getSyncState } from '../outbox';
import { purgeRecord, type RecordReader, type RecordStore } from '../records';
import { listOrphanedRecords, purgeOrphanedRecord } from './orphanedRecords';
import { runPurgeTransaction } from './purgedAttachments';

export const RESTORABLE_FILTER = { isRestorable: true, deleted: true };

function purgeExpiredTombstones(store: RecordStore): void {
  const where = { ...RESTORABLE_FILTER, purgeAt: { lte: store.getNow().getTime() } };
  const expiredRecords = RECORD_TYPES.flatMap((type) =>
    store.findRows(type, { where, select: ['id'] }).map(({ id }) => ({ type, id })),
  );
  if (expiredRecords.length === 0) return;

  runPurgeTransaction(store, () => {
    for (const { type, id } of expiredRecords) purgeRecord(store, type, id);
  });
}

/**
 * Erases the content of every deleted record whose `purgeAt` has passed, and of the records left
 * under a purged parent. Their files are queued for `deletePurgedAttachments`.
 */
export function purgeExpiredRecords(store: RecordStore): void {
  purgeExpiredTombstones(store);
  const orphanedRecords = listOrphanedRecords(store);
  if (orphanedRecords.length === 0) return;

  runPurgeTransaction(store, () => {
    for (const key of orphanedRecords) purgeOrphanedRecord(store, key);
  });
}

/**
 * Like `purgeExpiredRecords`, for a caller that has not just pulled. In a sync group it leaves
 * orphaned records to the next pull, which may bring a restore of their parent.
 */
export function runScheduledPurge(store: RecordStore): void {
  if (getSyncState(store) === null) purgeExpiredRecords(store);
  else purgeExpiredTombstones(store);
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
