import { TestImporter } from '@covey/test/importers/TestImporter';

it('derives memberships from group_id and ignores a dangling one', async () => {
  const importer = new TestImporter();

  await importer.importFile({
    tuppers: [
      { id: 1, name: 'Ash', group_id: 1 },
      { id: 2, name: 'Bo', group_id: 99 },
    ],
    groups: [{ id: 1, name: 'Crew' }],
  });

  expect(importer.listMemberNames()).toEqual(['Ash', 'Bo']);
  expect(importer.listRecords('Group')).toMatchObject([
    { name: 'Crew', memberIds: [importer.getMember('Ash').id] },
  ]);
});

it.each(['1999-05-04T00:00:00.000Z', '1999-05-03T20:00:00-04:00'])(
  'takes the UTC date of the birthday %s',
  async (birthday) => {
    const importer = new TestImporter();
    setTimeZone('America/Los_Angeles');

    await importer.importFile({
      tuppers: [{ id: 1, name: 'Ash', birthday }],
    });

    expect(importer.getFieldValues('Ash')).toEqual({ Birthday: '1999-05-04' });
  },
);
