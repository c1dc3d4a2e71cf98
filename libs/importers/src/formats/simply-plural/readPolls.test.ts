import { buildSimplyPluralExport } from '@covey/test/importers/exportFixtures';
import { getWarningCounts, TestImporter } from '@covey/test/importers/TestImporter';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const importPoll = (poll) =>
  importer.importFile(
    buildSimplyPluralExport({ polls: [{ _id: 'poll', name: 'Walk?', ...poll }] }),
  );
const buildOptions = (...names) => ({ custom: true, options: names.map((name) => ({ name })) });

it('implies the options of a poll that is not custom', async () => {
  await importPoll({ allowVeto: true });

  expect(importer.listRecords('Poll')).toMatchObject([
    {
      multi: false,
      anonymous: false,
      options: [{ label: 'Yes' }, { label: 'No' }, { label: 'Veto' }],
    },
  ]);
});

it('accepts question in place of name', async () => {
  await importPoll({ name: undefined, question: 'Swim?' });

  expect(importer.listRecords('Poll')[0].question).toBe('Swim?');
});

it.each([
  [
    'an array in mixed case',
    {
      votes: [
        { id: 'ash', vote: 'Yes' },
        { id: 'bo', vote: 'no' },
      ],
    },
  ],
  ['a member-keyed map', { votes: { ash: 'yes', bo: { vote: 'no' } } }],
  ['one array per answer', { yes: ['ash'], no: [{ id: 'bo' }] }],
  [
    'an array beside outdated answers',
    {
      votes: [
        { id: 'ash', vote: 'yes' },
        { id: 'bo', vote: 'no' },
      ],
      yes: ['bo'],
    },
  ],
])('reads votes from %s', async (_, poll) => {
  await importPoll(poll);

  expect(importer.describeVotes()).toEqual(['Ash: Yes', 'Bo: No']);
});

it('counts only the last vote of a member', async () => {
  await importPoll({
    ...buildOptions('Park', 'Beach'),
    votes: [
      { id: 'ash', vote: 'Park' },
      { id: 'ash', vote: 'Beach' },
    ],
  });

  expect(importer.describeVotes()).toEqual(['Ash: Beach']);
});

it('reports a vote whose label matches no option', async () => {
  const report = await importPoll({
    ...buildOptions('Park', 'Beach'),
    votes: [{ id: 'ash', vote: 'Moon' }],
  });

  expect(getWarningCounts(report)).toEqual({ unmatchedVote: 1 });
  expect(importer.listRecords('Note')[0].body).toContain('Ash voted “Moon”');
});

it('preserves the description and vote comments in a note', async () => {
  await importPoll({ desc: 'After lunch', votes: [{ id: 'ash', vote: 'yes', comment: 'Sunny' }] });

  expect(importer.listRecords('Note')).toMatchObject([
    { title: 'Poll: Walk?', body: 'After lunch\n\n- Yes\n- No\n\nAsh voted “Yes”: Sunny' },
  ]);
});

it.each([1, 11])('turns a poll with %i options into a note', async (optionCount) => {
  const report = await importPoll(
    buildOptions(...Array.from({ length: optionCount }, (_, index) => `Option ${index}`)),
  );

  expect(report.addedCounts).toEqual({ Member: 2, Note: 1 });
});
