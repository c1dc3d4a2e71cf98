import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { runWritesInBatches, WRITE_BATCH_SIZE } from './pendingWrites';

function createStoreWithTwoBatches() {
  const store = createTestStore();
  const writes = Array.from(
    { length: 2 * WRITE_BATCH_SIZE },
    () => () => void insertTestRecord(store, 'Note'),
  );
  return { store, writes };
}

it('reports progress after each batch', async () => {
  const { store, writes } = createStoreWithTwoBatches();
  const onProgress = jest.fn();

  await runWritesInBatches(store, () => writes, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  expect(store.countRecords('Note')).toBe(writes.length);
});

it('rolls back earlier batches when a write throws', async () => {
  const { store, writes } = createStoreWithTwoBatches();
  writes.push(() => {
    throw new Error('ENOSPC');
  });

  await expect(runWritesInBatches(store, () => writes)).rejects.toThrow('ENOSPC');
  expect(store.countRecords('Note')).toBe(0);
});
