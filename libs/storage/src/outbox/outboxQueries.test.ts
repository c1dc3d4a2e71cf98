import { createTestStore } from '@covey/test/storage/createTestStore';
import { enqueueTarget } from './outboxEntries';
import { listPendingRecordKeys } from './outboxQueries';

it('lists a dependent before a parent that was queued earlier', () => {
  const store = createTestStore();
  store.runTransaction(() => {
    enqueueTarget(store.database, 'Channel', 'channel-id');
    enqueueTarget(store.database, 'Message', 'message-id');
  });

  const keys = listPendingRecordKeys(store, 10);

  expect(keys.map(({ targetType }) => targetType)).toEqual(['Message', 'Channel']);
});
