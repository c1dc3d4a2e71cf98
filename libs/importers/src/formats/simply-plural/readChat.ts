import { toByteArray } from 'base64-js';
import { z } from 'zod';
import { decodeUtf8 } from '../../files/decodeUtf8';
import {
  listRows,
  listSortedEntries,
  readArray,
  readObject,
  type JsonObject,
} from '../../parsing/jsonValues';
import { readRows } from '../../parsing/readRows';
import { StreamedCollection, type RowContext } from '../../parsing/StreamedCollection';
import { optionalText, optionalTime, readText, requiredText } from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import type { SourceData, SourceMessage } from '../../source/SourceData';

const BASE64_PATTERN = /^[A-Za-z\d+/]*={0,2}$/;

const channelSchema = z.object({ _id: requiredText, name: optionalText, desc: optionalText });

const messageSchema = z.object({
  _id: requiredText,
  channel: optionalText,
  writer: optionalText,
  sender: optionalText,
  message: optionalText,
  writtenAt: optionalTime,
  timestamp: optionalTime,
  updatedAt: optionalTime,
  replyTo: optionalText,
  iv: optionalText,
});

function convertMessage(
  row: z.output<typeof messageSchema>,
  { idPool }: RowContext,
): SourceMessage {
  return {
    id: row._id,
    channelId: idPool.internString(row.channel),
    authorId: idPool.internString(row.writer ?? row.sender),
    text: row.message,
    time: row.writtenAt ?? row.timestamp ?? row.updatedAt,
    editedAt: row.updatedAt === row.writtenAt ? null : row.updatedAt,
    replyToId: row.replyTo,
    isEncrypted: row.iv !== null,
  };
}

export const CHAT_MESSAGES = new StreamedCollection('chatMessages', messageSchema, convertMessage);

function isBase64(text: string): boolean {
  return text.length % 4 === 0 && BASE64_PATTERN.test(text);
}

function isEncodedText(base64: string): boolean {
  const text = decodeUtf8(toByteArray(base64));
  return !text.includes('\ufffd') && readText(text) === text;
}

/**
 * Files from before March 2026 hold ciphertext. Later ones keep `iv` beside the plaintext. The whole
 * file decides, because a single message such as "test" is valid base64.
 */
function isChatEncrypted(file: JsonObject, messages: SourceMessage[]): boolean {
  if ('dataExports' in file) return false;
  const texts = messages.flatMap(({ isEncrypted, text }) => (isEncrypted ? (text ?? []) : []));
  return texts.every(isBase64) && !texts.every(isEncodedText);
}

/** `messages` is chat only as a map of channel id to rows. As an array it holds announcements. */
function listChannelKeyedRows(file: JsonObject): unknown[] {
  return listSortedEntries(file.messages).flatMap(([channel, rows]) =>
    readArray(rows).map((row) => ({ channel, ...readObject(row) })),
  );
}

export function readChat(
  file: JsonObject,
  warnings: WarningCounter,
): Pick<SourceData, 'channels' | 'messages'> {
  const rows = [...listRows(file.chatMessages), ...listChannelKeyedRows(file)];
  const messages = CHAT_MESSAGES.readRows(rows, warnings);
  if (!isChatEncrypted(file, messages)) {
    for (const message of messages) message.isEncrypted = false;
  }
  warnings.addWarning('channelCategory', listRows(file.channelCategories).length);

  return {
    channels: readRows(file.channels, channelSchema, warnings).map((row) => ({
      id: row._id,
      name: row.name,
      description: row.desc,
    })),
    messages,
  };
}
