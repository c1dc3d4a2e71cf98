import { z } from 'zod';
import { groupItems } from '../../parsing/collections';
import { readObject, type JsonObject } from '../../parsing/jsonValues';
import { readRows } from '../../parsing/readRows';
import { StreamedCollection } from '../../parsing/StreamedCollection';
import { optionalText, optionalTime, requiredText, textList } from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import { COVEY_APP_ID } from '../../source/appIds';
import type { SourceData, SourceMessage } from '../../source/SourceData';
import type { AssetLookup } from './readAssets';
import { createExtensionSchema, recordSchema } from './sharedSchemas';

const conversationSchema = recordSchema.extend({
  title: optionalText,
  description: optionalText,
  participant_member_ids: textList,
});

const messageSchema = recordSchema.extend({
  conversation_id: optionalText,
  author_member_id: optionalText,
  body: optionalText,
  edited_at: optionalTime,
  reply_to_message_id: optionalText,
  attachment_asset_ids: textList,
  extensions: createExtensionSchema(COVEY_APP_ID, z.object({ gif_url: optionalText })),
});

const attachmentSchema = z.object({ message_id: requiredText, asset_id: requiredText });
const reactionSchema = z.object({
  message_id: requiredText,
  member_id: optionalText,
  value: requiredText,
});

export const CONVERSATION_MESSAGES = new StreamedCollection(
  'chat.messages',
  messageSchema,
  (row, { idPool }): SourceMessage & { assetIds?: string[] } => ({
    id: row.id,
    channelId: idPool.internString(row.conversation_id),
    authorId: idPool.internString(row.author_member_id),
    text: row.body,
    time: row.created_at,
    editedAt: row.edited_at,
    replyToId: row.reply_to_message_id,
    gifUrl: row.extensions.gif_url,
    // An empty array in each message would add a fifth to the memory of a long history.
    assetIds: row.attachment_asset_ids.length > 0 ? row.attachment_asset_ids : undefined,
  }),
);

export function readChat(
  file: JsonObject,
  getAsset: AssetLookup,
  warnings: WarningCounter,
): Pick<SourceData, 'channels' | 'messages'> {
  const chat = readObject(file.chat);
  const attachments = readRows(chat.attachments, attachmentSchema, warnings);
  const reactions = readRows(chat.reactions, reactionSchema, warnings);
  const attachmentsByMessageId = groupItems(attachments, (row) => row.message_id);
  const reactionsByMessageId = groupItems(reactions, (row) => row.message_id);

  const messages = CONVERSATION_MESSAGES.readRows(chat.messages, warnings);
  for (const message of messages) {
    const linkedIds = attachmentsByMessageId.get(message.id)?.map((link) => link.asset_id) ?? [];
    const assetIds = [...(message.assetIds ?? []), ...linkedIds];
    if (assetIds.length > 0) message.assets = [...new Set(assetIds)].map(getAsset);
    const reactionRows = reactionsByMessageId.get(message.id);
    if (reactionRows === undefined) continue;
    message.reactions = reactionRows.map((row) => ({ memberId: row.member_id, emoji: row.value }));
  }

  return {
    channels: readRows(chat.conversations, conversationSchema, warnings).map((row) => ({
      id: row.id,
      name: row.title,
      description: row.description,
      memberIds: row.participant_member_ids,
      time: row.created_at,
    })),
    messages,
  };
}
