import { buildMemberInput, memberInputSchema } from '@covey/domain';
import { encodeRecordBatches, iterateStoredRecords, MAX_PAYLOAD_BYTE_LENGTH } from '@covey/storage';
import {
  buildChatCollections,
  buildFrontRow,
  buildPluralKitExport,
  buildSimplyPluralExport,
} from '@covey/test/importers/exportFixtures';
import { getWarningCounts, TestImporter } from '@covey/test/importers/TestImporter';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const importCollections = (collections) =>
  importer.importFile(buildSimplyPluralExport(collections));

describe('bad rows', () => {
  it('imports the rows around unreadable ones', async () => {
    const report = await importCollections({
      members: [null, 7, [], { name: 'No id' }, { _id: 'ash', name: 'Ash' }],
      notes: 'broken',
    });

    expect(importer.listMemberNames()).toEqual(['Ash']);
    expect(getWarningCounts(report)).toEqual({ unreadableRow: 4 });
  });

  it('keeps a row with a malformed optional field', async () => {
    await importCollections({
      members: [{ _id: 'ash', name: 'Ash', pronouns: {}, info: 7, archived: [] }],
    });

    expect(importer.getMember('Ash')).toMatchObject({ pronouns: null, archived: false });
  });

  it('keeps the first of two rows with one id', async () => {
    await importCollections({
      members: [
        { _id: 'ash', name: 'Ash' },
        { _id: 'ash', name: 'Copy' },
      ],
    });

    expect(importer.listMemberNames()).toEqual(['Ash']);
  });
});

describe('names', () => {
  it('cuts a long name between graphemes and keeps the original', async () => {
    const name = `${'a'.repeat(59)}👩‍🚀`;

    await importCollections({ members: [{ _id: 'ash', name }] });

    expect(importer.getFieldValues('a'.repeat(59))).toEqual({ 'Full name': name });
  });

  it('falls back to the display name, then to "Unnamed"', async () => {
    await importer.importFile(
      buildPluralKitExport({
        members: [
          { id: 'aaaaa', name: ' ', display_name: 'Ash' },
          { id: 'bbbbb', name: null },
        ],
      }),
    );

    expect(importer.listMemberNames()).toEqual(['Ash', 'Unnamed']);
  });
});

describe('long texts', () => {
  it('continues a description in a note for the member', async () => {
    await importCollections({
      members: [{ _id: 'ash', name: 'Ash', desc: `${'a'.repeat(20_000)}rest` }],
    });

    expect(importer.listRecords('Note')).toMatchObject([
      { title: 'Description (continued)', body: 'rest', memberId: importer.getMember('Ash').id },
    ]);
  });

  it('continues a message in the next message', async () => {
    await importCollections(buildChatCollections([{ message: `${'a'.repeat(10_000)}rest` }]));

    expect(importer.listRecords('Message').map(({ text }) => text)).toEqual([
      'a'.repeat(10_000),
      'rest',
    ]);
  });

  it('continues a note in a numbered part', async () => {
    await importCollections({
      notes: [{ _id: 'note', title: 'Diary', note: `${'a'.repeat(50_000)}rest` }],
    });

    expect(importer.listRecords('Note')).toMatchObject([
      { title: 'Diary' },
      { title: 'Diary (part 2)', body: 'rest' },
    ]);
  });

  describe('with the widest characters in every field', () => {
    const text = '🌲'.repeat(60_000);

    beforeEach(() =>
      importCollections({
        members: [
          {
            _id: 'ash',
            name: 'Ash',
            pronouns: text,
            desc: text,
            info: { A: text, B: text, C: text, D: text },
          },
        ],
        notes: [{ _id: 'note', title: text, note: '\u0001a'.repeat(60_000) }],
      }),
    );

    it('keeps every record within a sync payload', () => {
      const payloadLengths = [...encodeRecordBatches(iterateStoredRecords(importer.store))].map(
        ({ payload }) => payload.length,
      );

      expect(Math.max(...payloadLengths)).toBeLessThanOrEqual(MAX_PAYLOAD_BYTE_LENGTH);
    });

    it('leaves a member that the edit form accepts', () => {
      expect(
        memberInputSchema.safeParse(buildMemberInput(importer.getMember('Ash'), [])).error,
      ).toBeUndefined();
    });
  });
});

it('downgrades a typed field to text when a value does not parse', async () => {
  await importCollections({
    customFields: [{ _id: 'field', name: 'Arrived', type: 2 }],
    members: [{ _id: 'ash', name: 'Ash', info: { field: 'Last spring' } }],
  });

  expect(importer.listRecords('CustomFieldDef')).toMatchObject([{ type: 'text' }]);
  expect(importer.getFieldValues('Ash')).toEqual({ Arrived: 'Last spring' });
});

describe('dangling ids', () => {
  it('creates one tombstone, which cannot be restored, for each missing member', async () => {
    await importCollections({
      frontHistory: [
        buildFrontRow('gone', 1, 2),
        buildFrontRow('gone', 3, 4),
        buildFrontRow('unknown', 5, 6),
      ],
    });

    expect(importer.describeSessions()).toEqual(['deleted 1-2', 'deleted 3-4', 'deleted 5-6']);
    expect(importer.store.countRecords('Member', { deleted: true, isRestorable: false })).toBe(2);
  });

  it('keeps a reply link only if its target exists', async () => {
    await importCollections(
      buildChatCollections([
        { message: 'One', replyTo: 'gone' },
        { message: 'Two', replyTo: 'message-0' },
      ]),
    );

    const [first, second] = importer.listRecords('Message');
    expect([first.replyToId, second.replyToId]).toEqual([null, first.id]);
  });

  it('moves a message without a channel to a fallback channel', async () => {
    await importCollections(buildChatCollections([{ message: 'Hi', channel: 'gone' }]));

    expect(importer.listRecords('Message')[0].channelId).toBe(
      importer.getByName('Channel', 'Imported chat').id,
    );
  });

  it('turns a comment without a session into a note', async () => {
    await importCollections({
      comments: [{ _id: 'comment', collection: 'frontHistory', documentId: 'gone', text: 'Foggy' }],
    });

    expect(importer.listRecords('Note')).toMatchObject([{ body: 'Foggy' }]);
  });
});

it('keeps the descriptions of groups and channels in one note', async () => {
  await importCollections({
    groups: [{ _id: 'crew', name: 'Crew', desc: 'Day shift' }],
    channels: [{ _id: 'kitchen', name: 'Kitchen', desc: 'Meals' }],
  });

  expect(importer.listRecords('Note')).toMatchObject([
    { body: 'Group: Crew\nDay shift\n\nChannel: Kitchen\nMeals' },
  ]);
});
