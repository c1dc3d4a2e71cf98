import { MAX_IMAGE_DIMENSION } from '@covey/domain';
import {
  deleteRecord,
  deleteRecordForever,
  getSystem,
  mergePulledRecord,
  renameSystem,
  TaskCancelledError,
} from '@covey/storage';
import {
  buildChatCollections,
  buildFrontRow,
  buildSimplyPluralExport,
  buildZip,
  PNG_BYTES,
} from '@covey/test/importers/exportFixtures';
import { TestImporter } from '@covey/test/importers/TestImporter';
import { applyImport } from './applyImport';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const EXPORT = buildSimplyPluralExport({
  members: [
    { _id: 'ash', name: 'Ash', pronouns: 'she/her', info: { Drink: 'Tea' } },
    { _id: 'bo', name: 'Bo' },
  ],
  groups: [{ _id: 'crew', name: 'Crew', members: ['ash'] }],
  frontHistory: [buildFrontRow('ash', 9)],
  polls: [{ _id: 'poll', name: 'Walk?', desc: 'Today', votes: [{ id: 'ash', vote: 'yes' }] }],
  ...buildChatCollections([{ message: 'Hi' }]),
});
const FILE = buildZip({ 'export.json': EXPORT, 'ash.png': PNG_BYTES });

const listAppFilePaths = () =>
  [...importer.files.filesByPath.keys()].filter((path) => !path.startsWith('/picked/'));
const captureState = () => [importer.serializeRecords(), listAppFilePaths()];

it('does what the preview reported', async () => {
  const preview = await importer.previewFile(FILE);

  expect(await applyImport(preview, importer)).toEqual(preview.report);
});

it('writes nothing in a preview', async () => {
  const initialState = captureState();

  await importer.previewFile(FILE);

  expect(captureState()).toEqual(initialState);
});

it('reports progress from 0 to 1', async () => {
  const fractions = [];

  await applyImport(await importer.previewFile(FILE), {
    ...importer,
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

it('re-encodes an image and keeps no original', async () => {
  const reencodeImage = jest.spyOn(importer.images, 'reencodeImage');

  await importer.importFile(FILE);

  expect(reencodeImage).toHaveBeenCalledWith(expect.any(String), MAX_IMAGE_DIMENSION);
  expect(listAppFilePaths()).toEqual([
    importer.attachments.getPath(importer.getMember('Ash').avatarPath),
  ]);
});

it('keeps a system name that the user chose', async () => {
  renameSystem(importer.store, { name: 'The Orchard' });

  await importer.importFile(FILE);

  expect(getSystem(importer.store).name).toBe('The Orchard');
});

it('ends an imported open session at a later switch in Covey', async () => {
  await importer.importFile(buildSimplyPluralExport());
  importer.store.createRecord('FrontSession', {
    memberId: importer.getMember('Bo').id,
    start: '2026-03-01T12:00:00.000Z',
    end: null,
    isCofront: false,
    note: null,
  });

  await importer.importFile(FILE);

  expect(importer.describeSessions()).toEqual(['Ash 9-12', 'Bo 12-open']);
});

describe('an import that does not finish', () => {
  it('leaves records and files as they were when cancelled at the last moment', async () => {
    const initialState = captureState();
    const controller = new AbortController();
    const onProgress = (fraction) => fraction === 1 && controller.abort();

    const result = applyImport(await importer.previewFile(FILE), {
      ...importer,
      signal: controller.signal,
      onProgress,
    });

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(captureState()).toEqual(initialState);
  });

  it('leaves records and files as they were when the commit fails', async () => {
    const initialState = captureState();
    jest.spyOn(importer.store.database.engine, 'commitTransaction').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });

    await expect(importer.importFile(FILE)).rejects.toThrow('No space left');
    expect(captureState()).toEqual(initialState);
  });
});

describe('a repeated import', () => {
  beforeEach(() => importer.importFile(FILE));

  const updateAsh = (values) =>
    importer.store.updateRecord('Member', importer.getMember('Ash').id, values);
  const getFirstId = (type) => importer.listRecords(type)[0].id;

  it.each([
    ['no change', () => undefined],
    ['a rename', () => updateAsh({ name: 'Ember' })],
    ['cleared pronouns', () => updateAsh({ pronouns: null })],
    ['a removed avatar', () => updateAsh({ avatarPath: null })],
    ['a removed field value', () => updateAsh({ customFields: [] })],
    [
      'a removed membership',
      () => importer.store.updateRecord('Group', getFirstId('Group'), { memberIds: [] }),
    ],
    [
      'a deleted member',
      () => deleteRecord(importer.store, 'Member', importer.getMember('Ash').id),
    ],
    ['a deleted poll', () => deleteRecord(importer.store, 'Poll', getFirstId('Poll'))],
    [
      'a message deleted forever',
      () => deleteRecordForever(importer.store, 'Message', getFirstId('Message')),
    ],
  ])('changes nothing after %s', async (_, editRecords) => {
    editRecords();
    const editedState = captureState();

    const report = await importer.importFile(FILE);

    expect(report.hasChanges).toBe(false);
    expect(captureState()).toEqual(editedState);
  });

  it('loses to an earlier edit on another device', async () => {
    const editedMember = updateAsh({ name: 'Ember' });
    const otherDevice = new TestImporter();
    await otherDevice.importFile(FILE);

    mergePulledRecord(otherDevice.store, { type: 'Member', record: editedMember });

    expect(otherDevice.listMemberNames()).toEqual(['Bo', 'Ember']);
  });

  it('takes the end of a session from a newer export', async () => {
    await importer.importFile({ ...EXPORT, frontHistory: [buildFrontRow('ash', 9, 10)] });

    expect(importer.describeSessions()).toEqual(['Ash 9-10']);
  });

  it('takes a new membership from a newer export', async () => {
    await importer.importFile({
      ...EXPORT,
      groups: [{ _id: 'crew', name: 'Crew', members: ['ash', 'bo'] }],
    });

    expect(importer.getByName('Group', 'Crew').memberIds).toHaveLength(2);
  });

  it('adds no message to a channel that the user deleted', async () => {
    deleteRecord(importer.store, 'Channel', getFirstId('Channel'));

    await importer.importFile({
      ...EXPORT,
      ...buildChatCollections([{ message: 'Hi' }, { message: 'New' }]),
    });

    expect(importer.listRecords('Message')).toEqual([]);
  });
});
