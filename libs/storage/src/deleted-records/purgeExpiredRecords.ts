import { getDefaultPurgeTime, RECORD_TYPES, type RecordOf, type RecordType } from '@covey/domain';
import {
  countDependents,
  INCLUDE_DELETED,
  purgeRecord,
  runWrites,
  WRITE_BATCH_SIZE,
  yieldToEventLoop,
  type PendingWrite,
  type RecordReader,
  type RecordReference,
  type RecordStore,
} from '../records';

export const RESTORABLE_FILTER = { isRestorable: true, deleted: true };

/** This write syncs, which returns the record's content to the devices that have purged it. */
function postponePurge(store: RecordStore, { type, id }: RecordReference): void {
  const values: Partial<RecordOf<RecordType>> = { purgeAt: getDefaultPurgeTime(store.getNow()) };
  store.updateRecordAutomatically(type, id, values);
}

/**
 * A dependent that remains at its parent's `purgeAt` was written on a device that had not received
 * the deletion. Its parent stays restorable, because nothing else can show the dependent.
 */
function purgeOrPostponeRecord(store: RecordStore, target: RecordReference): void {
  // A restore or a pull can change the record between two batches.
  const purgeAt = store.getRow(target.type, target.id, ['purgeAt'])?.purgeAt ?? Infinity;
  if (purgeAt > store.getNow().getTime()) return;

  if (countDependents(store, target, INCLUDE_DELETED) > 0) postponePurge(store, target);
  else purgeRecord(store, target.type, target.id);
}

/** Dependents come before their parents. A purged dependent no longer references its parent. */
function listPurgeWrites(store: RecordStore): PendingWrite[] {
  const where = { ...RESTORABLE_FILTER, purgeAt: { lte: store.getNow().getTime() } };
  return RECORD_TYPES.flatMap((type) =>
    store.findRows(type, { where, select: ['id'] }).map(({ id }) => ({ type, id })),
  )
    .reverse()
    .map((target) => () => purgeOrPostponeRecord(store, target));
}

/** Erases the content of every deleted record whose `purgeAt` has passed, in one transaction. */
export function purgeExpiredRecords(store: RecordStore): void {
  runWrites(store, listPurgeWrites(store));
}

/**
 * Like `purgeExpiredRecords`, for background work. Each batch is its own transaction, so the user
 * can write in between. It would never settle inside a bulk transaction.
 */
export async function purgeExpiredRecordsInBatches(store: RecordStore): Promise<void> {
  const writes = await store.runWhenIdle(() => listPurgeWrites(store));
  while (writes.length > 0) {
    await store.runWhenIdle(() => runWrites(store, writes.splice(0, WRITE_BATCH_SIZE)));
    if (writes.length > 0) await yieldToEventLoop();
  }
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
