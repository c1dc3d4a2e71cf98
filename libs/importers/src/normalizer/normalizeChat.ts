import {
  BLANK_FIELDS,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
  type FieldsOf,
  type Reaction,
} from '@covey/domain';
import type { SourceChannel, SourceMessage } from '../source/SourceData';
import { fitName } from './fitText';
import { formatOptionalTime, type ImportRecord } from './ImportRecord';
import { locateAsset } from './locateAsset';
import type { NormalizerContext } from './NormalizerContext';
import { resolveMemberships } from './resolveMemberships';
import { splitText } from './splitText';

/** The text of a message whose only content was an attachment that could not be imported. */
export const MISSING_ATTACHMENT_TEXT = '(An attachment that couldn’t be imported)';

const FALLBACK_CHANNEL: SourceChannel = { id: '', name: 'Imported chat' };

function listImportableMessages(context: NormalizerContext): SourceMessage[] {
  return context.dropDuplicates(context.data.messages).filter((message) => {
    if (message.isEncrypted && !context.choices.includesEncryptedMessages) {
      context.warnings.addWarning('encryptedMessage');
      return false;
    }
    const isEmpty = !message.text && !message.gifUrl && !message.assets?.length;
    if (isEmpty) context.warnings.addWarning('emptyEntry');
    return !isEmpty;
  });
}

function resolveReactions(context: NormalizerContext, { reactions }: SourceMessage): Reaction[] {
  if (reactions === undefined) return [];
  const resolved = reactions.map(({ emoji, memberId }) => ({
    emoji,
    memberId: context.members.resolveId(memberId),
  }));
  return [
    ...new Map(resolved.map((reaction) => [reaction.memberId + reaction.emoji, reaction])).values(),
  ];
}

/** A long text and further attachments continue in more messages, one millisecond apart. */
function* splitMessage(
  context: NormalizerContext,
  message: SourceMessage,
  { channelId, replyToId }: Pick<FieldsOf<'Message'>, 'channelId' | 'replyToId'>,
): Generator<ImportRecord> {
  const assets = message.assets?.flatMap((asset) => locateAsset(context, asset) ?? []) ?? [];
  const texts = message.text === null ? [] : splitText(message.text, MAX_MESSAGE_LENGTH);
  if (texts.length > 1) context.warnings.addWarning('longText');
  if (texts.length + assets.length === 0 && !message.gifUrl) texts.push(MISSING_ATTACHMENT_TEXT);
  if (message.time === null) context.warnings.addWarning('undatedMessage');

  const time = message.time ?? context.lastActivityTime ?? context.now;
  const authorMemberId = context.members.resolveId(message.authorId);
  yield {
    type: 'Message',
    id: context.getRecordId('Message', message.id),
    time,
    asset: assets[0],
    fields: {
      channelId,
      authorMemberId,
      text: texts[0] ?? null,
      replyToId,
      attachment: message.gifUrl ? { kind: 'gif', url: message.gifUrl } : null,
      reactions: resolveReactions(context, message),
      editedAt: formatOptionalTime(message.editedAt),
    },
  };
  for (let index = 1; index < Math.max(texts.length, assets.length); index += 1) {
    yield {
      type: 'Message',
      id: context.getRecordId('Message', `${message.id}/${index}`),
      time: time + index,
      asset: assets[index],
      fields: { ...BLANK_FIELDS.Message, channelId, authorMemberId, text: texts[index] ?? null },
    };
  }
}

function normalizeChannel(context: NormalizerContext, channel: SourceChannel): ImportRecord {
  return {
    type: 'Channel',
    id: context.getRecordId('Channel', channel.id),
    time: channel.time,
    fields: {
      name: fitName(context, channel.name, {
        maxLength: MAX_NAME_LENGTH,
        label: 'Channel name',
        rowId: channel.id,
      }),
      memberIds: resolveMemberships(context, channel.memberIds),
    },
  };
}

export function* normalizeChat(context: NormalizerContext): Generator<ImportRecord> {
  const channels = context.dropDuplicates(context.data.channels);
  const channelsById = new Map<string | null, SourceChannel>(
    channels.map((channel) => [channel.id, channel]),
  );
  const messages = listImportableMessages(context);
  const repliedIds = new Set(messages.map(({ replyToId }) => replyToId));
  const replyTargetIds = new Set(messages.map(({ id }) => id).filter((id) => repliedIds.has(id)));

  const orphanCount = messages.filter(({ channelId }) => !channelsById.has(channelId)).length;
  context.warnings.addWarning('orphanMessage', orphanCount);
  if (orphanCount > 0) channels.push(FALLBACK_CHANNEL);
  for (const channel of channels) yield normalizeChannel(context, channel);

  for (const message of messages) {
    const { replyToId } = message;
    const isReply = replyToId !== null && replyToId !== message.id && replyTargetIds.has(replyToId);
    if (replyToId !== null && !isReply) context.warnings.addWarning('orphanReply');
    const channel = channelsById.get(message.channelId) ?? FALLBACK_CHANNEL;
    yield* splitMessage(context, message, {
      channelId: context.getRecordId('Channel', channel.id),
      replyToId: isReply ? context.getRecordId('Message', replyToId) : null,
    });
  }
}
