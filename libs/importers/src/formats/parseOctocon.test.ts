import { getFixtureTimestamp } from '@covey/test/importers/exportFixtures';
import { TestImporter } from '@covey/test/importers/TestImporter';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const importFields = (fields) =>
  importer.importFile({
    user: { id: 'harbor', fields: null },
    alters: [{ id: 1, name: 'Ash', fields: null }],
    ...fields,
  });

it('converts string values to the type of their field', async () => {
  await importFields({
    user: {
      fields: [
        { id: 'age', name: 'Age', type: 'number' },
        { id: 'drives', name: 'Drives', type: 'boolean' },
      ],
    },
    alters: [
      {
        id: 1,
        name: 'Ash',
        fields: [
          { id: 'age', value: '0' },
          { id: 'drives', value: 'false' },
        ],
      },
    ],
  });

  expect(importer.getFieldValues('Ash')).toEqual({ Age: 0, Drives: false });
});

it('reads a front without a zone as UTC and a null end as open', async () => {
  setTimeZone('Pacific/Auckland');

  await importFields({
    fronts: [
      {
        id: 'front',
        alter_id: 1,
        time_start: '2026-03-01T09:00:00',
        time_end: null,
        comment: 'Calm',
      },
    ],
  });

  expect(importer.listRecords('FrontSession')).toMatchObject([
    { start: getFixtureTimestamp(9), end: null, note: 'Calm' },
  ]);
});

it('does not read an unreadable end as open', async () => {
  await importFields({
    fronts: [{ id: 'front', alter_id: 1, time_start: getFixtureTimestamp(9), time_end: 'later' }],
  });

  expect(importer.describeSessions()).toEqual([]);
});

it('imports tags as nested groups', async () => {
  await importFields({
    tags: [
      { id: 'outer', name: 'Outer' },
      { id: 'inner', name: 'Inner', parent_tag_id: 'outer', alters: [1] },
    ],
  });

  expect(importer.getByName('Group', 'Inner')).toMatchObject({
    parentId: importer.getByName('Group', 'Outer').id,
    memberIds: [importer.getMember('Ash').id],
  });
});

it('imports a vote poll', async () => {
  await importFields({
    polls: [
      {
        id: 'poll',
        title: 'Move?',
        type: 'vote',
        data: { allow_veto: true, responses: [{ alter_id: 1, vote: 'veto' }] },
      },
    ],
  });

  expect(importer.describeVotes()).toEqual(['Ash: Veto']);
});

it.each(['choices', 'choice'])('imports a choice poll with its options under %p', async (key) => {
  const data = {
    [key]: [
      { id: 'a', name: 'Tea' },
      { id: 'b', name: 'Cocoa' },
    ],
    responses: [{ alter_id: 1, choice_id: 'b' }],
  };

  await importFields({ polls: [{ id: 'poll', title: 'Drink?', type: 'choice', data }] });

  expect(importer.describeVotes()).toEqual(['Ash: Cocoa']);
});

it('keeps apart two systems that number their alters alike', async () => {
  await importFields({});

  await importFields({ user: { id: 'reef' }, alters: [{ id: 1, name: 'Coral' }] });

  expect(importer.listMemberNames()).toEqual(['Ash', 'Coral']);
});
