import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore, TestClock } from '@covey/test/storage/createTestStore';
import { listFronterIds } from '../front';
import { deleteRecord, type RecordStore } from '../records';
import { purgeDeletedRecord, restoreDeletedRecord } from './deletedRecordCommands';

let clock: TestClock;
let store: RecordStore;

/** Deletes the message "Earlier", and then its channel with the message "Together". */
function insertDeletedChannel() {
  const channelId = insertTestRecord(store, 'Channel', { name: 'Plans' }).id;
  const earlierMessageId = insertTestRecord(store, 'Message', { channelId, text: 'Earlier' }).id;
  insertTestRecord(store, 'Message', { channelId, text: 'Together' });
  deleteRecord(store, 'Message', earlierMessageId);
  clock.advanceTime(1000);
  deleteRecord(store, 'Channel', channelId);
  return { channelId, earlierMessageId };
}

const listMessageTexts = (deleted = false) =>
  store
    .findRecords('Message', { where: { deleted } })
    .map(({ text }) => text)
    .sort();

beforeEach(() => {
  clock = new TestClock();
  store = createTestStore(clock);
});

describe('restoreDeletedRecord', () => {
  it('restores a channel with only the messages that were deleted with it', async () => {
    await restoreDeletedRecord(store, 'Channel', insertDeletedChannel().channelId);

    expect(listMessageTexts()).toEqual(['Together']);
  });

  it('restores the deleted channel of a message', async () => {
    const { channelId, earlierMessageId } = insertDeletedChannel();

    await restoreDeletedRecord(store, 'Message', earlierMessageId);

    expect(store.getRecord('Channel', channelId)?.name).toBe('Plans');
    expect(listMessageTexts()).toEqual(['Earlier', 'Together']);
  });

  it('restores the deleted session of a comment', async () => {
    const sessionId = insertTestRecord(store, 'FrontSession').id;
    const commentId = insertTestRecord(store, 'FrontComment', { sessionId }).id;
    deleteRecord(store, 'FrontComment', commentId);
    clock.advanceTime(1000);
    deleteRecord(store, 'FrontSession', sessionId);

    await restoreDeletedRecord(store, 'FrontComment', commentId);

    expect([store.countRecords('FrontSession'), store.countRecords('FrontComment')]).toEqual([
      1, 1,
    ]);
  });

  it('restores a habit with its completions', async () => {
    const habitId = insertTestRecord(store, 'Habit').id;
    insertTestRecord(store, 'HabitCompletion', { habitId });
    deleteRecord(store, 'Habit', habitId);

    await restoreDeletedRecord(store, 'Habit', habitId);

    expect(store.countRecords('HabitCompletion', { habitId })).toBe(1);
  });

  it('does not reopen a session after a later switch', async () => {
    const { id } = insertTestRecord(store, 'FrontSession', { start: '2027-01-08T09:00:00.000Z' });
    deleteRecord(store, 'FrontSession', id);
    const memberId = insertTestRecord(store, 'Member').id;
    insertTestRecord(store, 'FrontSession', { memberId, start: '2027-01-08T11:00:00.000Z' });

    await restoreDeletedRecord(store, 'FrontSession', id);

    expect(listFronterIds(store)).toEqual([memberId]);
  });

  it('refuses a purged record', async () => {
    const { channelId } = insertDeletedChannel();
    await purgeDeletedRecord(store, 'Channel', channelId);

    await expect(restoreDeletedRecord(store, 'Channel', channelId)).rejects.toThrow(
      'That was deleted forever',
    );
  });
});

describe('purgeDeletedRecord', () => {
  it('erases every message of a channel, whenever it was deleted', async () => {
    await purgeDeletedRecord(store, 'Channel', insertDeletedChannel().channelId);

    expect(listMessageTexts(true)).toEqual([null, null]);
  });

  it('refuses a record that is not deleted', async () => {
    const { id } = insertTestRecord(store, 'Note');

    await expect(purgeDeletedRecord(store, 'Note', id)).rejects.toThrow('That was just restored');
  });
});
