import { DEFAULT_CHANNEL_ID } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { deleteRecord, type RecordStore } from '../records';
import { countUnsearchedChannels, searchChannelMessages, searchMessages } from './messageSearch';

const FIRST_PAGE = { cursor: null, limit: 10 };

let store: RecordStore;
let junoId: string;
let channelId: string;

beforeEach(() => {
  store = createTestStore();
  junoId = insertTestRecord(store, 'Member', { name: 'Juno' }).id;
  channelId = insertTestRecord(store, 'Channel', { name: 'Night owls', memberIds: [junoId] }).id;
  insertTestRecord(store, 'Message', { channelId, text: 'Midnight tea' });
});

it('searches a channel while one of its members fronts', () => {
  insertTestRecord(store, 'FrontSession', { memberId: junoId });

  expect(searchMessages(store, FIRST_PAGE, ['tea']).records).toMatchObject([
    { text: 'Midnight tea', parentId: channelId, channelName: 'Night owls' },
  ]);
});

it('excludes a channel that no fronter belongs to', () => {
  insertTestRecord(store, 'FrontSession', { memberId: insertTestRecord(store, 'Member').id });

  expect(searchMessages(store, FIRST_PAGE, ['tea']).records).toEqual([]);
});

it('counts the excluded channels', () => {
  expect(countUnsearchedChannels(store)).toBe(1);
});

it('searches only unrestricted channels while no one fronts', () => {
  insertTestRecord(store, 'Message', { channelId: DEFAULT_CHANNEL_ID, text: 'Morning tea' });

  expect(searchMessages(store, FIRST_PAGE, ['tea']).records).toMatchObject([
    { text: 'Morning tea' },
  ]);
});

it('excludes a message that arrived after its channel was deleted', () => {
  const deletedChannelId = insertTestRecord(store, 'Channel').id;
  deleteRecord(store, 'Channel', deletedChannelId);
  insertTestRecord(store, 'Message', { channelId: deletedChannelId, text: 'Late coffee' });

  expect(searchMessages(store, FIRST_PAGE, ['coffee']).records).toEqual([]);
});

it('limits a channel search to that channel', () => {
  insertTestRecord(store, 'Message', { channelId: DEFAULT_CHANNEL_ID, text: 'Morning tea' });

  expect(searchChannelMessages(store, FIRST_PAGE, channelId, ['tea']).records).toMatchObject([
    { text: 'Midnight tea' },
  ]);
});
