import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../records';
import { createRequiredTextSchema } from '../validation';

export const systemInputSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name. You can change it any time.'),
});

export type SystemInput = z.input<typeof systemInputSchema>;
