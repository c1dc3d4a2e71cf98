import { DEFAULT_CHANNEL_ID } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import type { RecordStore } from '../records';
import { createChannel, deleteChannel, updateChannel } from './channelCommands';
import { countChannelMessages, getChannel } from './channelQueries';

const DEFAULT_INPUT = { name: 'System', memberIds: [] };
const PLANS_INPUT = { name: 'Plans', memberIds: [] };

let store: RecordStore;

beforeEach(() => {
  store = createTestStore();
});

it('trims the name of a new channel', () => {
  const { id } = createChannel(store, { name: ' Plans ', memberIds: [] });

  expect(getChannel(store, id)?.name).toBe('Plans');
});

it.each([
  [' ', 'Enter a name for the channel.'],
  ['a'.repeat(61), 'Use 60 characters or fewer.'],
])('refuses the name "%s"', (name, expectedMessage) => {
  expect(() => createChannel(store, { name, memberIds: [] })).toThrow(expectedMessage);
});

it('keeps a member who was added while the form was open', () => {
  const { id } = createChannel(store, PLANS_INPUT);
  const memberIds = [insertTestRecord(store, 'Member').id];
  store.updateRecord('Channel', id, { memberIds });

  updateChannel(store, id, { ...PLANS_INPUT, name: 'Trips' }, PLANS_INPUT);

  expect(getChannel(store, id)).toMatchObject({ name: 'Trips', memberIds });
});

it('restores the messages of a channel that was deleted while the form was open', async () => {
  const { id } = createChannel(store, PLANS_INPUT);
  insertTestRecord(store, 'Message', { channelId: id, text: 'Hello' });
  await deleteChannel(store, id);

  updateChannel(store, id, { ...PLANS_INPUT, name: 'Trips' }, PLANS_INPUT);

  expect(countChannelMessages(store, id)).toBe(1);
});

it('deletes a channel together with its messages', async () => {
  const { id } = createChannel(store, PLANS_INPUT);
  insertTestRecord(store, 'Message', { channelId: id });

  await deleteChannel(store, id);

  expect(getChannel(store, id)).toBeNull();
  expect(countChannelMessages(store, id)).toBe(0);
});

describe('the default channel', () => {
  it('can be renamed', () => {
    updateChannel(store, DEFAULT_CHANNEL_ID, PLANS_INPUT, DEFAULT_INPUT);

    expect(getChannel(store, DEFAULT_CHANNEL_ID)?.name).toBe('Plans');
  });

  it('cannot be limited to some members', () => {
    const input = { ...DEFAULT_INPUT, memberIds: [insertTestRecord(store, 'Member').id] };

    expect(() => updateChannel(store, DEFAULT_CHANNEL_ID, input, DEFAULT_INPUT)).toThrow(
      'This channel is always for everyone.',
    );
  });

  it('cannot be deleted', async () => {
    await expect(deleteChannel(store, DEFAULT_CHANNEL_ID)).rejects.toThrow('This channel stays');
  });
});
