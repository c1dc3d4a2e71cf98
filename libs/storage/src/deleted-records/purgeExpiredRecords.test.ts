import { randomUUID } from 'node:crypto';
import { applyDeletionState, mergeRecord } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore, TestClock } from '@covey/test/storage/createTestStore';
import { millisecondsInDay } from 'date-fns/constants';
import { countPendingChanges, saveSyncState } from '../outbox';
import {
  deleteRecord,
  deleteRecordForever,
  DEPENDENT_RECORDS,
  restoreRecord,
  WRITE_BATCH_SIZE,
  yieldToEventLoop,
  type RecordStore,
} from '../records';
import {
  findNextPurgeTime,
  purgeExpiredRecords,
  purgeExpiredRecordsInBatches,
} from './purgeExpiredRecords';

const RETENTION_MS = 30 * millisecondsInDay;

let clock: TestClock;
let store: RecordStore;

function insertDeletedNote() {
  const { id } = insertTestRecord(store, 'Note', { title: 'Secret', body: 'Secret' });
  deleteRecord(store, 'Note', id);
  return id;
}

function insertExpiredChannel(messageCount: number) {
  const channelId = insertTestRecord(store, 'Channel', { name: 'Plans' }).id;
  store.runTransaction(() =>
    Array.from({ length: messageCount }, () => insertTestRecord(store, 'Message', { channelId })),
  );
  deleteRecord(store, 'Channel', channelId);
  clock.advanceTime(RETENTION_MS);
  return channelId;
}

function joinSyncGroup() {
  saveSyncState(store, {
    groupId: randomUUID(),
    deviceId: randomUUID(),
    relayUrl: 'https://relay.example',
    lastCursor: 0,
    lastNonce: '',
    lastSyncedAt: null,
  });
}

beforeEach(() => {
  clock = new TestClock();
  store = createTestStore(clock);
});

describe('purgeExpiredRecords', () => {
  it('writes nothing a millisecond before 30 days have passed', () => {
    insertDeletedNote();
    clock.advanceTime(RETENTION_MS - 1);
    const changeListener = jest.fn();
    store.database.subscribeToChanges(changeListener);

    purgeExpiredRecords(store);

    expect(changeListener).not.toHaveBeenCalled();
  });

  it('erases the text from every column after 30 days', () => {
    const noteId = insertDeletedNote();
    clock.advanceTime(RETENTION_MS);

    purgeExpiredRecords(store);

    expect(JSON.stringify(store.getRow('Note', noteId))).not.toMatch(/secret/i);
  });

  it('adds no outbox entry', () => {
    insertDeletedNote();
    joinSyncGroup();
    clock.advanceTime(RETENTION_MS);

    purgeExpiredRecords(store);

    expect(countPendingChanges(store)).toBe(0);
  });

  it.each(Object.entries(DEPENDENT_RECORDS))(
    'postpones the purge of a %s with a live dependent by 30 days',
    (parentType, { type, parentColumn }) => {
      const { id } = insertTestRecord(store, parentType);
      deleteRecord(store, parentType, id);
      insertTestRecord(store, type, { [parentColumn]: id });
      clock.advanceTime(RETENTION_MS);

      purgeExpiredRecords(store);

      expect(store.getRow(parentType, id)).toMatchObject({
        isRestorable: true,
        purgeAt: clock.getNow().getTime() + RETENTION_MS,
      });
    },
  );

  it('postpones the purge of a channel whose deleted message is still restorable', () => {
    const channelId = insertExpiredChannel(0);
    deleteRecord(store, 'Message', insertTestRecord(store, 'Message', { channelId }).id);

    purgeExpiredRecords(store);

    expect(store.getRow('Channel', channelId)?.name).toBe('Plans');
  });

  it('gives a postponement a clock that loses to an earlier restore on another device', () => {
    const remoteContext = store.getWriteContext();
    const channelId = insertExpiredChannel(0);
    const getChannel = () => store.requireRecordOrTombstone('Channel', channelId);
    const restoredChannel = applyDeletionState(getChannel(), null, remoteContext);
    insertTestRecord(store, 'Message', { channelId });

    purgeExpiredRecords(store);

    expect(mergeRecord(getChannel(), restoredChannel)).toEqual(restoredChannel);
  });
});

describe('purgeExpiredRecordsInBatches', () => {
  it('commits one batch at a time, with the channel last', async () => {
    const channelId = insertExpiredChannel(WRITE_BATCH_SIZE + 1);
    const committedNames = [];
    store.database.subscribeToChanges(() =>
      committedNames.push(store.getRow('Channel', channelId)?.name),
    );

    await purgeExpiredRecordsInBatches(store);

    expect(committedNames).toEqual(['Plans', '']);
  });

  it('skips the records that are restored between two batches', async () => {
    const channelId = insertExpiredChannel(WRITE_BATCH_SIZE + 1);
    const runningPurge = purgeExpiredRecordsInBatches(store);
    await yieldToEventLoop();

    restoreRecord(store, 'Channel', channelId);
    await runningPurge;

    expect(store.getRecord('Channel', channelId)).toMatchObject({ name: 'Plans', purgeAt: null });
  });
});

describe('findNextPurgeTime', () => {
  it('returns the earliest purgeAt of any type', () => {
    clock.setTime('2027-03-01T09:00:00.000Z');
    insertDeletedNote();
    clock.advanceTime(millisecondsInDay);
    deleteRecord(store, 'Member', insertTestRecord(store, 'Member').id);

    expect(findNextPurgeTime(store)).toBe(Date.parse('2027-03-31T09:00:00.000Z'));
  });

  it('returns null when every deleted record is purged', () => {
    deleteRecordForever(store, 'Note', insertDeletedNote());

    expect(findNextPurgeTime(store)).toBeNull();
  });
});
