import { getMessagePreview, type Message } from '@covey/domain';
import { findPage, type Page, type PageRequest } from '../queries';
import type { RecordReader } from '../records';

/** Where a thread is split into the older and the newer list, which page independently. */
export interface ThreadPosition {
  channelId: string;
  /** Epoch milliseconds, or null for the end of the thread. */
  anchorTime: number | null;
}

export interface MessageQuote {
  authorMemberId: string;
  preview: string;
}

export function getMessage(reader: RecordReader, messageId: string): Message | null {
  return reader.getRecord('Message', messageId);
}

/** Returns null for a message of another channel, whose members may differ. */
export function getMessageQuote(
  reader: RecordReader,
  channelId: string,
  messageId: string,
): MessageQuote | null {
  const message = getMessage(reader, messageId);
  if (message?.channelId !== channelId) return null;
  return { authorMemberId: message.authorMemberId, preview: getMessagePreview(message) };
}

/** Returns the messages at or before `anchorTime`, newest first. */
export function listOlderMessages(
  reader: RecordReader,
  { cursor, limit }: PageRequest,
  { channelId, anchorTime }: ThreadPosition,
): Page<Message> {
  const initialCursor = anchorTime === null ? null : anchorTime + 1;
  const query = { timeColumn: 'createdAt', where: { channelId } } as const;
  return findPage(reader, 'Message', query, { cursor: cursor ?? initialCursor, limit });
}

/** Returns the messages after `anchorTime`, oldest first. */
export function listNewerMessages(
  reader: RecordReader,
  { cursor, limit }: PageRequest,
  { channelId, anchorTime }: ThreadPosition,
): Page<Message> {
  if (anchorTime === null) return { records: [], nextCursor: null };
  const query = { timeColumn: 'createdAt', where: { channelId }, direction: 'asc' } as const;
  return findPage(reader, 'Message', query, { cursor: cursor ?? anchorTime, limit });
}
