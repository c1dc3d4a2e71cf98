import { buildSimplyPluralExport } from '@covey/test/importers/exportFixtures';
import { getWarningCounts, TestImporter } from '@covey/test/importers/TestImporter';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const importParents = (parentsByName) =>
  importer.importFile(
    buildSimplyPluralExport({
      groups: Object.entries(parentsByName).map(([name, parent]) => ({ _id: name, name, parent })),
    }),
  );

const getParentNames = () =>
  Object.fromEntries(
    importer
      .listRecords('Group')
      .map(({ name, parentId }) => [
        name,
        parentId && importer.store.getRecord('Group', parentId).name,
      ]),
  );

it('promotes a group whose parent is missing', async () => {
  await importParents({ A: 'gone' });

  expect(getParentNames()).toEqual({ A: null });
});

it.each([
  { A: 'B', B: 'A' },
  { B: 'A', A: 'B' },
])('detaches the same edge of the cycle %j', async (parentsByName) => {
  await importParents(parentsByName);

  expect(getParentNames()).toEqual({ A: null, B: 'A' });
});

it('moves groups below the third level under their level-two ancestor', async () => {
  await importParents({ A: 'root', B: 'A', C: 'B', D: 'C', E: 'D' });

  expect(getParentNames()).toEqual({ A: null, B: 'A', C: 'B', D: 'B', E: 'B' });
});

it('drops the membership of a missing member', async () => {
  const report = await importer.importFile(
    buildSimplyPluralExport({ groups: [{ _id: 'crew', name: 'Crew', members: ['gone', 'ash'] }] }),
  );

  expect(importer.getByName('Group', 'Crew').memberIds).toEqual([importer.getMember('Ash').id]);
  expect(getWarningCounts(report)).toEqual({ orphanMembership: 1 });
});

it('splits a group that would not fit a sync payload', async () => {
  const members = Array.from({ length: 2001 }, (_, index) => ({ _id: index, name: 'Ash' }));

  await importer.importFile(
    buildSimplyPluralExport({
      members,
      groups: [{ _id: 'all', name: 'All', members: members.map(({ _id }) => _id) }],
    }),
  );

  expect(importer.getByName('Group', 'All').memberIds).toHaveLength(2000);
  expect(importer.getByName('Group', 'All (2)').memberIds).toHaveLength(1);
});
