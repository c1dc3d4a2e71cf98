import {
  buildPluralPortExport,
  buildZip,
  getFixtureTimestamp,
  PNG_BASE64,
  PNG_BYTES,
} from '@covey/test/importers/exportFixtures';
import { getWarningCounts, TestImporter } from '@covey/test/importers/TestImporter';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const importCollections = (collections) => importer.importFile(buildPluralPortExport(collections));

const PERIOD = {
  id: 'period',
  started_at: getFixtureTimestamp(9),
  ended_at: getFixtureTimestamp(11),
  assignments: [
    { member_id: 'ash', front_role: 'co_front' },
    { member_id: 'bo', front_role: 'primary' },
  ],
};
const EVENT = { id: 'event', at: getFixtureTimestamp(15), assignments: [{ member_id: 'ash' }] };

it('refuses an unknown version', async () => {
  await expect(importCollections({ pluralport_version: '2.0' })).rejects.toThrow(
    'version of PluralPort',
  );
});

it('turns the systems after the first root into groups', async () => {
  await importCollections({
    systems: [
      { id: 'dock', name: 'Dock', parent_system_id: 'harbor' },
      { id: 'harbor', name: 'The Harbor' },
    ],
    members: [{ id: 'ash', system_id: 'dock', name: 'Ash' }],
  });

  expect(importer.listRecords('System')).toMatchObject([{ name: 'The Harbor' }]);
  expect(importer.listRecords('Group')).toMatchObject([
    { name: 'Dock', memberIds: [importer.getMember('Ash').id] },
  ]);
});

it('reads roles and tags from link records without ids', async () => {
  await importCollections({
    taxonomy_terms: [
      { id: 'role', kind: 'role', name: 'Planner' },
      { id: 'tag', kind: 'tag', name: 'Crew' },
    ],
    taxonomy_assignments: ['role', 'tag'].map((termId) => ({
      term_id: termId,
      subject_type: 'member',
      subject_id: 'ash',
    })),
  });

  expect(importer.getMember('Ash').roles).toEqual(['Planner']);
  expect(importer.listRecords('Group')).toMatchObject([
    { name: 'Crew', memberIds: [importer.getMember('Ash').id] },
  ]);
});

it('accepts privacy as a string, extensions as an array and options as an object', async () => {
  const report = await importCollections({
    extensions: [],
    members: [{ id: 'ash', name: 'Ash', privacy: 'private', extensions: [] }],
    custom_fields: [
      { id: 'field', name: 'Drink', field_type: 'select', options: { choices: ['Tea'] } },
    ],
  });

  expect(report).toMatchObject({ addedCounts: { Member: 1, CustomFieldDef: 1 }, warnings: [] });
});

it.each([
  [{ value: '1999-05-04', precision: 'day' }, '1999-05-04'],
  [{ value: '1999-05-04', precision: 'day', year_visible: false }, 'May 4'],
  [{ value: '--05-04', precision: 'month_day' }, 'May 4'],
  [{ value: '1999', precision: 'year' }, '1999'],
])('reads the birthday %j', async (birthday, expectedValue) => {
  await importCollections({ members: [{ id: 'ash', name: 'Ash', birthday }] });

  expect(importer.getFieldValues('Ash')).toEqual({ Birthday: expectedValue });
});

it.each([
  ['multiselect', ['Tea', 'Cocoa'], 'Tea, Cocoa'],
  ['json', { blocks: [{ type: 'paragraph', text: 'One' }, { data: { text: 'Two' } }] }, 'One\nTwo'],
  ['boolean', false, false],
])('reads a %s field value', async (fieldType, value, expectedValue) => {
  await importCollections({
    custom_fields: [{ id: 'field', name: 'Field', field_type: fieldType }],
    custom_field_values: [{ field_id: 'field', subject_type: 'member', subject_id: 'ash', value }],
  });

  expect(importer.getFieldValues('Ash')).toEqual({ Field: expectedValue });
});

it('makes a session of each assignment and ignores events beside periods', async () => {
  await importCollections({ front_periods: [PERIOD], front_events: [EVENT] });

  expect(importer.describeSessions()).toEqual(['Ash 9-11 co-front', 'Bo 9-11']);
});

it('uses events when there are no periods', async () => {
  await importCollections({ front_events: [EVENT] });

  expect(importer.describeSessions()).toEqual(['Ash 15-open']);
});

it('attaches the note of an event to the session that it starts', async () => {
  const assignments = [{ member_id: 'ash' }, { member_id: 'bo' }];

  await importCollections({
    front_events: [EVENT, { at: getFixtureTimestamp(16), assignments, note: 'Bo joined' }],
  });

  const [, secondSession] = importer.listRecords('FrontSession');
  expect(importer.listRecords('FrontComment')).toMatchObject([{ sessionId: secondSession.id }]);
});

it('attaches a comment without a period to the session at its time', async () => {
  const report = await importCollections({
    front_periods: [PERIOD],
    front_comments: [{ id: 'comment', target_time: getFixtureTimestamp(10), body: 'Busy' }],
  });

  expect(report.addedCounts.FrontComment).toBe(1);
});

it('leaves out a deleted board post', async () => {
  await importCollections({
    boards: {
      posts: [
        { id: 'kept', body: 'Hello' },
        { id: 'gone', body: 'Oops', deleted_at: getFixtureTimestamp(9) },
      ],
    },
  });

  expect(importer.listRecords('Note')).toMatchObject([{ body: 'Hello' }]);
});

describe('assets', () => {
  const importMessageAssets = (assets) => {
    const message = {
      id: 'message',
      conversation_id: 'chat',
      author_member_id: 'ash',
      created_at: getFixtureTimestamp(9),
      attachment_asset_ids: assets.map(({ id }) => id),
    };
    const chat = { conversations: [{ id: 'chat', title: 'Kitchen' }], messages: [message] };
    return importer.importFile(
      buildZip({
        'openplural.json': buildPluralPortExport({ assets, chat }),
        'media/a.png': PNG_BYTES,
      }),
    );
  };

  it.each([
    ['bundle_path', { bundle_path: 'media/a.png', uri: 'https://example.com/a.png' }],
    ['Sheaf’s bundle_path', { extensions: { sheaf: { bundle_path: 'media/a.png' } } }],
    ['data_base64', { bundle_path: 'absent.png', data_base64: PNG_BASE64 }],
    ['data_uri', { data_uri: `data:image/png;base64,${PNG_BASE64}` }],
    ['a relative uri', { uri: './media/a.png' }],
    ['a data uri', { uri: `data:image/png;base64,${PNG_BASE64}` }],
  ])('resolves %s', async (_, asset) => {
    await importMessageAssets([{ id: 'asset', ...asset }]);

    expect(importer.listRecords('Message')).toMatchObject([
      { text: null, attachment: { kind: 'image' } },
    ]);
  });

  it('gives a second attachment its own message', async () => {
    await importMessageAssets([
      { id: 'image', bundle_path: 'media/a.png' },
      { id: 'audio', mime_type: 'audio/mp4', data_base64: 'AAAA', duration_ms: 1500 },
    ]);

    expect(importer.listRecords('Message')).toMatchObject([
      { attachment: { kind: 'image' } },
      { attachment: { kind: 'voice', durationSec: 1.5 } },
    ]);
  });

  it('adds an attachment that an earlier import of the message lacked', async () => {
    await importMessageAssets([{ id: 'asset', bundle_path: 'absent.png' }]);

    await importMessageAssets([{ id: 'asset', bundle_path: 'media/a.png' }]);

    expect(importer.listRecords('Message')).toMatchObject([
      { text: null, attachment: { kind: 'image' } },
    ]);
  });

  it.each([
    ['stored', { bundle_path: 'media/a.png' }],
    ['unreadable', { data_base64: 'AAAA' }],
  ])('changes nothing in a repeated import of a %s attachment', async (_, asset) => {
    await importMessageAssets([{ id: 'asset', ...asset }]);

    expect((await importMessageAssets([{ id: 'asset', ...asset }])).hasChanges).toBe(false);
  });

  it('keeps a message whose only content is a remote image', async () => {
    const report = await importMessageAssets([{ id: 'asset', uri: 'https://example.com/a.png' }]);

    expect(getWarningCounts(report)).toEqual({ remoteAsset: 1 });
    expect(importer.listRecords('Message')[0].text).toContain('couldn’t be imported');
  });
});
