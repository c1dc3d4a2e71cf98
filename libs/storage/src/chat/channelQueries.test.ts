import { DEFAULT_CHANNEL_ID } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { deleteRecord, type RecordStore } from '../records';
import { findSpeakerId, listChannelSummaries } from './channelQueries';

let store: RecordStore;
let atlasId: string;
let beeId: string;

const startFront = (memberId: string, isCofront = false) =>
  insertTestRecord(store, 'FrontSession', { memberId, isCofront });
const insertChannel = (name: string, memberIds: string[] = []) =>
  insertTestRecord(store, 'Channel', { name, memberIds });
const insertMessage = (channelId: string, text: string, date = '2027-01-08') =>
  insertTestRecord(store, 'Message', { channelId, text, createdAt: `${date}T12:00:00.000Z` });

beforeEach(() => {
  store = createTestStore();
  atlasId = insertTestRecord(store, 'Member').id;
  beeId = insertTestRecord(store, 'Member').id;
});

describe('listChannelSummaries', () => {
  it('lists only the empty System channel on a new device', () => {
    expect(listChannelSummaries(store)).toMatchObject([{ name: 'System', lastMessage: null }]);
  });

  it('lists the default channel first, then the others by latest message', () => {
    insertMessage(insertChannel('Older').id, 'a', '2027-01-06');
    insertMessage(insertChannel('Newer').id, 'b', '2027-01-07');

    expect(listChannelSummaries(store).map(({ name }) => name)).toEqual([
      'System',
      'Newer',
      'Older',
    ]);
  });

  it('previews the latest message that is not deleted', () => {
    insertMessage(DEFAULT_CHANNEL_ID, 'First', '2020-01-06');
    insertMessage(DEFAULT_CHANNEL_ID, 'Second', '2020-01-07');
    deleteRecord(store, 'Message', insertMessage(DEFAULT_CHANNEL_ID, 'Third').id);

    expect(listChannelSummaries(store)[0]?.lastMessage?.preview).toBe('Second');
  });

  it('previews a channel whose last message is older than 100 messages of another', () => {
    insertMessage(insertChannel('Inactive').id, 'Old', '2020-01-06');
    store.runTransaction(() => {
      for (let index = 0; index < 100; index++) insertMessage(DEFAULT_CHANNEL_ID, 'New');
    });

    expect(listChannelSummaries(store)[1]?.lastMessage?.preview).toBe('Old');
  });

  it('has no preview for a channel that no fronter belongs to', () => {
    insertMessage(insertChannel('Private', [beeId]).id, 'Secret');
    startFront(atlasId);

    expect(listChannelSummaries(store)[1]).toMatchObject({ isVisible: false, lastMessage: null });
  });

  it('previews a channel that a co-fronter belongs to', () => {
    insertMessage(insertChannel('Private', [beeId]).id, 'Secret');
    startFront(atlasId);
    startFront(beeId, true);

    expect(listChannelSummaries(store)[1]?.lastMessage?.preview).toBe('Secret');
  });
});

describe('findSpeakerId', () => {
  it('defaults to the main fronter', () => {
    startFront(beeId, true);
    startFront(atlasId);

    expect(findSpeakerId(store, insertChannel('Plans'), null)).toBe(atlasId);
  });

  it('defaults to a co-fronter when the main fronter is not in the channel', () => {
    startFront(atlasId);
    startFront(beeId, true);

    expect(findSpeakerId(store, insertChannel('Private', [beeId]), null)).toBe(beeId);
  });

  it('returns null when nobody is fronting', () => {
    expect(findSpeakerId(store, insertChannel('Plans'), null)).toBeNull();
  });

  it('prefers the chosen member to the fronter', () => {
    startFront(atlasId);

    expect(findSpeakerId(store, insertChannel('Plans'), beeId)).toBe(beeId);
  });

  it('ignores a chosen member who was deleted', () => {
    startFront(atlasId);
    deleteRecord(store, 'Member', beeId);

    expect(findSpeakerId(store, insertChannel('Plans'), beeId)).toBe(atlasId);
  });
});
