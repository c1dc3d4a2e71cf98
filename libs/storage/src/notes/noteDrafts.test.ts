import { buildNewNoteInput } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { deleteRecord, deleteRecordForever, setLocalValue } from '../records';
import { getNoteDraftKey, listNoteDrafts } from './noteDrafts';

let store;

function insertDraft(noteId, values) {
  const draft = { noteId, values: buildNewNoteInput(values), baseline: buildNewNoteInput() };
  setLocalValue(store, getNoteDraftKey(noteId), draft);
}

beforeEach(() => {
  store = createTestStore();
});

it('lists the draft of a new note', () => {
  const noteId = store.generateId();
  insertDraft(noteId, { title: 'Plan', body: 'unsaved' });

  expect(listNoteDrafts(store)).toEqual([{ noteId, title: 'Plan', body: 'unsaved' }]);
});

it('omits the body of a draft that hides its preview', () => {
  insertDraft(store.generateId(), { body: 'unsaved', isPreviewHidden: true });

  expect(listNoteDrafts(store)).toMatchObject([{ body: null }]);
});

it('omits the body of a draft whose saved note hides its preview', () => {
  const note = insertTestRecord(store, 'Note', { isPreviewHidden: true });
  insertDraft(note.id, { body: 'unsaved', isPreviewHidden: false });

  expect(JSON.stringify(listNoteDrafts(store))).not.toContain('unsaved');
});

it('lists a draft after its note is deleted', () => {
  const note = insertTestRecord(store, 'Note');
  insertDraft(note.id, { body: 'unsaved' });

  deleteRecord(store, 'Note', note.id);

  expect(listNoteDrafts(store)).toMatchObject([{ noteId: note.id }]);
});

it('lists no draft after its note is purged', () => {
  const note = insertTestRecord(store, 'Note');
  insertDraft(note.id, { body: 'unsaved' });

  deleteRecordForever(store, 'Note', note.id);

  expect(listNoteDrafts(store)).toEqual([]);
});
