import { createTestStore } from '@covey/test/storage/createTestStore';
import { enqueueTarget } from './outboxEntries';
import { listPendingRecordKeys } from './outboxQueries';

it('lists a parent before a dependent that was queued earlier', () => {
  const store = createTestStore();
  store.runTransaction(() => {
    enqueueTarget(store.database, 'Message', 'message-id');
    enqueueTarget(store.database, 'Channel', 'channel-id');
  });

  const keys = listPendingRecordKeys(store, 10);

  expect(keys.map(({ targetType }) => targetType)).toEqual(['Channel', 'Message']);
});
