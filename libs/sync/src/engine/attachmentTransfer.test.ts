import { randomBytes, randomUUID } from 'node:crypto';
import {
  ATTACHMENT_CHUNK_BYTE_LENGTH,
  countPendingChanges,
  deleteRecord,
  purgeRecord,
  restoreRecord,
} from '@covey/storage';
import { createBackupBytes, restoreBackupBytes } from '@covey/test/backup/testBackups';
import {
  copyMembership,
  createInProcessDevice,
  createTestGroup,
  runCycles,
} from '@covey/test/sync/createTestGroup';

const THREE_CHUNK_FILE = randomBytes(2 * ATTACHMENT_CHUNK_BYTE_LENGTH + 1);

async function createGroupWithQueuedAvatar() {
  const group = await createTestGroup();
  const avatarPath = await group.deviceA.addAttachment(THREE_CHUNK_FILE);
  const { id: memberId } = group.deviceA.createRecord('Member', { name: 'Atlas', avatarPath });
  return { ...group, avatarPath, memberId };
}

/** Sends the record and the first chunk. */
async function runInterruptedUpload(device) {
  const { relayTransport } = device;
  let appendCount = 0;
  relayTransport.interceptor = ({ method }, forwardRequest) =>
    method === 'POST' && ++appendCount > 2 ? { status: 503 } : forwardRequest();
  await expect(device.runCycle()).rejects.toMatchObject({ code: 'unreachable' });
  relayTransport.interceptor = null;
}

it('copies a file of several chunks to the other device', async () => {
  const { deviceA, deviceB, avatarPath } = await createGroupWithQueuedAvatar();

  await runCycles(deviceA, deviceB);

  expect(await deviceB.readAttachment(avatarPath)).toBe(THREE_CHUNK_FILE.toString('base64'));
  expect(countPendingChanges(deviceA.store)).toBe(0);
});

it('delivers the record first and hides the file until its last chunk', async () => {
  const { deviceA, deviceB, avatarPath, memberId } = await createGroupWithQueuedAvatar();
  await runInterruptedUpload(deviceA);

  await deviceB.runCycle();

  expect(deviceB.store.getRecord('Member', memberId)).toMatchObject({ avatarPath });
  expect(await deviceB.readAttachment(avatarPath)).toBeNull();
});

it('continues an interrupted upload at the next chunk after an app restart', async () => {
  const { relay, deviceA } = await createGroupWithQueuedAvatar();
  await runInterruptedUpload(deviceA);
  const envelopeCount = relay.envelopes.length;
  deviceA.restartApp();

  await deviceA.runCycle();

  expect(relay.envelopes).toHaveLength(envelopeCount + 2);
});

it('requests a file again when its first chunks were lost on the receiving device', async () => {
  const { deviceA, deviceB, avatarPath } = await createGroupWithQueuedAvatar();
  await runInterruptedUpload(deviceA);
  await deviceB.runCycle();
  const { files } = deviceB.attachments;
  await files.deletePath(files.attachmentDirectory);

  await runCycles(deviceA, deviceB, deviceA, deviceB);

  expect(await deviceB.readAttachment(avatarPath)).toBe(THREE_CHUNK_FILE.toString('base64'));
});

it('returns the avatar to B when A restores a member whom B has purged', async () => {
  const { deviceA, deviceB, avatarPath, memberId } = await createGroupWithQueuedAvatar();
  deleteRecord(deviceA.store, 'Member', memberId);
  await runCycles(deviceA, deviceB);
  purgeRecord(deviceB.store, 'Member', memberId);
  await deviceB.attachments.files.deletePath(deviceB.attachments.getPath(avatarPath));

  restoreRecord(deviceA.store, 'Member', memberId);
  await runCycles(deviceA, deviceB, deviceA, deviceB);

  expect(deviceB.store.getRecord('Member', memberId)).toMatchObject({ name: 'Atlas', avatarPath });
  expect(await deviceB.readAttachment(avatarPath)).toBe(THREE_CHUNK_FILE.toString('base64'));
});

it('requests a file that no device holds only once, across restarts', async () => {
  const { relay, deviceA, deviceB } = await createTestGroup();
  deviceA.createRecord('Member', { avatarPath: `${randomUUID()}.jpg` });
  await runCycles(deviceA, deviceB, deviceA);
  const envelopeCount = relay.envelopes.length;

  deviceB.restartApp();
  await runCycles(deviceB, deviceA);

  expect(relay.envelopes).toHaveLength(envelopeCount);
  expect(countPendingChanges(deviceA.store)).toBe(0);
});

it('sends a file that no device held at its request once a backup restores it', async () => {
  const { deviceA, deviceB, avatarPath } = await createGroupWithQueuedAvatar();
  const backupBytes = await createBackupBytes(deviceA);
  await deviceA.attachments.files.deletePath(deviceA.attachments.getPath(avatarPath));
  await runCycles(deviceA, deviceB, deviceA);

  await restoreBackupBytes(deviceA, backupBytes, 'merge');
  await runCycles(deviceA, deviceB);

  expect(await deviceB.attachments.getByteLength(avatarPath)).toBe(THREE_CHUNK_FILE.length);
});

it('does not upload a requested file that another holder has already sent', async () => {
  const { relay, deviceA, deviceB, avatarPath } = await createGroupWithQueuedAvatar();
  const deviceC = await createInProcessDevice(relay);
  await copyMembership(deviceA, deviceC);
  await runCycles(deviceA, deviceC, deviceB);
  await deviceB.attachments.files.deletePath(deviceB.attachments.getPath(avatarPath));
  deviceB.restartApp();
  await runCycles(deviceB, deviceA);
  const envelopeCount = relay.envelopes.length;

  await deviceC.runCycle();

  expect(relay.envelopes).toHaveLength(envelopeCount);
});
