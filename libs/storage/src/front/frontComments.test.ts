import {
  ATLAS_ID,
  createFrontTestStore,
  insertTestSession,
} from '@covey/test/front/createFrontTestStore';
import { deleteRecord } from '../records';
import { addFrontComment, updateFrontComment } from './frontComments';

it('refuses a blank comment', () => {
  const store = createFrontTestStore();
  const { id } = insertTestSession(store, ATLAS_ID, '09:00', null);

  expect(() => addFrontComment(store, id, { authorMemberId: null, text: ' ' })).toThrow(
    'Write a comment first.',
  );
});

it('refuses a comment on a deleted session', () => {
  const store = createFrontTestStore();
  const { id } = insertTestSession(store, ATLAS_ID, '09:00', null);
  deleteRecord(store, 'FrontSession', id);

  expect(() => addFrontComment(store, id, { authorMemberId: null, text: 'Hello' })).toThrow(
    'This session was deleted',
  );
});

it('refuses an edit of a comment whose session was deleted while the sheet was open', () => {
  const store = createFrontTestStore();
  const session = insertTestSession(store, ATLAS_ID, '09:00', null);
  const baseline = { authorMemberId: null, text: 'Hello' };
  const { id } = addFrontComment(store, session.id, baseline);
  deleteRecord(store, 'FrontSession', session.id);

  expect(() => updateFrontComment(store, id, { ...baseline, text: 'Hi' }, baseline)).toThrow(
    'This comment was deleted',
  );
});
