import {
  buildFrontRow,
  buildSimplyPluralExport,
  getFixtureTime,
} from '@covey/test/importers/exportFixtures';
import { getWarningCounts, TestImporter } from '@covey/test/importers/TestImporter';
import { TEST_START_TIME } from '@covey/test/storage/createTestStore';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const importFronts = (frontHistory, choices) =>
  importer.importFile(buildSimplyPluralExport({ frontHistory }), choices);

it.each([
  ['sessionWithoutStart', { ...buildFrontRow('ash', 9), startTime: undefined }],
  ['sessionWithoutEnd', { ...buildFrontRow('ash', 9), live: false }],
  ['emptySession', buildFrontRow('ash', 9, 9)],
])('skips and reports a %s', async (code, row) => {
  const report = await importFronts([row]);

  expect(importer.describeSessions()).toEqual([]);
  expect(getWarningCounts(report)).toEqual({ [code]: 1 });
});

it('swaps an end that is before its start', async () => {
  const report = await importFronts([buildFrontRow('ash', 11, 9)]);

  expect(importer.describeSessions()).toEqual(['Ash 9-11']);
  expect(getWarningCounts(report)).toEqual({ reversedSession: 1 });
});

it('marks a co-front only while another member is fronting', async () => {
  await importFronts([
    buildFrontRow('ash', 12, 13),
    buildFrontRow('bo', 10, 12),
    buildFrontRow('ash', 9, 11),
  ]);

  expect(importer.describeSessions()).toEqual(['Ash 12-13', 'Ash 9-11', 'Bo 10-12 co-front']);
});

it('keeps the overlapping sessions of one member', async () => {
  const report = await importFronts([buildFrontRow('ash', 1, 5), buildFrontRow('ash', 2, 3)]);

  expect(importer.describeSessions()).toEqual(['Ash 1-5', 'Ash 2-3']);
  expect(getWarningCounts(report)).toEqual({ overlappingSession: 1 });
});

it('keeps every live member fronting', async () => {
  await importFronts([buildFrontRow('ash', 9), buildFrontRow('bo', 10)]);

  expect(importer.describeSessions()).toEqual(['Ash 9-open', 'Bo 10-open co-front']);
});

it('leaves a member with two live rows one open session', async () => {
  await importFronts([buildFrontRow('ash', 1), buildFrontRow('ash', 2)]);

  expect(importer.describeSessions()).toEqual(['Ash 1-2', 'Ash 2-open']);
});

it('offers to end the open sessions of an old file at its last activity', async () => {
  const report = await importFronts([buildFrontRow('ash', 9), buildFrontRow('bo', 10, 12)], {
    endsStaleSessions: true,
  });

  expect(report.staleFront).toEqual({ memberNames: ['Ash'], endTime: getFixtureTime(12) });
  expect(importer.describeSessions()).toContain('Ash 9-12');
});

it('reports a stale session and keeps it open by default', async () => {
  const report = await importFronts([buildFrontRow('ash', 9)]);

  expect(report.staleFront.memberNames).toEqual(['Ash']);
  expect(importer.describeSessions()).toEqual(['Ash 9-open']);
});

it('keeps a stale session whose start is the last activity', async () => {
  await importFronts([buildFrontRow('ash', 9)], { endsStaleSessions: true });

  expect(importer.listRecords('FrontSession')).toMatchObject([{ end: '2026-03-01T09:01:00.000Z' }]);
});

it('does not end a session that an earlier import kept open', async () => {
  await importFronts([buildFrontRow('ash', 9)], { endsStaleSessions: false });

  await importFronts([buildFrontRow('ash', 9)], { endsStaleSessions: true });

  expect(importer.describeSessions()).toEqual(['Ash 9-open']);
});

it('does not call the open session of a recent file stale', async () => {
  const report = await importFronts([
    { ...buildFrontRow('ash', 9), startTime: Date.parse(TEST_START_TIME) - 1000 },
  ]);

  expect(report.staleFront).toBeNull();
});
