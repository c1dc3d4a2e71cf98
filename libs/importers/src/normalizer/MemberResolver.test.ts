import { deleteRecordForever, iterateStoredRecords, mergePulledRecord } from '@covey/storage';
import {
  buildPluralKitExport,
  buildPluralPortExport,
  buildSimplyPluralExport,
  buildZip,
  getFixtureTimestamp,
  PNG_BYTES,
} from '@covey/test/importers/exportFixtures';
import { getWarningCounts, TestImporter } from '@covey/test/importers/TestImporter';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const SIMPLY_PLURAL_FILE = buildSimplyPluralExport({
  members: [{ _id: 'ash', name: 'Ash', pkId: 'aaaaa' }],
});
const PLURALKIT_FILE = buildPluralKitExport({
  members: [{ id: 'aaaaa', name: 'Ash', pronouns: 'they/them' }],
  switches: [{ timestamp: getFixtureTimestamp(9), members: ['aaaaa'] }],
});

async function importFiles(...contents) {
  for (const content of contents) await importer.importFile(content);
}

it.each([
  ['Simply Plural', [SIMPLY_PLURAL_FILE, PLURALKIT_FILE]],
  ['PluralKit', [PLURALKIT_FILE, SIMPLY_PLURAL_FILE]],
])('imports a member of both apps once when %s comes first', async (_, contents) => {
  await importFiles(...contents, buildZip({ 'ash.png': PNG_BYTES }));

  expect(importer.listRecords('Member')).toMatchObject([
    { name: 'Ash', pronouns: 'they/them', avatarPath: expect.any(String) },
  ]);
  expect(importer.describeSessions()).toEqual(['Ash 9-open']);
});

it('matches a pkId that was typed in its display form', async () => {
  await importFiles(
    PLURALKIT_FILE,
    buildSimplyPluralExport({ members: [{ _id: 'ash', name: 'Ash', pkId: 'AAA-AA ' }] }),
  );

  expect(importer.listMemberNames()).toEqual(['Ash']);
});

it('matches through source_refs', async () => {
  const member = {
    id: 'other',
    name: 'Ash',
    source_refs: [{ app: 'simply_plural', collection: 'members', id: 'ash' }],
  };

  await importFiles(SIMPLY_PLURAL_FILE, buildPluralPortExport({ members: [member] }));

  expect(importer.listMemberNames()).toEqual(['Ash']);
});

it('never matches by name', async () => {
  await importFiles(buildSimplyPluralExport(), buildPluralKitExport());

  expect(importer.listMemberNames()).toEqual(['Ash', 'Ash', 'Bo', 'Bo']);
});

it('counts a repeated name only if it gets a second profile', async () => {
  const members = [
    { _id: 'ash', name: 'Ash', pkId: 'aaaaa' },
    { _id: 'bo', name: 'bo' },
  ];
  await importFiles(buildSimplyPluralExport({ members }));

  const report = await importer.importFile(buildPluralKitExport());

  expect(getWarningCounts(report)).toEqual({ repeatedName: 1 });
});

it('does not combine two members of one file who share a pkId', async () => {
  const members = [
    { _id: 'ash', name: 'Ash', pkId: 'aaaaa' },
    { _id: 'bo', name: 'Bo', pkId: 'aaaaa' },
  ];

  await importFiles(PLURALKIT_FILE, buildSimplyPluralExport({ members }));

  expect(importer.listMemberNames()).toEqual(['Ash', 'Bo']);
});

it('keeps a declined match apart in a repeated import too', async () => {
  await importFiles(SIMPLY_PLURAL_FILE);
  const report = await importer.importFile(PLURALKIT_FILE, { combinesMatchedMembers: false });

  const repeatedReport = await importer.importFile(PLURALKIT_FILE);

  expect(report.matchedMemberNames).toEqual(['Ash']);
  expect(repeatedReport).toMatchObject({ matchedMemberNames: [], hasChanges: false });
  expect(importer.listMemberNames()).toEqual(['Ash', 'Ash']);
});

it('keeps the differing texts of a combined member in a note', async () => {
  await importFiles(
    SIMPLY_PLURAL_FILE,
    buildPluralKitExport({ members: [{ id: 'aaaaa', name: 'Ashley' }] }),
  );

  expect(importer.listRecords('Note')).toMatchObject([
    { title: 'Profile in PluralKit', body: 'Name: Ashley', memberId: importer.getMember('Ash').id },
  ]);
});

it('does not bring a deleted member back through another app', async () => {
  await importFiles(SIMPLY_PLURAL_FILE);
  deleteRecordForever(importer.store, 'Member', importer.getMember('Ash').id);

  await importFiles(PLURALKIT_FILE);

  expect(importer.listMemberNames()).toEqual([]);
});

it('repeats a match on a paired device', async () => {
  await importFiles(SIMPLY_PLURAL_FILE, PLURALKIT_FILE);
  const pairedDevice = new TestImporter();
  for (const record of iterateStoredRecords(importer.store))
    mergePulledRecord(pairedDevice.store, record);

  const report = await pairedDevice.importFile(PLURALKIT_FILE);

  expect(report.hasChanges).toBe(false);
});
