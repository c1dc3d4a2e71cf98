import {
  createBackupBytes,
  createUnpairedDevice,
  restoreBackupBytes,
} from '@covey/test/backup/testBackups';
import { createTestGroup, runCycles } from '@covey/test/sync/createTestGroup';
import type { TestDevice } from '@covey/test/sync/TestDevice';
import { millisecondsInDay } from 'date-fns/constants';
import { TABLE_NAMES } from '../database';
import { deleteRecord } from '../records';
import { deletePurgedAttachments } from './attachmentCleanup';
import { purgeDeletedRecord, restoreDeletedRecord } from './deletedRecordCommands';
import { runScheduledPurge } from './purgeExpiredRecords';

function hasSecretText({ store }: TestDevice) {
  return /secret/i.test(
    JSON.stringify(TABLE_NAMES.map((table) => store.database.findRecords(table))),
  );
}

async function createGroupWithDeletedChannel() {
  const { deviceA, deviceB } = await createTestGroup();
  const path = await deviceA.addAttachment(new Uint8Array(8));
  const channelId = deviceA.createRecord('Channel', { name: 'Secret channel' }).id;
  deviceA.createRecord('Message', {
    channelId,
    text: 'Secret text',
    attachment: { kind: 'image', path, aspectRatio: 1 },
  });
  await runCycles(deviceA, deviceB);
  deleteRecord(deviceA.store, 'Channel', channelId);

  const findCopies = async (device: TestDevice) => {
    await deletePurgedAttachments(device.store, device.attachments);
    const inDatabase = hasSecretText(device);
    const restoredDevice = await createUnpairedDevice();
    await restoreBackupBytes(restoredDevice, await createBackupBytes(device), 'merge');
    return {
      inDatabase,
      inBackup: hasSecretText(restoredDevice),
      hasFile: (await device.readAttachment(path)) !== null,
    };
  };
  return { deviceA, deviceB, channelId, findCopies };
}

const NO_COPIES = { inDatabase: false, inBackup: false, hasFile: false };

it('lets the other device restore a deleted channel with its message and file', async () => {
  const { deviceA, deviceB, channelId, findCopies } = await createGroupWithDeletedChannel();
  await runCycles(deviceA, deviceB);

  await restoreDeletedRecord(deviceB.store, 'Channel', channelId);
  await runCycles(deviceB, deviceA);

  expect(deviceA.store.countRecords('Message', { channelId })).toBe(1);
  expect(await findCopies(deviceA)).toEqual({ inDatabase: true, inBackup: true, hasFile: true });
});

it('leaves no copy on either device after "Delete forever"', async () => {
  const { deviceA, deviceB, channelId, findCopies } = await createGroupWithDeletedChannel();

  await purgeDeletedRecord(deviceA.store, 'Channel', channelId);
  await runCycles(deviceA, deviceB, deviceA);

  expect(await findCopies(deviceA)).toEqual(NO_COPIES);
  expect(await findCopies(deviceB)).toEqual(NO_COPIES);
});

it('leaves no copy on either device after 30 days offline', async () => {
  const { deviceA, deviceB, findCopies } = await createGroupWithDeletedChannel();
  await runCycles(deviceA, deviceB);

  for (const { clock, store } of [deviceA, deviceB]) {
    clock.advanceTime(30 * millisecondsInDay);
    runScheduledPurge(store);
  }

  expect(await findCopies(deviceA)).toEqual(NO_COPIES);
  expect(await findCopies(deviceB)).toEqual(NO_COPIES);
});

it('leaves no copy of a message sent while its channel was being deleted forever', async () => {
  const { deviceA, deviceB, channelId, findCopies } = await createGroupWithDeletedChannel();
  deviceB.createRecord('Message', { channelId, text: 'Secret reply' });

  await purgeDeletedRecord(deviceA.store, 'Channel', channelId);
  await runCycles(deviceB, deviceA, deviceB, deviceA);

  expect(await findCopies(deviceA)).toEqual(NO_COPIES);
  expect(await findCopies(deviceB)).toEqual(NO_COPIES);
});
