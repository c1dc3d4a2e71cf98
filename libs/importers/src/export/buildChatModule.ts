import { deriveId, getAttachmentName, SYSTEM_ID, type Message } from '@covey/domain';
import type { RecordReader } from '@covey/storage';
import { StreamedArray } from './iterateJsonText';
import { iterateRows } from './iterateRows';

// `JSON.stringify` omits an undefined field, which keeps a long chat history small.
function convertMessage(message: Message): object {
  const { attachment } = message;
  const attachmentName = getAttachmentName(message);
  return {
    id: message.id,
    conversation_id: message.channelId,
    author_member_id: message.authorMemberId,
    body: message.text ?? '',
    created_at: message.createdAt,
    edited_at: message.editedAt ?? undefined,
    reply_to_message_id: message.replyToId ?? undefined,
    attachment_asset_ids: attachmentName === null ? undefined : [attachmentName],
    extensions: attachment?.kind === 'gif' ? { covey: { gif_url: attachment.url } } : undefined,
  };
}

function* iterateReactionRows(reader: RecordReader): Generator<object> {
  const where = { reactions: { not: JSON.stringify([]) } };
  for (const { id } of reader.findRows('Message', { where, select: ['id'] })) {
    for (const { memberId, emoji } of reader.getRecord('Message', id)?.reactions ?? []) {
      yield {
        id: deriveId(id, memberId, emoji),
        message_id: id,
        member_id: memberId,
        value: emoji,
      };
    }
  }
}

export function buildChatModule(reader: RecordReader): object {
  return {
    conversations: reader.findRecords('Channel').map((channel) => ({
      id: channel.id,
      system_id: SYSTEM_ID,
      kind: 'internal_chat',
      title: channel.name,
      participant_member_ids: channel.memberIds,
      created_at: channel.createdAt,
    })),
    messages: new StreamedArray(iterateRows(reader, 'Message', convertMessage)),
    reactions: new StreamedArray(iterateReactionRows(reader)),
  };
}
