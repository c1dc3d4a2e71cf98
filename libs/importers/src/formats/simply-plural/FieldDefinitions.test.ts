import { buildSimplyPluralExport } from '@covey/test/importers/exportFixtures';
import { getWarningCounts, TestImporter } from '@covey/test/importers/TestImporter';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const importInfo = (info, collections = {}) =>
  importer.importFile(
    buildSimplyPluralExport({ members: [{ _id: 'ash', name: 'Ash', info }], ...collections }),
  );

const listLabels = () =>
  importer.store
    .findRecords('CustomFieldDef', { orderBy: { order: 'asc' } })
    .map(({ label }) => label);

it('orders definitions by their rank', async () => {
  await importInfo(
    {},
    {
      customFields: [
        { _id: 'a', name: 'Second', order: '0|m:' },
        { _id: 'b', name: 'First', order: '0|a:' },
      ],
    },
  );

  expect(listLabels()).toEqual(['First', 'Second']);
});

it('orders legacy definitions by number', async () => {
  await importInfo(
    {},
    {
      users: [
        {
          _id: 'account',
          fields: { a: { name: 'Second', order: 10 }, b: { name: 'First', order: 9 } },
        },
      ],
    },
  );

  expect(listLabels()).toEqual(['First', 'Second']);
});

it('imports a migrated definition once and resolves its former id', async () => {
  await importInfo(
    { old: 'Tea' },
    {
      users: [{ _id: 'account', fields: { old: { name: 'Drink' } } }],
      customFields: [{ _id: 'new', oid: 'old', name: 'Drink' }],
    },
  );

  expect(listLabels()).toEqual(['Drink']);
  expect(importer.getFieldValues('Ash')).toEqual({ Drink: 'Tea' });
});

it('prefers the value under the current id', async () => {
  await importInfo(
    { new: 'Cocoa', old: 'Tea' },
    { customFields: [{ _id: 'new', oid: 'old', name: 'Drink' }] },
  );

  expect(importer.getFieldValues('Ash')).toEqual({ Drink: 'Cocoa' });
});

it('reads labels as keys and ignores null values', async () => {
  await importInfo({ Drink: 'Tea', Food: null });

  expect(importer.getFieldValues('Ash')).toEqual({ Drink: 'Tea' });
});

it('does not read a long label as the id of a deleted definition', async () => {
  await importInfo({ relationship_to_the_body: 'Host' });

  expect(importer.getFieldValues('Ash')).toEqual({ relationship_to_the_body: 'Host' });
});

it('replaces a mention in a value', async () => {
  await importInfo({ Friend: '<###@ash###>' });

  expect(importer.getFieldValues('Ash')).toEqual({ Friend: '@Ash' });
});

it('counts the value of a deleted definition', async () => {
  const report = await importInfo({ '0123456789abcdef01234567': 'Tea' });

  expect(getWarningCounts(report)).toEqual({ orphanFieldValue: 1 });
});

it.each([
  [2, '2001-12-31'],
  [3, 'December'],
  [4, '2001'],
  [5, 'December 2001'],
  [6, '2001-12-31 23:30'],
  [7, 'December 31'],
])('keeps the relevant parts of type %i without a time zone shift', async (type, expectedValue) => {
  setTimeZone('Pacific/Auckland');

  await importInfo(
    { field: '2001-12-31T23:30:00.000Z' },
    { customFields: [{ _id: 'field', name: 'Arrived', type }] },
  );

  expect(importer.getFieldValues('Ash')).toEqual({ Arrived: expectedValue });
});
