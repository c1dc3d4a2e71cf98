import type { RecordStore } from './RecordStore';

export const WRITE_BATCH_SIZE = 250;

/** A write that is prepared but not yet made. */
export type PendingWrite = () => void;

/** Receives the completed part of the work, from 0 to 1. */
export type WriteProgressListener = (fraction: number) => void;

export function runWrites(store: RecordStore, writes: PendingWrite[]): void {
  store.runTransaction(() => {
    for (const write of writes) write();
  });
}

/** Like `runWrites`, but yields to the UI. `listWrites` runs once no other write can intervene. */
export function runWritesInBatches(
  store: RecordStore,
  listWrites: () => PendingWrite[],
  onProgress?: WriteProgressListener,
): Promise<void> {
  return store.runBulkTransaction(async (runBatch) => {
    const writes = listWrites();
    for (let startIndex = 0; startIndex < writes.length; startIndex += WRITE_BATCH_SIZE) {
      const batch = writes.slice(startIndex, startIndex + WRITE_BATCH_SIZE);
      await runBatch(() => runWrites(store, batch));
      onProgress?.((startIndex + batch.length) / writes.length);
    }
  });
}
