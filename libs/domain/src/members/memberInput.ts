import { z } from 'zod';
import {
  attachmentNameSchema,
  colorSchema,
  getPresetColor,
  idSchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  type Member,
} from '../records';
import { createOptionalTextSchema, createRequiredTextSchema } from '../validation';
import { customFieldValuesSchema } from './customFields';
import { rolesSchema } from './roles';

export const MAX_PRONOUNS_LENGTH = 100;

export const memberInputSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.'),
  pronouns: createOptionalTextSchema(MAX_PRONOUNS_LENGTH),
  description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
  roles: rolesSchema,
  color: colorSchema,
  emoji: createOptionalTextSchema(MAX_NAME_LENGTH),
  avatarPath: attachmentNameSchema.nullable(),
  customFields: customFieldValuesSchema,
  isCustomFront: z.boolean(),
  /** Stored in the `memberIds` of each group. */
  groupIds: z.array(idSchema),
});

export type MemberInput = z.input<typeof memberInputSchema>;

export function buildNewMemberInput(existingMemberCount: number): MemberInput {
  return {
    name: '',
    pronouns: null,
    description: null,
    roles: [],
    color: getPresetColor(existingMemberCount),
    emoji: null,
    avatarPath: null,
    customFields: [],
    isCustomFront: false,
    groupIds: [],
  };
}

export function buildMemberInput(member: Member, groupIds: string[]): MemberInput {
  return {
    name: member.name,
    pronouns: member.pronouns,
    description: member.description,
    roles: member.roles,
    color: member.color,
    emoji: member.emoji,
    avatarPath: member.avatarPath,
    customFields: member.customFields,
    isCustomFront: member.isCustomFront,
    groupIds,
  };
}
