import { noteDraftSchema, type NoteDraft } from '@covey/domain';
import { getDraftId, getLocalValue, type LocalValueKey, type RecordReader } from '../records';

export function getNoteDraftKey(noteId: string): LocalValueKey<NoteDraft> {
  return { table: 'Draft', id: getDraftId('Note', noteId), schema: noteDraftSchema };
}

/** Returns the drafts of new notes and of notes that are not deleted. */
export function listNoteDrafts(reader: RecordReader): NoteDraft[] {
  const idPrefix = getDraftId('Note', '');
  return reader
    .findRows('Draft', { where: { id: { containsAll: [idPrefix] } }, select: ['id'] })
    .map(({ id }) => id.slice(idPrefix.length))
    .filter((noteId) => reader.getRow('Note', noteId, ['deleted'])?.deleted !== true)
    .flatMap((noteId) => getLocalValue(reader, getNoteDraftKey(noteId)) ?? []);
}
