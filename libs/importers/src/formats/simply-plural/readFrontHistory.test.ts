import {
  buildFrontRow,
  buildSimplyPluralExport,
  getFixtureTime,
} from '@covey/test/importers/exportFixtures';
import { getWarningCounts, TestImporter } from '@covey/test/importers/TestImporter';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const importCollections = (collections) =>
  importer.importFile(buildSimplyPluralExport(collections));

it('keeps a live row open despite its endTime', async () => {
  await importCollections({ frontHistory: [{ ...buildFrontRow('ash', 9, 10), live: true }] });

  expect(importer.describeSessions()).toEqual(['Ash 9-open']);
});

it('reads an id-keyed history', async () => {
  await importCollections({
    frontHistory: { 7: { ...buildFrontRow('ash', 9, 10), _id: undefined } },
  });

  expect(importer.describeSessions()).toEqual(['Ash 9-10']);
});

it('counts unreadable rows and imports the others', async () => {
  const report = await importCollections({
    frontHistory: [null, [], buildFrontRow(null, 1, 2), buildFrontRow('ash', 9, 10)],
  });

  expect(importer.describeSessions()).toEqual(['Ash 9-10']);
  expect(getWarningCounts(report)).toEqual({ unreadableRow: 3 });
});

it('turns the custom status into the note', async () => {
  await importCollections({
    frontHistory: [{ ...buildFrontRow('ash', 9, 10), customStatus: 'At work' }],
  });

  expect(importer.listRecords('FrontSession')[0].note).toBe('At work');
});

it('replaces a mention in the custom status', async () => {
  await importCollections({
    frontHistory: [{ ...buildFrontRow('ash', 9, 10), customStatus: 'Near <###@bo###>' }],
  });

  expect(importer.listRecords('FrontSession')[0].note).toBe('Near @Bo');
});

it('resolves the member of a custom row to a custom front', async () => {
  await importCollections({
    frontStatuses: [{ _id: 'asleep', name: 'Asleep' }],
    frontHistory: [{ ...buildFrontRow('asleep', 1, 8), custom: true }],
  });

  expect(importer.describeSessions()).toEqual(['Asleep 1-8']);
});

it('imports a migrated comment once', async () => {
  await importCollections({
    frontHistory: [
      {
        ...buildFrontRow('ash', 9, 10),
        comments: [
          { text: 'Foggy', time: { _seconds: getFixtureTime(9) / 1000, _nanoseconds: 4e8 } },
        ],
      },
    ],
    comments: [
      {
        _id: 'comment',
        collection: 'frontHistory',
        documentId: 'ash-9',
        text: 'Foggy',
        time: getFixtureTime(9),
      },
    ],
  });

  expect(importer.listRecords('FrontComment')).toMatchObject([
    { text: 'Foggy', authorMemberId: null, sessionId: importer.listRecords('FrontSession')[0].id },
  ]);
});

it('uses legacy fronters when no history row has a live key', async () => {
  await importCollections({
    frontHistory: [{ ...buildFrontRow('ash', 9, 10), live: undefined }],
    fronters: [{ _id: 'bo', startTime: getFixtureTime(10) }],
  });

  expect(importer.describeSessions()).toEqual(['Ash 9-10', 'Bo 10-open']);
});

it('ignores legacy fronters in a migrated file', async () => {
  await importCollections({
    frontHistory: [buildFrontRow('ash', 9, 10)],
    fronters: [{ _id: 'bo', startTime: getFixtureTime(10) }],
  });

  expect(importer.describeSessions()).toEqual(['Ash 9-10']);
});
