import { NOTE_KINDS } from '@covey/domain';
import { z } from 'zod';
import { joinParagraphs } from '../../parsing/collections';
import { readObject, type JsonObject } from '../../parsing/jsonValues';
import { readRows } from '../../parsing/readRows';
import { optionalFlag, optionalText, optionalTime, textList } from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import { COVEY_APP_ID } from '../../source/appIds';
import type { SourceNote } from '../../source/SourceData';
import { createExtensionSchema, recordSchema } from './sharedSchemas';

const textSchema = recordSchema.extend({ title: optionalText, body: optionalText });

const noteSchema = textSchema.extend({
  member_id: optionalText,
  author_member_ids: textList,
  attachment_asset_ids: textList,
  content_warning: optionalText,
  updated_at: optionalTime,
  extensions: createExtensionSchema(
    COVEY_APP_ID,
    z.object({
      kind: z.enum(NOTE_KINDS).catch('journal'),
      remind_at: optionalTime,
      is_preview_hidden: optionalFlag,
    }),
  ),
});

const postSchema = textSchema.extend({
  author_member_id: optionalText,
  target_member_id: optionalText,
  written_at: optionalTime,
  deleted_at: optionalText,
});

function convertNote(row: z.output<typeof noteSchema>): SourceNote {
  const [authorId, ...coauthorIds] = row.author_member_ids;
  const contentWarning =
    row.content_warning === null ? null : `Content warning: ${row.content_warning}`;
  return {
    id: row.id,
    kind: row.extensions.kind,
    title: row.title,
    body: joinParagraphs(contentWarning, row.body),
    memberId: row.member_id,
    authorId,
    coauthorIds,
    remindAt: row.extensions.remind_at,
    isPreviewHidden: row.extensions.is_preview_hidden || contentWarning !== null,
    time: row.created_at,
    editedAt: row.updated_at,
  };
}

function convertPost(row: z.output<typeof postSchema>): SourceNote {
  return {
    id: `posts/${row.id}`,
    kind: 'thought',
    title: row.title,
    body: row.body,
    memberId: row.target_member_id,
    authorId: row.author_member_id,
    time: row.written_at ?? row.created_at,
  };
}

export function readNotes(file: JsonObject, warnings: WarningCounter): SourceNote[] {
  const notes = readRows(file.notes, noteSchema, warnings);
  const posts = readRows(readObject(file.boards).posts, postSchema, warnings);
  warnings.addWarning('unsupportedData', notes.flatMap((row) => row.attachment_asset_ids).length);
  return [
    ...notes.map(convertNote),
    ...posts.filter((row) => row.deleted_at === null).map(convertPost),
  ];
}
