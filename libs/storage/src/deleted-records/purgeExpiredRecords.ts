import { RECORD_TYPES } from '@covey/domain';
import { purgeRecord, type RecordStore } from '../records';

/** Erases the content of every deleted record whose `purgeAt` has passed. It touches no file. */
export function purgeExpiredRecords(store: RecordStore): void {
  const where = { isRestorable: true, deleted: true, purgeAt: { lte: store.getNow().getTime() } };
  const expiredRecords = RECORD_TYPES.flatMap((type) =>
    store.findRows(type, { where, select: ['id'] }).map(({ id }) => ({ type, id })),
  );
  if (expiredRecords.length === 0) return;

  store.runTransaction(() => {
    for (const { type, id } of expiredRecords) purgeRecord(store, type, id);
  });
}
