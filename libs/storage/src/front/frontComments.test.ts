import {
  ATLAS_ID,
  createFrontTestStore,
  insertTestSession,
} from '@covey/test/front/createFrontTestStore';
import { deleteRecord } from '../records';
import { addFrontComment } from './frontComments';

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
