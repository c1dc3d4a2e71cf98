import { startOfMinute } from 'date-fns/startOfMinute';
import { subHours } from 'date-fns/subHours';
import { z } from 'zod';
import { idSchema, MAX_MESSAGE_LENGTH, timestampSchema } from '../records';
import { createOptionalTextSchema, createRequiredTextSchema, ValidationError } from '../validation';

export const MAX_FRONT_TEXT_LENGTH = MAX_MESSAGE_LENGTH;

export const frontNoteSchema = createOptionalTextSchema(MAX_FRONT_TEXT_LENGTH);

export const switchInputSchema = z.object({
  /** The first is the main fronter. */
  memberIds: z.array(idSchema).min(1, 'Choose who’s fronting.'),
  /** Adds the members without ending the open sessions. */
  isCofront: z.boolean().default(false),
  /** Null means now. */
  start: timestampSchema.nullable().default(null),
  note: frontNoteSchema.default(null),
});

export const frontSessionInputSchema = z
  .object({
    memberId: z.string().min(1, 'Choose who was fronting.'),
    start: timestampSchema,
    end: timestampSchema.nullable(),
    isCofront: z.boolean(),
    note: frontNoteSchema,
  })
  .refine(({ start, end }) => end === null || end > start, {
    path: ['end'],
    error: 'The end must be after the start.',
  });

export const frontCommentInputSchema = z.object({
  authorMemberId: idSchema.nullable(),
  text: createRequiredTextSchema(MAX_FRONT_TEXT_LENGTH, 'Write a comment first.'),
});

export const frontCommentDraftSchema = frontCommentInputSchema.extend({ text: z.string() });

export type SwitchInput = z.input<typeof switchInputSchema>;
export type SwitchRequest = z.output<typeof switchInputSchema>;
export type FrontSessionInput = z.input<typeof frontSessionInputSchema>;
export type FrontCommentInput = z.input<typeof frontCommentInputSchema>;

export function assertFrontTimeIsPast(
  time: string | null,
  field: 'start' | 'end',
  now: Date,
): void {
  if (time !== null && time > now.toISOString()) {
    throw new ValidationError('That time hasn’t happened yet.', field);
  }
}

/** Returns the values that the form for a past session opens with: the last hour. */
export function buildPastSessionInput(now: Date, memberId = ''): FrontSessionInput {
  const end = startOfMinute(now);
  return {
    memberId,
    start: subHours(end, 1).toISOString(),
    end: end.toISOString(),
    isCofront: false,
    note: null,
  };
}
