import { buildNewNoteInput, getNoteInput } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore, TestClock } from '@covey/test/storage/createTestStore';
import { deleteRecord, deleteRecordForever, getLocalValue, setLocalValue } from '../records';
import { getNoteDraftKey } from './noteDrafts';
import { saveNote } from './saveNote';

let store;

function buildDraft(changes, note = null) {
  const baseline = note === null ? buildNewNoteInput() : getNoteInput(note);
  return { noteId: note?.id ?? store.generateId(), baseline, values: { ...baseline, ...changes } };
}

function listBodiesByTitle() {
  return Object.fromEntries(store.findRecords('Note').map(({ title, body }) => [title, body]));
}

beforeEach(() => {
  store = createTestStore(new TestClock('2027-01-08T12:00:00.000Z'));
});

it('creates a note that has a body and no title', () => {
  expect(saveNote(store, buildDraft({ body: 'Keys are in the bowl' })).body).toBe(
    'Keys are in the bowl',
  );
});

it('refuses a note with neither title nor body', () => {
  expect(() => saveNote(store, buildDraft({ title: ' ' }))).toThrow('Add a title or some text.');
});

it('refuses a body of more than 50,000 characters', () => {
  expect(() => saveNote(store, buildDraft({ body: 'a'.repeat(50_001) }))).toThrow('50,000');
});

it('refuses a new reminder time that has passed', () => {
  const draft = buildDraft({ title: 'Dentist', remindAt: '2027-01-08T12:00:00.000Z' });

  expect(() => saveNote(store, draft)).toThrow('That time has passed');
});

it('accepts an edit of a note whose reminder has already fired', () => {
  const note = insertTestRecord(store, 'Note', {
    title: 'Dentist',
    remindAt: '2027-01-01T09:00:00.000Z',
  });

  expect(saveNote(store, buildDraft({ body: 'Went fine' }, note)).body).toBe('Went fine');
});

it('copies a body that changed under the open editor', () => {
  const note = insertTestRecord(store, 'Note', { title: 'Plan', body: 'original' });
  store.updateRecord('Note', note.id, { body: 'from the tablet' });

  saveNote(store, buildDraft({ body: 'from the phone' }, note));

  expect(listBodiesByTitle()).toEqual({
    Plan: 'from the phone',
    'Plan (other version)': 'from the tablet',
  });
});

it('keeps a body that changed under an editor in which only the title changed', () => {
  const note = insertTestRecord(store, 'Note', { title: 'Plan', body: 'original' });
  store.updateRecord('Note', note.id, { body: 'from the tablet' });

  saveNote(store, buildDraft({ title: 'New plan' }, note));

  expect(listBodiesByTitle()).toEqual({ 'New plan': 'from the tablet' });
});

it('hides the preview of a copied body when the save hides the preview', () => {
  const note = insertTestRecord(store, 'Note', { title: 'Plan', body: 'original' });
  store.updateRecord('Note', note.id, { body: 'from the tablet' });

  saveNote(store, buildDraft({ body: 'from the phone', isPreviewHidden: true }, note));

  expect(store.findRecords('Note')).toMatchObject([
    { isPreviewHidden: true },
    { isPreviewHidden: true },
  ]);
});

it('restores a note that was deleted under the open editor', () => {
  const note = insertTestRecord(store, 'Note', { title: 'Plan', body: 'original' });
  deleteRecord(store, 'Note', note.id);

  saveNote(store, buildDraft({ body: 'from the phone' }, note));

  expect(listBodiesByTitle()).toEqual({ Plan: 'from the phone' });
});

it('recreates a note that was purged under the open editor at the current time', () => {
  const note = insertTestRecord(store, 'Note', { title: 'Plan', body: 'original' });
  deleteRecordForever(store, 'Note', note.id);

  expect(saveNote(store, buildDraft({ body: 'from the phone' }, note))).toMatchObject({
    title: 'Plan',
    body: 'from the phone',
    createdAt: '2027-01-08T12:00:00.000Z',
  });
});

it('deletes the draft', () => {
  const draft = buildDraft({ body: 'unsaved' });
  setLocalValue(store, getNoteDraftKey(draft.noteId), draft);

  saveNote(store, draft);

  expect(getLocalValue(store, getNoteDraftKey(draft.noteId))).toBeNull();
});
