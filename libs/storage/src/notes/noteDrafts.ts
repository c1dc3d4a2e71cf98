import { getNoteTitle, noteDraftSchema, type NoteDraft } from '@covey/domain';
import { getDraftId, getLocalValue, type LocalValueKey, type RecordReader } from '../records';

export interface NoteDraftPreview {
  noteId: string;
  title: string;
  /** Null if the draft or its saved note hides the preview. */
  body: string | null;
}

export function getNoteDraftKey(noteId: string): LocalValueKey<NoteDraft> {
  return { table: 'Draft', id: getDraftId('Note', noteId), schema: noteDraftSchema };
}

function buildDraftPreview(reader: RecordReader, { noteId, values }: NoteDraft): NoteDraftPreview {
  const savedNote = reader.getRow('Note', noteId, ['isPreviewHidden']);
  const isPreviewHidden = values.isPreviewHidden || savedNote?.isPreviewHidden === true;
  return { noteId, title: getNoteTitle(values), body: isPreviewHidden ? null : values.body };
}

/** Includes the draft of a deleted note, since saving that draft restores the note. */
export function listNoteDrafts(reader: RecordReader): NoteDraftPreview[] {
  const idPrefix = getDraftId('Note', '');
  return reader
    .findRows('Draft', { where: { id: { containsAll: [idPrefix] } }, select: ['id'] })
    .flatMap(({ id }) => getLocalValue(reader, getNoteDraftKey(id.slice(idPrefix.length))) ?? [])
    .map((draft) => buildDraftPreview(reader, draft));
}
