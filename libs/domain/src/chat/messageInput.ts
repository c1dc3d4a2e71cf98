import { z } from 'zod';
import { idSchema, MAX_MESSAGE_LENGTH, RECORD_SCHEMAS } from '../records';
import { createOptionalTextSchema } from '../validation';
import { MAX_VOICE_DURATION_SEC } from './voiceMessages';

export const messageInputSchema = z
  .object({
    authorMemberId: idSchema,
    text: createOptionalTextSchema(MAX_MESSAGE_LENGTH),
    replyToId: idSchema.nullable(),
    attachment: RECORD_SCHEMAS.Message.shape.attachment,
  })
  .refine(({ text, attachment }) => text !== null || attachment !== null, {
    error: 'Write a message first.',
    path: ['text'],
  });

/** The duration limit applies only here, so an imported longer recording stays editable. */
export const newMessageInputSchema = messageInputSchema.refine(
  ({ attachment }) =>
    attachment?.kind !== 'voice' || attachment.durationSec <= MAX_VOICE_DURATION_SEC,
  'A voice message can be up to 5 minutes long.',
);

export type MessageInput = z.input<typeof messageInputSchema>;
