import {
  createBackup,
  inspectBackupFile,
  previewBackup,
  restoreBackup,
  type BackupDependencies,
  type BackupPreview,
  type RestoreMode,
} from '@covey/backup';
import type { FileSystem, TaskControl } from '@covey/storage';
import { InMemoryEnvelopeStore } from '../relay/InMemoryEnvelopeStore';
import { createInProcessDevice, type InProcessDevice } from '../sync/createTestGroup';

export const TEST_PASSPHRASE = 'seven plums on a windowsill';
export const TEST_PASSPHRASE_INPUT = { passphrase: TEST_PASSPHRASE, confirmation: TEST_PASSPHRASE };

export function createUnpairedDevice(): Promise<InProcessDevice> {
  return createInProcessDevice(new InMemoryEnvelopeStore());
}

export async function readWholeFile(files: FileSystem, path: string): Promise<Uint8Array> {
  return files.readBytes(path, 0, (await files.getFileSize(path)) ?? 0);
}

export async function createBackupBytes(
  device: BackupDependencies,
  passphrase = TEST_PASSPHRASE,
): Promise<Uint8Array> {
  const { path } = await createBackup(device, { passphrase, confirmation: passphrase });
  return readWholeFile(device.attachments.files, path);
}

export async function previewBackupBytes(
  device: BackupDependencies,
  bytes: Uint8Array,
  passphrase = TEST_PASSPHRASE,
): Promise<BackupPreview> {
  const { files } = device.attachments;
  const path = device.attachments.createTemporaryPath('coveybackup');
  await files.writeBytes(path, 0, bytes);
  return previewBackup(device, await inspectBackupFile(files, path), { passphrase });
}

export async function restoreBackupBytes(
  device: BackupDependencies,
  bytes: Uint8Array,
  mode: RestoreMode,
  control?: TaskControl,
): Promise<void> {
  await restoreBackup(device, await previewBackupBytes(device, bytes), mode, control);
}
