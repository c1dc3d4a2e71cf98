import { z } from 'zod';
import { idSchema, MAX_NAME_LENGTH } from '../records';
import { createRequiredTextSchema } from '../validation';

export const channelInputSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name for the channel.'),
  memberIds: z.array(idSchema),
});

export type ChannelInput = z.input<typeof channelInputSchema>;
