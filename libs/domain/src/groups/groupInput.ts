import { z } from 'zod';
import { colorSchema, getPresetColor, idSchema, MAX_NAME_LENGTH } from '../records';
import { createRequiredTextSchema } from '../validation';

export const groupInputSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.'),
  color: colorSchema,
  parentId: idSchema.nullable(),
  memberIds: z.array(idSchema),
});

export type GroupInput = z.input<typeof groupInputSchema>;

export function buildNewGroupInput(existingGroupCount: number): GroupInput {
  return { name: '', color: getPresetColor(existingGroupCount), parentId: null, memberIds: [] };
}
