import { deleteRecord, renameSystem } from '@covey/storage';
import {
  createBackupBytes,
  createUnpairedDevice,
  previewBackupBytes,
} from '@covey/test/backup/testBackups';
import type { TestDevice } from '@covey/test/sync/TestDevice';

let device: TestDevice;

beforeEach(async () => {
  device = await createUnpairedDevice();
  renameSystem(device.store, { name: 'The Orchard' });
});

it('reports the system name and the creation time', async () => {
  device.clock.setTime('2027-02-03T04:05:06.000Z');

  expect(await previewBackupBytes(device, await createBackupBytes(device))).toMatchObject({
    systemName: 'The Orchard',
    createdAt: '2027-02-03T04:05:06.000Z',
  });
});

it('counts neither deleted records nor custom fronts', async () => {
  device.createRecord('Member');
  device.createRecord('Member', { isCustomFront: true });
  deleteRecord(device.store, 'Note', device.createRecord('Note').id);

  const { recordCounts } = await previewBackupBytes(device, await createBackupBytes(device));

  expect(recordCounts).toEqual({ Member: 1, Channel: 1 });
});

it('counts a file of several chunks once', async () => {
  device.createRecord('Member', {
    avatarPath: await device.addAttachment(new Uint8Array(500_000)),
  });

  expect((await previewBackupBytes(device, await createBackupBytes(device))).attachmentCount).toBe(
    1,
  );
});

it('counts the records that a replace would delete', async () => {
  device.createRecord('Note');
  const bytes = await createBackupBytes(device);
  device.createRecord('Note');

  expect((await previewBackupBytes(device, bytes)).localOnlyCounts).toEqual({ Note: 1 });
});

it('writes no record', async () => {
  device.createRecord('Note');
  const otherDevice = await createUnpairedDevice();

  await previewBackupBytes(otherDevice, await createBackupBytes(device));

  expect(otherDevice.store.countRecords('Note')).toBe(0);
});

it('rejects a wrong passphrase', async () => {
  const bytes = await createBackupBytes(device, 'the right passphrase');

  await expect(previewBackupBytes(device, bytes, 'The right passphrase')).rejects.toMatchObject({
    code: 'wrongPassphrase',
  });
});

it.each([
  ['in decomposed form', 'cafe\u0301 on the corner'],
  ['pasted with a line break', 'caf\u00e9 on the corner\n'],
])('accepts the passphrase %s', async (_description, passphrase) => {
  const bytes = await createBackupBytes(device, 'caf\u00e9 on the corner');

  expect((await previewBackupBytes(device, bytes, passphrase)).systemName).toBe('The Orchard');
});
