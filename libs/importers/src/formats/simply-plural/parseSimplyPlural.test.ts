import {
  buildSimplyPluralExport,
  buildZip,
  getFixtureTime,
  getFixtureTimestamp,
  PNG_BYTES,
} from '@covey/test/importers/exportFixtures';
import { getWarningCounts, TestImporter } from '@covey/test/importers/TestImporter';
import { addAvatarArchive, applyImport, previewImport } from '../..';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const importCollections = (collections) =>
  importer.importFile(buildSimplyPluralExport(collections));

describe('profiles', () => {
  it('imports a member', async () => {
    await importCollections({
      members: [
        {
          _id: 'ash',
          name: 'Ash',
          pronouns: 'they/them',
          desc: 'Early riser',
          color: '#336699',
          archived: true,
          archivedReason: 'Dormant',
        },
      ],
    });

    expect(importer.getMember('Ash')).toMatchObject({
      pronouns: 'they/them',
      description: 'Early riser',
      color: '#336699',
      archived: true,
    });
    expect(importer.getFieldValues('Ash')).toEqual({ 'Archive reason': 'Dormant' });
  });

  it.each(['frontStatuses', 'customFronts'])('counts %s apart from members', async (key) => {
    const report = await importCollections({ [key]: [{ _id: 'asleep', name: 'Asleep' }] });

    expect(importer.getMember('Asleep').isCustomFront).toBe(true);
    expect(report.addedCounts).toEqual({ Member: 2, CustomFront: 1 });
  });

  it('reads an id-keyed collection', async () => {
    await importer.importFile({ members: { ash: { name: 'Ash' } } });

    expect(importer.listMemberNames()).toEqual(['Ash']);
  });

  it('takes the system name from settings when there is no user', async () => {
    await importCollections({ users: [], settings: { systemName: 'The Reef' } });

    expect(importer.listRecords('System')).toMatchObject([{ name: 'The Reef' }]);
  });

  it('reads the parent "root" as the top level', async () => {
    const report = await importCollections({
      groups: [{ _id: 'crew', name: 'Crew', parent: 'root', members: ['ash'] }],
    });

    expect(importer.listRecords('Group')).toMatchObject([
      { parentId: null, memberIds: [importer.getMember('Ash').id] },
    ]);
    expect(report.warnings).toEqual([]);
  });

  it('counts a group’s emoji as omitted', async () => {
    const report = await importCollections({
      groups: [{ _id: 'crew', name: 'Crew', emoji: '⚓' }],
    });

    expect(getWarningCounts(report)).toEqual({ unsupportedData: 1 });
  });

  it('stores no account data', async () => {
    const report = await importCollections({
      users: [
        { _id: 'SECRET-uid', uid: 'SECRET-uid', username: 'The Harbor', email: 'SECRET-mail' },
      ],
      tokens: [{ _id: 'token', token: 'SECRET-token' }],
      securityLogs: [{ _id: 'log', ip: 'SECRET-address' }],
      friends: [{ _id: 'friend', frienduid: 'SECRET-friend' }],
    });

    expect(importer.serializeRecords() + JSON.stringify(report)).not.toContain('SECRET');
  });
});

describe('notes', () => {
  it('imports a note as a journal entry at its own time', async () => {
    await importCollections({
      notes: [
        { _id: 'note', title: 'Monday', note: 'Rain', member: 'ash', date: getFixtureTime(9) },
      ],
    });

    expect(importer.listRecords('Note')).toMatchObject([
      {
        kind: 'journal',
        title: 'Monday',
        body: 'Rain',
        memberId: importer.getMember('Ash').id,
        createdAt: getFixtureTimestamp(9),
      },
    ]);
  });

  it('imports a board message as a thought for its recipient', async () => {
    await importCollections({
      boardMessages: [{ _id: 'post', message: 'Welcome back', writtenBy: 'ash', writtenFor: 'bo' }],
    });

    expect(importer.listRecords('Note')).toMatchObject([
      {
        kind: 'thought',
        memberId: importer.getMember('Bo').id,
        authorMemberId: importer.getMember('Ash').id,
      },
    ]);
  });

  it.each(['repeatedReminders', 'repeatedRemidners'])(
    'imports %s without an alert',
    async (key) => {
      await importCollections({
        [key]: [
          {
            _id: 'water',
            name: 'Water',
            message: 'Drink',
            dayInterval: 2,
            time: { hour: 9, minute: 5 },
          },
        ],
      });

      expect(importer.listRecords('Note')).toMatchObject([
        {
          kind: 'reminder',
          remindAt: null,
          body: 'Drink\n\nIn Simply Plural: every 2 days at 9:05.',
        },
      ]);
    },
  );

  it('keeps the delay of an automated reminder', async () => {
    await importCollections({
      automatedReminders: [{ _id: 'check', name: 'Check in', delayInHours: 0.5 }],
    });

    expect(importer.listRecords('Note')[0].body).toBe(
      'In Simply Plural: 30 min after a front change.',
    );
  });
});

describe('avatars', () => {
  const avatarZip = buildZip({ 'ash.png': PNG_BYTES });

  it.each(['ash.png', 'Avatars/ash.png'])('imports %s together with the export', async (path) => {
    const { source, choices } = await importer.previewFile(buildSimplyPluralExport());
    const fullSource = await addAvatarArchive(
      source,
      importer.files,
      await importer.writeFile(buildZip({ [path]: PNG_BYTES })),
    );

    await applyImport(await previewImport(importer.store, fullSource, choices), importer);

    expect(await importer.attachments.getByteLength(importer.getMember('Ash').avatarPath)).toBe(
      PNG_BYTES.length,
    );
  });

  it('changes nothing but the avatar when the ZIP comes later', async () => {
    await importCollections({
      members: [{ _id: 'ash', name: 'Ash', pronouns: 'she/her', avatarUuid: 'other-id' }],
    });

    await importer.importFile(avatarZip);

    expect(importer.getMember('Ash')).toMatchObject({
      pronouns: 'she/her',
      avatarPath: expect.stringMatching(/\.jpg$/),
    });
  });

  it('accepts a ZIP that was unpacked and compressed again with its directory', async () => {
    await importCollections();

    const report = await importer.importFile(
      buildZip({ '__MACOSX/Avatars/._ash.png': 'metadata', 'Avatars/ash.png': PNG_BYTES }),
    );

    expect(report).toMatchObject({ addedCounts: { Attachment: 1 }, warnings: [] });
  });

  it('accepts JPEG bytes under a .png name', async () => {
    await importCollections();

    const report = await importer.importFile(
      buildZip({ 'ash.png': new Uint8Array([0xff, 0xd8, 0xff, 0xe0]) }),
    );

    expect(report.addedCounts).toEqual({ Attachment: 1 });
  });

  it('counts an unreadable and an unmatched avatar, and imports the rest', async () => {
    await importCollections();

    const report = await importer.importFile(
      buildZip({ 'ash.png': 'not an image', 'bo.png': PNG_BYTES, 'account.png': PNG_BYTES }),
    );

    expect(getWarningCounts(report)).toEqual({ unreadableAsset: 1, unmatchedAvatar: 1 });
    expect(importer.getMember('Bo').avatarPath).not.toBeNull();
  });

  it('asks for the export when the ZIP comes first', async () => {
    await expect(importer.importFile(avatarZip)).rejects.toThrow(
      'Choose your Simply Plural export',
    );
  });

  it('tells uploaded avatars from linked ones when there is no ZIP', async () => {
    const report = await importCollections({
      members: [
        { _id: 'ash', name: 'Ash', avatarUuid: 'upload' },
        { _id: 'bo', name: 'Bo', avatarUrl: 'https://example.com/bo.png' },
      ],
    });

    expect(getWarningCounts(report)).toEqual({ missingAsset: 1, remoteAsset: 1 });
  });
});
