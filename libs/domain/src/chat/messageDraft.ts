import { z } from 'zod';
import { idSchema, RECORD_SCHEMAS } from '../records';

export const messageDraftSchema = z.object({
  text: z.string(),
  /** Null follows the current fronter. */
  speakerId: idSchema.nullable(),
  replyToId: idSchema.nullable(),
  attachment: RECORD_SCHEMAS.Message.shape.attachment,
});

export type MessageDraft = z.infer<typeof messageDraftSchema>;

export const EMPTY_MESSAGE_DRAFT: MessageDraft = {
  text: '',
  speakerId: null,
  replyToId: null,
  attachment: null,
};

export function isMessageDraftSendable({ text, attachment }: MessageDraft): boolean {
  return text.trim() !== '' || attachment !== null;
}

/** Ignores `speakerId`, which would otherwise replace the fronter whenever the thread opens. */
export function isMessageDraftEmpty(draft: MessageDraft): boolean {
  return !isMessageDraftSendable(draft) && draft.replyToId === null;
}
