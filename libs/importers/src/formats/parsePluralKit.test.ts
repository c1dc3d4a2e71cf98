import { buildPluralKitExport, getFixtureTimestamp } from '@covey/test/importers/exportFixtures';
import { getWarningCounts, TestImporter } from '@covey/test/importers/TestImporter';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const importFields = (fields) => importer.importFile(buildPluralKitExport(fields));
const buildSwitch = (hour, members) => ({ timestamp: getFixtureTimestamp(hour), members });

it('keeps a session open across the switches that include its member', async () => {
  await importFields({
    switches: [
      buildSwitch(11, ['bbbbb']),
      buildSwitch(10, ['aaaaa', 'bbbbb']),
      buildSwitch(9, ['aaaaa']),
    ],
  });

  expect(importer.describeSessions()).toEqual(['Ash 9-11', 'Bo 10-open co-front']);
});

it('closes every session at an empty switch', async () => {
  await importFields({ switches: [buildSwitch(10, []), buildSwitch(9, ['bbbbb', 'aaaaa'])] });

  expect(importer.describeSessions()).toEqual(['Ash 9-10 co-front', 'Bo 9-10']);
});

it('orders switches by their microseconds', async () => {
  await importFields({
    switches: [
      { timestamp: '2026-03-01T09:00:00.000100Z', members: ['aaaaa'] },
      { timestamp: '2026-03-01T09:00:00.000200Z', members: ['bbbbb'] },
    ],
  });

  expect(importer.describeSessions()).toEqual(['Bo 9-open']);
});

it('takes the first listed of two switches with one timestamp as the newer', async () => {
  await importFields({ switches: [buildSwitch(9, ['bbbbb']), buildSwitch(9, ['aaaaa'])] });

  expect(importer.describeSessions()).toEqual(['Bo 9-open']);
});

it('keeps the display name, aliases and birthday in custom fields', async () => {
  await importFields({
    members: [
      {
        id: 'aaaaa',
        name: 'Ash',
        display_name: 'Ash 🌳',
        aliases: ['A', 'Ashy'],
        birthday: '1999-05-04',
      },
    ],
  });

  expect(importer.getFieldValues('Ash')).toEqual({
    'Display name': 'Ash 🌳',
    'Other names': 'A, Ashy',
    Birthday: '1999-05-04',
  });
});

it.each(['0004', '0001'])('reads the birthday year %s as no year', async (year) => {
  await importFields({ members: [{ id: 'aaaaa', name: 'Ash', birthday: `${year}-02-28` }] });

  expect(importer.getFieldValues('Ash')).toEqual({ Birthday: 'February 28' });
});

it('counts a remote avatar and proxy tags as omitted', async () => {
  const report = await importFields({
    members: [
      {
        id: 'aaaaa',
        name: 'Ash',
        avatar_url: 'https://example.com/a.png',
        proxy_tags: [{ prefix: 'a:' }],
      },
    ],
  });

  expect(getWarningCounts(report)).toEqual({ remoteAsset: 1, proxyTags: 1 });
});

it('stores no account data', async () => {
  await importFields({
    accounts: ['SECRET'],
    webhook_url: 'https://example.com/SECRET',
    config: { timezone: 'SECRET' },
  });

  expect(importer.serializeRecords()).not.toContain('SECRET');
});

it('keeps a member and a group with one id apart in the file that Octocon imitates', async () => {
  await importer.importFile({
    version: 2,
    switches: [],
    members: [{ id: '1', name: 'Ash' }],
    groups: [{ id: '1', name: 'Crew', members: ['1'] }],
  });

  const group = importer.getByName('Group', 'Crew');
  expect(group.memberIds).toEqual([importer.getMember('Ash').id]);
  expect(group.memberIds).not.toContain(group.id);
});
