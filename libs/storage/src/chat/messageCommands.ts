import {
  messageInputSchema,
  newMessageInputSchema,
  parseInput,
  toggleReaction,
  ValidationError,
  type Message,
  type MessageInput,
  type Reaction,
} from '@covey/domain';
import { setLocalValue, type RecordReader, type RecordStore } from '../records';
import { canSpeakInChannel, getChannel } from './channelQueries';
import { getMessageDraftKey } from './messageDrafts';
import { getMessage } from './messageQueries';

function assertCanSpeak(reader: RecordReader, channelId: string, memberId: string): void {
  const channel = getChannel(reader, channelId);
  if (channel === null) throw new ValidationError('This channel was deleted.');
  if (!canSpeakInChannel(reader, channel, memberId)) {
    throw new ValidationError('Choose someone who is in this channel.');
  }
}

/** An update would restore a message that another device has deleted. */
function requireMessage(reader: RecordReader, messageId: string): Message {
  const message = getMessage(reader, messageId);
  if (message === null) throw new ValidationError('That message was deleted.');
  return message;
}

/** Stores the message and deletes the channel's draft in one transaction. */
export function sendMessage(store: RecordStore, channelId: string, input: MessageInput): Message {
  const values = parseInput(newMessageInputSchema, input);
  assertCanSpeak(store, channelId, values.authorMemberId);
  return store.runTransaction(() => {
    setLocalValue(store, getMessageDraftKey(channelId), null);
    return store.createRecord('Message', { ...values, channelId, reactions: [], editedAt: null });
  });
}

/** Sets `editedAt` if the text or the author changes. */
export function editMessage(
  store: RecordStore,
  messageId: string,
  changes: Partial<Pick<MessageInput, 'text' | 'authorMemberId'>>,
): void {
  const message = requireMessage(store, messageId);
  const { text, authorMemberId } = parseInput(messageInputSchema, { ...message, ...changes });
  const isAuthorChanged = authorMemberId !== message.authorMemberId;
  if (!isAuthorChanged && text === message.text) return;

  if (isAuthorChanged) assertCanSpeak(store, message.channelId, authorMemberId);
  const editedAt = store.getNow().toISOString();
  store.updateRecord('Message', messageId, { text, authorMemberId, editedAt });
}

export function toggleMessageReaction(
  store: RecordStore,
  messageId: string,
  reaction: Reaction,
): void {
  const { channelId, reactions } = requireMessage(store, messageId);
  assertCanSpeak(store, channelId, reaction.memberId);
  store.updateRecord('Message', messageId, { reactions: toggleReaction(reactions, reaction) });
}
