import { z } from 'zod';
import { groupItems } from '../../parsing/collections';
import { readObject, type JsonObject } from '../../parsing/jsonValues';
import { iterateValidRows, readRows } from '../../parsing/readRows';
import { optionalText, optionalTime, requiredText, textList } from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import { COVEY_APP_ID } from '../../source/appIds';
import type { SourceData } from '../../source/SourceData';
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

  return {
    channels: readRows(chat.conversations, conversationSchema, warnings).map((row) => ({
      id: row.id,
      name: row.title,
      description: row.description,
      memberIds: row.participant_member_ids,
      time: row.created_at,
    })),
    messages: Array.from(iterateValidRows(chat.messages, messageSchema, warnings), (row) => {
      const linkedAssetIds = attachmentsByMessageId.get(row.id)?.map((link) => link.asset_id) ?? [];
      return {
        id: row.id,
        channelId: row.conversation_id,
        authorId: row.author_member_id,
        text: row.body,
        time: row.created_at,
        editedAt: row.edited_at,
        replyToId: row.reply_to_message_id,
        assets: [...new Set([...row.attachment_asset_ids, ...linkedAssetIds])].map(getAsset),
        gifUrl: row.extensions.gif_url,
        reactions: reactionsByMessageId
          .get(row.id)
          ?.map((link) => ({ memberId: link.member_id, emoji: link.value })),
      };
    }),
  };
}
