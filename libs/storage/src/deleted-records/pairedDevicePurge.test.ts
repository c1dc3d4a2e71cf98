import {
  createBackupBytes,
  createUnpairedDevice,
  restoreBackupBytes,
} from '@covey/test/backup/testBackups';
import { createTestGroup, getRecordsByKey, runCycles } from '@covey/test/sync/createTestGroup';
import type { TestDevice } from '@covey/test/sync/TestDevice';
import { millisecondsInDay } from 'date-fns/constants';
import { TABLE_NAMES } from '../database';
import { listPendingRecordKeys } from '../outbox';
import { deleteRecord, mergePulledRecord } from '../records';
import { deletePurgedAttachments } from './attachmentCleanup';
import { purgeDeletedRecord, restoreDeletedRecord } from './deletedRecordCommands';
import { listDeletedRecords } from './deletedRecordQueries';
import { purgeExpiredRecords } from './purgeExpiredRecords';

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
    purgeExpiredRecords(store);
  }

  expect(await findCopies(deviceA)).toEqual(NO_COPIES);
  expect(await findCopies(deviceB)).toEqual(NO_COPIES);
});

it('purges a channel whose tombstones arrive in several pulls', async () => {
  const { deviceA, deviceB, channelId, findCopies } = await createGroupWithDeletedChannel();
  await purgeDeletedRecord(deviceA.store, 'Channel', channelId);

  for (const { targetType: type, targetId } of listPendingRecordKeys(deviceA.store, 10)) {
    const record = deviceA.store.requireRecordOrTombstone(type, targetId);
    mergePulledRecord(deviceB.store, { type, record });
    purgeExpiredRecords(deviceB.store);
  }

  expect(await findCopies(deviceB)).toEqual(NO_COPIES);
});

describe('a message written offline in a channel that another device purges', () => {
  const CHANNEL_WITH_ONE_MESSAGE = [{ name: 'Secret channel', dependentCount: 1 }];
  const listFirstPage = ({ store }: TestDevice) =>
    listDeletedRecords(store, { cursor: null, limit: 50 }).records;

  it.each(['deviceA', 'deviceB'] as const)(
    'is restorable on both devices after "Delete forever" when %s syncs first',
    async (firstDeviceKey) => {
      const group = await createGroupWithDeletedChannel();
      const { deviceA, deviceB, channelId } = group;
      await purgeDeletedRecord(deviceA.store, 'Channel', channelId);
      deviceB.createRecord('Message', { channelId, text: 'Offline' });

      await runCycles(group[firstDeviceKey], deviceA, deviceB, deviceA);

      expect(listFirstPage(deviceA)).toMatchObject(CHANNEL_WITH_ONE_MESSAGE);
      expect(getRecordsByKey(deviceB)).toEqual(getRecordsByKey(deviceA));
    },
  );

  it('is restorable on both devices after 40 days', async () => {
    const { deviceA, deviceB, channelId } = await createGroupWithDeletedChannel();
    await runCycles(deviceA);
    for (const { clock } of [deviceA, deviceB]) clock.advanceTime(40 * millisecondsInDay);
    deviceB.createRecord('Message', { channelId, text: 'Offline' });

    await runCycles(deviceA, deviceB, deviceA);

    expect(listFirstPage(deviceA)).toMatchObject(CHANNEL_WITH_ONE_MESSAGE);
    expect(getRecordsByKey(deviceB)).toEqual(getRecordsByKey(deviceA));
  });

  it('is the only message that a restore returns', async () => {
    const { deviceA, deviceB, channelId } = await createGroupWithDeletedChannel();
    await purgeDeletedRecord(deviceA.store, 'Channel', channelId);
    deviceB.createRecord('Message', { channelId, text: 'Offline' });
    await runCycles(deviceA, deviceB, deviceA);

    await restoreDeletedRecord(deviceA.store, 'Channel', channelId);

    expect(deviceA.store.findRecords('Message')).toMatchObject([{ text: 'Offline' }]);
  });

  it('is erased on both devices by a second "Delete forever"', async () => {
    const { deviceA, deviceB, channelId, findCopies } = await createGroupWithDeletedChannel();
    await purgeDeletedRecord(deviceA.store, 'Channel', channelId);
    deviceB.createRecord('Message', { channelId, text: 'Secret reply' });
    await runCycles(deviceA, deviceB, deviceA);

    await purgeDeletedRecord(deviceA.store, 'Channel', channelId);
    await runCycles(deviceA, deviceB, deviceA);

    expect(await findCopies(deviceA)).toEqual(NO_COPIES);
    expect(await findCopies(deviceB)).toEqual(NO_COPIES);
  });
});
