import { messageDraftSchema, type MessageDraft } from '@covey/domain';
import { getDraftId, getLocalValue, type LocalValueKey, type RecordReader } from '../records';

export function getMessageDraftKey(channelId: string): LocalValueKey<MessageDraft> {
  return { table: 'Draft', id: getDraftId('Channel', channelId), schema: messageDraftSchema };
}

export function getMessageDraft(reader: RecordReader, channelId: string): MessageDraft | null {
  return getLocalValue(reader, getMessageDraftKey(channelId));
}
