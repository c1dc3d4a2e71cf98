import { getFixtureTimestamp, PNG_BASE64 } from '@covey/test/importers/exportFixtures';
import { getWarningCounts, TestImporter } from '@covey/test/importers/TestImporter';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const ASH = { uuid: 'ash', name: 'Ash', system: 'harbor' };
const ENTRY = { uuid: 'entry', member: 'ash', startTime: getFixtureTimestamp(9) };

const importTables = (tables) =>
  importer.importFile({
    config: { securityConfig: { password: 'SECRET' } },
    database: {
      systems: [{ uuid: 'harbor', name: 'The Harbor' }],
      members: [ASH, { uuid: 'bo', name: 'Bo' }],
      ...tables,
    },
  });

it('imports a role, an age, custom fields and an inline avatar', async () => {
  await importTables({
    customFields: [{ uuid: 'drink', name: 'Drink', priority: 1 }],
    members: [
      {
        ...ASH,
        role: 'Planner',
        age: 30,
        customFields: { drink: 'Tea' },
        image: `data:image/png;base64,${PNG_BASE64}`,
      },
    ],
  });

  expect(importer.getMember('Ash')).toMatchObject({
    roles: ['Planner'],
    avatarPath: expect.any(String),
  });
  expect(importer.getFieldValues('Ash')).toEqual({ Age: '30', Drink: 'Tea' });
});

it('does not store the app lock password', async () => {
  await importTables({});

  expect(importer.serializeRecords()).not.toContain('SECRET');
});

it.each(['isCustomFront', 'isDissociativeState'])('reads %s as a custom front', async (key) => {
  await importTables({ members: [{ ...ASH, [key]: true }] });

  expect(importer.getMember('Ash').isCustomFront).toBe(true);
});

it('turns subsystems and member tags, and no other tags, into groups', async () => {
  await importTables({
    systems: [
      { uuid: 'harbor', name: 'The Harbor' },
      { uuid: 'dock', name: 'Dock', parent: 'harbor' },
    ],
    tags: [
      { uuid: 'crew', name: 'Crew', type: 'member' },
      { uuid: 'dream', name: 'Dream', type: 'journal' },
    ],
    members: [{ ...ASH, system: 'dock', tags: ['crew'] }],
  });

  const memberIds = [importer.getMember('Ash').id];
  expect(importer.listRecords('Group')).toMatchObject([
    { name: 'Dock', memberIds },
    { name: 'Crew', memberIds },
  ]);
});

it('makes the main fronter the one who is not a co-front', async () => {
  await importTables({
    frontingEntries: [ENTRY, { ...ENTRY, uuid: 'main', member: 'bo', isMainFronter: true }],
  });

  expect(importer.describeSessions()).toEqual(['Ash 9-open co-front', 'Bo 9-open']);
});

it.each([
  ['separate fields', { customStatus: 'Tired', comment: 'Long day' }],
  ['a summary with front matter', { summary: "---\ncustomStatus: 'Tired'\n---\n\nLong day" }],
])('reads the status and comment from %s', async (_, fields) => {
  await importTables({ frontingEntries: [{ ...ENTRY, ...fields }] });

  expect(importer.listRecords('FrontSession')[0].note).toBe('Tired\n\nLong day');
});

it.each(['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff'])(
  'reads the author %s as nobody',
  async (member) => {
    await importTables({
      frontingEntries: [{ ...ENTRY, comments: [{ member, comment: 'Hello' }] }],
    });

    expect(importer.listRecords('FrontComment')).toMatchObject([
      { text: 'Hello', authorMemberId: null },
    ]);
  },
);

it.each([
  [{ members: ['ash', 'bo'] }, 'Rain\n\nWritten with Bo.'],
  [{ member: 'ash' }, 'Rain'],
])('reads the authors of a journal post from %j', async (authors, expectedBody) => {
  await importTables({
    journalPosts: [{ uuid: 'post', title: 'Monday', body: 'Rain', ...authors }],
  });

  expect(importer.listRecords('Note')).toMatchObject([
    { kind: 'journal', authorMemberId: importer.getMember('Ash').id, body: expectedBody },
  ]);
});

it('counts the note that preserves a comment on a post', async () => {
  const report = await importTables({
    journalPosts: [{ uuid: 'post', title: 'Monday', comments: [{ comment: 'Same here' }] }],
  });

  expect(report.addedCounts.Note).toBe(2);
  expect(getWarningCounts(report)).toEqual({ postComment: 1 });
});

it('imports notes and reminders', async () => {
  await importTables({
    notes: [{ uuid: 'note', content: 'Bus 12' }],
    reminders: [{ uuid: 'reminder', message: 'Eat' }],
  });

  expect(importer.listRecords('Note')).toMatchObject([
    { kind: 'thought', body: 'Bus 12' },
    { kind: 'reminder', body: 'Eat' },
  ]);
});

it('combines a member’s choices in a multiple-choice board poll', async () => {
  const entries = [
    { choice: 'Tea', votes: [{ member: 'ash' }] },
    { choice: 'Cocoa', votes: [{ member: 'ash' }, { member: 'bo' }] },
  ];

  await importTables({
    boardMessages: [{ uuid: 'post', title: 'Drinks?', poll: { multipleChoice: true, entries } }],
  });

  expect(importer.describeVotes()).toEqual(['Ash: Tea, Cocoa', 'Bo: Cocoa']);
});
