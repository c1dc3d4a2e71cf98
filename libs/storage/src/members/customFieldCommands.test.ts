import { MAX_CUSTOM_FIELD_COUNT } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { deleteRecord, deleteRecordForever, restoreRecord, type RecordStore } from '../records';
import { createCustomField, moveCustomField, renameCustomField } from './customFieldCommands';
import { countCustomFieldValues, listCustomFields } from './customFieldQueries';

let store: RecordStore;

beforeEach(() => {
  store = createTestStore();
});

function addField(label: string) {
  return createCustomField(store, { label, type: 'text' }).id;
}

function listLabels() {
  return listCustomFields(store).map(({ label }) => label);
}

it('adds a field at the end', () => {
  addField('Song');
  addField('Age');

  expect(listLabels()).toEqual(['Song', 'Age']);
});

it('refuses a second field with the same label', () => {
  addField('Age');

  expect(() => addField(' age')).toThrow('There is already a field with that name.');
});

it('refuses a field beyond the limit', () => {
  store.runTransaction(() => {
    for (let index = 0; index < MAX_CUSTOM_FIELD_COUNT; index++)
      insertTestRecord(store, 'CustomFieldDef');
  });

  expect(() => addField('Age')).toThrow('up to 100 fields');
});

it('renames a field to another letter case', () => {
  renameCustomField(store, addField('age'), 'Age');

  expect(listLabels()).toEqual(['Age']);
});

it('refuses a blank new label', () => {
  expect(() => renameCustomField(store, addField('Age'), ' ')).toThrow('Enter a name');
});

it('moves a field to a new index', () => {
  const fieldId = addField('Age');
  addField('Song');
  addField('Food');

  moveCustomField(store, fieldId, 1);

  expect(listLabels()).toEqual(['Song', 'Age', 'Food']);
});

it('reorders fields that share an order after a merge', () => {
  insertTestRecord(store, 'CustomFieldDef', { label: 'Age', order: 0 });
  insertTestRecord(store, 'CustomFieldDef', { label: 'Song', order: 0 });
  const [first, second] = listCustomFields(store);

  moveCustomField(store, second!.id, 0);

  expect(listLabels()).toEqual([second!.label, first!.label]);
});

it('restores a deleted field with its values', () => {
  const fieldId = addField('Song');
  insertTestRecord(store, 'Member', { customFields: [{ fieldId, value: 'blackbird' }] });
  deleteRecord(store, 'CustomFieldDef', fieldId);

  restoreRecord(store, 'CustomFieldDef', fieldId);

  expect(listLabels()).toEqual(['Song']);
  expect(countCustomFieldValues(store, fieldId)).toBe(1);
});

it('erases the values of a purged field', () => {
  const fieldId = addField('Song');
  const member = insertTestRecord(store, 'Member', {
    customFields: [{ fieldId, value: 'blackbird' }],
  });

  deleteRecordForever(store, 'CustomFieldDef', fieldId);

  expect(JSON.stringify(store.getRow('Member', member.id))).not.toContain('blackbird');
});
