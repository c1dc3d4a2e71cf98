import { buildTestRecord } from '@covey/test/storage/buildTestRecord';
import { findConflictCopy } from './bodyVersions';
import { mergeRecord } from './mergeRecord';
import { applyUserEdit } from './recordWrites';

const PHONE_NODE_ID = '00000000000a';
const TABLET_NODE_ID = '00000000000b';
const NOTE = buildTestRecord('Note', { title: 'Plan', body: 'original' });
const PHONE_VERSION = editBody(NOTE, 'phone', PHONE_NODE_ID);
const TABLET_VERSION = editBody(NOTE, 'tablet', TABLET_NODE_ID);

function editBody(note, body, nodeId) {
  return applyUserEdit(note, { values: { body }, baseline: note }, { nodeId, now: new Date(0) });
}

function findCopy(local, remote) {
  return findConflictCopy(local, remote, mergeRecord(local, remote));
}

it('copies the losing body of two concurrent edits', () => {
  expect(findCopy(PHONE_VERSION, TABLET_VERSION)).toMatchObject({
    title: 'Plan (other version)',
    body: 'phone',
  });
});

it('builds the same copy on both devices', () => {
  expect(findCopy(PHONE_VERSION, TABLET_VERSION)).toEqual(findCopy(TABLET_VERSION, PHONE_VERSION));
});

it('makes no copy of the original body', () => {
  expect(findCopy(NOTE, PHONE_VERSION)).toBeNull();
});

it('makes no copy of a body that the winner descends from', () => {
  const descendant = editBody(
    editBody(PHONE_VERSION, 'second', TABLET_NODE_ID),
    'third',
    TABLET_NODE_ID,
  );

  expect(findCopy(PHONE_VERSION, descendant)).toBeNull();
});

it('hides the preview of the copy if the other version hid it', () => {
  const edit = { values: { isPreviewHidden: true }, baseline: TABLET_VERSION };
  const context = { nodeId: TABLET_NODE_ID, now: new Date(0) };
  const hiddenVersion = applyUserEdit(TABLET_VERSION, edit, context);

  expect(findCopy(PHONE_VERSION, hiddenVersion).isPreviewHidden).toBe(true);
});
