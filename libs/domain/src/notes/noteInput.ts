import { z } from 'zod';
import {
  idSchema,
  MAX_NOTE_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  NOTE_KINDS,
  timestampSchema,
  type Note,
} from '../records';
import { createTextSchema } from '../validation';

/** The editor's values without their limits, since a draft keeps whatever was typed. */
const noteValuesSchema = z.object({
  title: z.string(),
  body: z.string(),
  kind: z.enum(NOTE_KINDS),
  memberId: idSchema.nullable(),
  authorMemberId: idSchema.nullable(),
  remindAt: timestampSchema.nullable(),
  isPreviewHidden: z.boolean(),
});

export const noteInputSchema = noteValuesSchema
  .extend({
    title: createTextSchema(MAX_TITLE_LENGTH),
    body: createTextSchema(MAX_NOTE_BODY_LENGTH),
  })
  .refine(({ title, body }) => title !== '' || body !== '', {
    path: ['title'],
    error: 'Add a title or some text.',
  });

/** `baseline` holds the values that the editor first opened with. */
export const noteDraftSchema = z.object({
  noteId: idSchema,
  values: noteValuesSchema,
  baseline: noteValuesSchema,
});

export type NoteInput = z.input<typeof noteInputSchema>;
export type NoteDraft = z.infer<typeof noteDraftSchema>;

export function buildNewNoteInput(values: Partial<NoteInput> = {}): NoteInput {
  return {
    title: '',
    body: '',
    kind: 'journal',
    memberId: null,
    authorMemberId: null,
    remindAt: null,
    isPreviewHidden: false,
    ...values,
  };
}

export function getNoteInput(note: Note): NoteInput {
  return noteValuesSchema.parse(note);
}
