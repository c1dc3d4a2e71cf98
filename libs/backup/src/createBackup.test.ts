import { deleteRecord, deleteRecordForever, TaskCancelledError } from '@covey/storage';
import {
  createBackupBytes,
  createUnpairedDevice,
  previewBackupBytes,
  TEST_PASSPHRASE_INPUT,
} from '@covey/test/backup/testBackups';
import { createTestGroup } from '@covey/test/sync/createTestGroup';
import type { TestDevice } from '@covey/test/sync/TestDevice';
import { millisecondsInDay } from 'date-fns/constants';
import { createBackup } from './createBackup';
import { forEachPayload } from './format/forEachPayload';

let device: TestDevice;

beforeEach(async () => {
  device = await createUnpairedDevice();
});

async function createBackupPlaintext(sourceDevice = device) {
  const { source } = await previewBackupBytes(sourceDevice, await createBackupBytes(sourceDevice));
  let plaintext = '';
  await forEachPayload(sourceDevice, source, {}, (payload) => {
    plaintext += JSON.stringify(payload);
  });
  return plaintext;
}

function listTemporaryFiles() {
  const { files } = device.attachments;
  return files.listFiles(files.temporaryDirectory);
}

it('writes no readable content', async () => {
  device.createRecord('Note', { body: 'private thought' });

  expect(Buffer.from(await createBackupBytes(device)).includes('private thought')).toBe(false);
});

it('names the file after the local date', async () => {
  setTimeZone('Pacific/Auckland');
  device.clock.setTime('2027-01-08T12:00:00.000Z');

  expect((await createBackup(device, TEST_PASSPHRASE_INPUT)).fileName).toBe(
    'covey-2027-01-09.coveybackup',
  );
});

it('includes a deleted record that is still restorable', async () => {
  deleteRecord(device.store, 'Note', device.createRecord('Note', { body: 'private thought' }).id);

  expect(await createBackupPlaintext()).toContain('private thought');
});

it('omits the content and the file of a record that was deleted forever', async () => {
  const avatarPath = await device.addAttachment(Uint8Array.of(1, 2, 3));
  const { id } = device.createRecord('Member', { name: 'Atlas', avatarPath });
  deleteRecordForever(device.store, 'Member', id);

  expect(await createBackupPlaintext()).not.toMatch(/Atlas|attachmentChunk/);
});

it('omits the content of a record whose purge is overdue', async () => {
  deleteRecord(device.store, 'Note', device.createRecord('Note', { body: 'private thought' }).id);
  device.clock.advanceTime(30 * millisecondsInDay);

  expect(await createBackupPlaintext()).not.toContain('private thought');
});

it('omits the paired devices and the relay address', async () => {
  const { deviceA } = await createTestGroup();

  expect(await createBackupPlaintext(deviceA)).not.toMatch(/"Device"|relay\.test/);
});

it('counts a referenced file that is not on the device', async () => {
  device.createRecord('Member', { avatarPath: `${device.store.generateId()}.jpg` });

  expect((await createBackup(device, TEST_PASSPHRASE_INPUT)).missingAttachmentCount).toBe(1);
});

it('reports progress from 0 to 1', async () => {
  device.createRecord('Member', { avatarPath: await device.addAttachment(Uint8Array.of(1)) });
  const fractions: number[] = [];

  await createBackup(device, TEST_PASSPHRASE_INPUT, {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([0, expect.closeTo(0.02), 1]);
});

it('leaves no file when it is cancelled', async () => {
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0 && controller.abort();

  const creation = createBackup(device, TEST_PASSPHRASE_INPUT, {
    signal: controller.signal,
    onProgress,
  });

  await expect(creation).rejects.toThrow(TaskCancelledError);
  expect(await listTemporaryFiles()).toEqual([]);
});

it('leaves no file when an attachment cannot be read', async () => {
  device.createRecord('Member', { avatarPath: await device.addAttachment(Uint8Array.of(1)) });
  jest.spyOn(device.attachments.files, 'readBytes').mockRejectedValue(new Error('EIO'));

  await expect(createBackup(device, TEST_PASSPHRASE_INPUT)).rejects.toThrow('EIO');
  expect(await listTemporaryFiles()).toEqual([]);
});
