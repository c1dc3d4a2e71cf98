import {
  buildConflictCopy,
  noteInputSchema,
  parseInput,
  ValidationError,
  type Note,
  type NoteDraft,
} from '@covey/domain';
import { mergeLocalRecord, setLocalValue, type RecordStore } from '../records';
import { getNoteDraftKey } from './noteDrafts';

function wouldOverwriteOtherBody(stored: Note, body: string, baselineBody: string): boolean {
  return body !== baselineBody && ![baselineBody, body, ''].includes(stored.body);
}

/** Creates or updates the note and deletes its draft. A body changed under the editor is copied. */
export function saveNote(store: RecordStore, { noteId, values, baseline }: NoteDraft): Note {
  const input = parseInput(noteInputSchema, values);
  const { remindAt } = input;
  if (remindAt !== null && remindAt !== baseline.remindAt && new Date(remindAt) <= store.getNow()) {
    throw new ValidationError('That time has passed. Pick a later one.', 'remindAt');
  }

  return store.runTransaction(() => {
    setLocalValue(store, getNoteDraftKey(noteId), null);
    const stored = store.getRecordOrTombstone('Note', noteId);
    if (stored === null) return store.createRecord('Note', { ...input, bodyVersions: {} }, noteId);

    if (wouldOverwriteOtherBody(stored, input.body, baseline.body)) {
      mergeLocalRecord(store, { type: 'Note', record: buildConflictCopy(stored) });
    }
    return store.updateRecord('Note', noteId, input, baseline);
  });
}
