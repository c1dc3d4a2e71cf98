import {
  buildConflictCopy,
  isPurged,
  noteInputSchema,
  parseInput,
  ValidationError,
  type Note,
  type NoteDraft,
} from '@covey/domain';
import { mergeLocalRecord, setLocalValue, type RecordStore } from '../records';
import { getNoteDraftKey } from './noteDrafts';

function hasBodyConflict(stored: Note, body: string, baselineBody: string): boolean {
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
    if (stored === null || isPurged('Note', stored)) {
      return store.createRecord('Note', { ...input, bodyVersions: {} }, noteId);
    }

    if (hasBodyConflict(stored, input.body, baseline.body)) {
      const isPreviewHidden = stored.isPreviewHidden || input.isPreviewHidden;
      const record = buildConflictCopy({ ...stored, isPreviewHidden });
      mergeLocalRecord(store, { type: 'Note', record });
    }
    return store.updateRecord('Note', noteId, input, baseline);
  });
}
