import { randomUUID } from 'node:crypto';
import { InMemoryFileSystem } from '@covey/dev/fakes/InMemoryFileSystem';
import { BLANK_FIELDS, EMPTY_MESSAGE_DRAFT } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore, TestClock } from '@covey/test/storage/createTestStore';
import { millisecondsInDay } from 'date-fns/constants';
import { AttachmentStore } from '../attachments';
import { getMessageDraftKey } from '../chat';
import {
  deleteRecord,
  listPurgedAttachmentNames,
  runUndoable,
  setLocalValue,
  type RecordStore,
} from '../records';
import { deletePurgedAttachments, deleteUnusedAttachments } from './attachmentCleanup';
import { purgeDeletedRecord } from './deletedRecordCommands';
import { purgeExpiredRecords } from './purgeExpiredRecords';

const FILE_NAME = `${randomUUID()}.jpg`;

let clock: TestClock;
let store: RecordStore;
let files: InMemoryFileSystem;
let attachments: AttachmentStore;

function createFile(name: string) {
  files.filesByPath.set(`${files.attachmentDirectory}/${name}`, {
    bytes: new Uint8Array(1),
    modifiedAt: clock.getNow().getTime(),
  });
}

async function listFileNames() {
  return (await files.listFiles(files.attachmentDirectory)).map(({ name }) => name);
}

function insertDeletedMemberWithAvatar() {
  const { id } = insertTestRecord(store, 'Member', { avatarPath: FILE_NAME });
  deleteRecord(store, 'Member', id);
  return id;
}

function insertDeletedChannelWithDraft() {
  const { id } = insertTestRecord(store, 'Channel');
  const attachment = { kind: 'image', path: FILE_NAME, aspectRatio: 1 } as const;
  setLocalValue(store, getMessageDraftKey(id), { ...EMPTY_MESSAGE_DRAFT, attachment });
  deleteRecord(store, 'Channel', id);
  return id;
}

beforeEach(() => {
  clock = new TestClock();
  store = createTestStore(clock);
  files = new InMemoryFileSystem();
  attachments = new AttachmentStore(files, randomUUID);
  createFile(FILE_NAME);
});

describe('deletePurgedAttachments', () => {
  it('deletes a new file of a record that was deleted forever', async () => {
    await purgeDeletedRecord(store, 'Member', insertDeletedMemberWithAvatar());

    await deletePurgedAttachments(store, attachments);

    expect(await listFileNames()).toEqual([]);
    expect(listPurgedAttachmentNames(store)).toEqual([]);
  });

  it('deletes the file and the partial file of an expired record', async () => {
    createFile(`${FILE_NAME}.partial`);
    insertDeletedMemberWithAvatar();
    clock.advanceTime(30 * millisecondsInDay);
    purgeExpiredRecords(store);

    await deletePurgedAttachments(store, attachments);

    expect(await listFileNames()).toEqual([]);
  });

  it('deletes the file of a record whose creation was undone', async () => {
    const fields = { ...BLANK_FIELDS.Member, avatarPath: FILE_NAME };
    const undoCreation = runUndoable(store, () => store.createRecord('Member', fields));
    undoCreation();

    await deletePurgedAttachments(store, attachments);

    expect(await listFileNames()).toEqual([]);
  });

  it('deletes the file in the draft of a purged channel', async () => {
    await purgeDeletedRecord(store, 'Channel', insertDeletedChannelWithDraft());

    await deletePurgedAttachments(store, attachments);

    expect(await listFileNames()).toEqual([]);
  });

  it('keeps an unreferenced file that belonged to no purged record', async () => {
    const formFileName = `${randomUUID()}.jpg`;
    createFile(formFileName);
    await purgeDeletedRecord(store, 'Member', insertDeletedMemberWithAvatar());

    await deletePurgedAttachments(store, attachments);

    expect(await listFileNames()).toEqual([formFileName]);
  });

  it('keeps a file that a running import references again', async () => {
    await purgeDeletedRecord(store, 'Member', insertDeletedMemberWithAvatar());
    const runningImport = store.runBulkTransaction(async (runBatch) => {
      await runBatch(() => insertTestRecord(store, 'Note'));
      await runBatch(() => insertTestRecord(store, 'Member', { avatarPath: FILE_NAME }));
    });

    await Promise.all([deletePurgedAttachments(store, attachments), runningImport]);

    expect(await listFileNames()).toEqual([FILE_NAME]);
  });

  it('keeps a file queued when deleting it fails', async () => {
    await purgeDeletedRecord(store, 'Member', insertDeletedMemberWithAvatar());
    jest.spyOn(files, 'deletePath').mockRejectedValue(new Error('EIO'));

    await expect(deletePurgedAttachments(store, attachments)).rejects.toThrow('EIO');
    expect(listPurgedAttachmentNames(store)).toEqual([FILE_NAME]);
  });
});

describe('deleteUnusedAttachments', () => {
  async function listFileNamesAfterCleanup(elapsedDayCount: number) {
    clock.advanceTime(elapsedDayCount * millisecondsInDay);
    await deleteUnusedAttachments(store, attachments);
    return listFileNames();
  }

  it('deletes an unreferenced file that is two days old', async () => {
    expect(await listFileNamesAfterCleanup(2)).toEqual([]);
  });

  it('keeps an unreferenced file that is one day old', async () => {
    expect(await listFileNamesAfterCleanup(1)).toEqual([FILE_NAME]);
  });

  it('keeps the file of a live message', async () => {
    insertTestRecord(store, 'Message', {
      attachment: { kind: 'image', path: FILE_NAME, aspectRatio: 1 },
    });

    expect(await listFileNamesAfterCleanup(2)).toEqual([FILE_NAME]);
  });

  it('keeps the file of a record that can be restored', async () => {
    insertDeletedMemberWithAvatar();

    expect(await listFileNamesAfterCleanup(2)).toEqual([FILE_NAME]);
  });

  it('keeps the file of a draft', async () => {
    insertDeletedChannelWithDraft();

    expect(await listFileNamesAfterCleanup(2)).toEqual([FILE_NAME]);
  });
});
