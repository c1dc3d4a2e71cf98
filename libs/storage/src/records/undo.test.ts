import { BLANK_FIELDS } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { deleteRecord, deleteRecordForever, restoreRecord } from './deletion';
import { runUndoable } from './undo';

let store;
let member;

beforeEach(() => {
  store = createTestStore();
  member = insertTestRecord(store, 'Member', { name: 'Wren' });
});

it('reverts only the fields that the operation changed', () => {
  const undoRename = runUndoable(store, () =>
    store.updateRecord('Member', member.id, { name: 'Juno' }),
  );
  store.updateRecord('Member', member.id, { pronouns: 'they' });

  undoRename();

  expect(store.getRecord('Member', member.id)).toMatchObject({ name: 'Wren', pronouns: 'they' });
});

it('leaves nothing to restore after it reverts a creation', () => {
  const undoCreation = runUndoable(store, () => store.createRecord('Group', BLANK_FIELDS.Group));

  undoCreation();

  expect(store.findRows('Group', { where: { deleted: true }, select: ['isRestorable'] })).toEqual([
    { isRestorable: false },
  ]);
});

it.each([deleteRecord, deleteRecordForever])('reverts %p', (deleteMember) => {
  const undoDeletion = runUndoable(store, () => deleteMember(store, 'Member', member.id));

  undoDeletion();

  expect(store.getRecord('Member', member.id)).toMatchObject({
    name: 'Wren',
    createdAt: member.createdAt,
  });
});

it('reverts a restore', () => {
  deleteRecord(store, 'Member', member.id);
  const undoRestore = runUndoable(store, () => restoreRecord(store, 'Member', member.id));

  undoRestore();

  expect(store.getRecord('Member', member.id)).toBeNull();
});
