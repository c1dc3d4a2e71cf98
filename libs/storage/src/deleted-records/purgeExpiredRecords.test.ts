import { randomUUID } from 'node:crypto';
import { mergeRecord } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore, TestClock } from '@covey/test/storage/createTestStore';
import { millisecondsInDay } from 'date-fns/constants';
import { countPendingChanges, saveSyncState } from '../outbox';
import { deleteRecord, deleteRecordForever, WRITE_BATCH_SIZE, type RecordStore } from '../records';
import { findNextPurgeTime, purgeExpiredRecords, runScheduledPurge } from './purgeExpiredRecords';

const RETENTION_MS = 30 * millisecondsInDay;

let clock: TestClock;
let store: RecordStore;

function insertDeletedNote() {
  const { id } = insertTestRecord(store, 'Note', { title: 'Secret', body: 'Secret' });
  deleteRecord(store, 'Note', id);
  return id;
}

function insertOrphanedMessage() {
  const channel = insertTestRecord(store, 'Channel');
  deleteRecordForever(store, 'Channel', channel.id);
  return insertTestRecord(store, 'Message', { channelId: channel.id, text: 'Secret' });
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

  it('erases a live message under a purged channel', () => {
    const { id } = insertOrphanedMessage();

    purgeExpiredRecords(store);

    expect(store.getRow('Message', id)).toMatchObject({
      text: null,
      searchText: '',
      deleted: true,
      isRestorable: false,
    });
  });

  it('keeps a live message under a channel that can still be restored', () => {
    const channel = insertTestRecord(store, 'Channel');
    deleteRecord(store, 'Channel', channel.id);
    const message = insertTestRecord(store, 'Message', { channelId: channel.id, text: 'Late' });

    purgeExpiredRecords(store);

    expect(store.getRecord('Message', message.id)).toEqual(message);
  });

  it('gives an orphaned message a tombstone that loses to the copy of another device', () => {
    const message = insertOrphanedMessage();

    purgeExpiredRecords(store);

    expect(mergeRecord(message, store.requireRecordOrTombstone('Message', message.id))).toEqual(
      message,
    );
  });

  it('adds no outbox entry', () => {
    insertDeletedNote();
    insertOrphanedMessage();
    joinSyncGroup();
    clock.advanceTime(RETENTION_MS);

    purgeExpiredRecords(store);

    expect(countPendingChanges(store)).toBe(0);
  });
});

describe('runScheduledPurge', () => {
  it('purges one batch, with the messages before their channel', () => {
    const channelId = insertTestRecord(store, 'Channel', { name: 'Plans' }).id;
    store.runTransaction(() =>
      Array.from({ length: WRITE_BATCH_SIZE + 1 }, () =>
        insertTestRecord(store, 'Message', { channelId }),
      ),
    );
    deleteRecord(store, 'Channel', channelId);
    clock.advanceTime(RETENTION_MS);

    runScheduledPurge(store);

    expect(store.countRecords('Message', { channelId, deleted: true })).toBe(1);
    expect(store.getRow('Channel', channelId)?.name).toBe('Plans');
  });

  it('erases an orphaned message outside a sync group', () => {
    const { id } = insertOrphanedMessage();

    runScheduledPurge(store);

    expect(store.getRow('Message', id)?.text).toBeNull();
  });

  it('keeps an orphaned message in a sync group', () => {
    const { id } = insertOrphanedMessage();
    joinSyncGroup();

    runScheduledPurge(store);

    expect(store.getRow('Message', id)?.text).toBe('Secret');
  });

  it('erases an expired record in a sync group', () => {
    const noteId = insertDeletedNote();
    joinSyncGroup();
    clock.advanceTime(RETENTION_MS);

    runScheduledPurge(store);

    expect(store.getRow('Note', noteId)?.body).toBe('');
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
