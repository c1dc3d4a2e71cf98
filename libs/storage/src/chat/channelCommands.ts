import {
  channelInputSchema,
  DEFAULT_CHANNEL_ID,
  parseInput,
  ValidationError,
  type Channel,
  type ChannelInput,
} from '@covey/domain';
import {
  listDeleteWrites,
  restoreRecord,
  runWritesInBatches,
  type RecordStore,
  type WriteProgressListener,
} from '../records';

export function createChannel(store: RecordStore, input: ChannelInput): Channel {
  return store.createRecord('Channel', parseInput(channelInputSchema, input));
}

export function updateChannel(
  store: RecordStore,
  channelId: string,
  input: ChannelInput,
  baseline: ChannelInput,
): Channel {
  const values = parseInput(channelInputSchema, input);
  if (channelId === DEFAULT_CHANNEL_ID && values.memberIds.length > 0) {
    throw new ValidationError('This channel is always for everyone.', 'memberIds');
  }
  return store.runTransaction(() => {
    // An edit alone would restore a channel that another device deleted, but not its messages.
    restoreRecord(store, 'Channel', channelId);
    return store.updateRecord('Channel', channelId, values, baseline);
  });
}

export async function deleteChannel(
  store: RecordStore,
  channelId: string,
  onProgress?: WriteProgressListener,
): Promise<void> {
  if (channelId === DEFAULT_CHANNEL_ID) {
    throw new ValidationError('This channel stays, so everyone has a place to talk.');
  }
  await runWritesInBatches(store, () => listDeleteWrites(store, 'Channel', channelId), onProgress);
}
