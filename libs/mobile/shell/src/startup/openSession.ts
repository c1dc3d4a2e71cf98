import { generateId, SECRET_NAMES } from '@covey/crypto';
import type { AppSession, DeviceServices, DeviceSettingsStore } from '@covey/mobile/core';
import { AttachmentStore, openRecordStore } from '@covey/storage';

const DATABASE_KEY_BYTE_LENGTH = 64;

export type OpenedSession = Pick<AppSession, 'store' | 'attachments'>;

export class UnreadableKeyError extends Error {
  override readonly name = 'UnreadableKeyError';
}

async function readDatabaseKey({ secureStorage }: DeviceServices): Promise<Uint8Array> {
  const key = await secureStorage.getSecret('databaseKey').catch((cause: unknown) => {
    throw new UnreadableKeyError('Reading databaseKey failed', { cause });
  });
  if (key === null) throw new UnreadableKeyError('databaseKey is absent from secure storage');
  return key;
}

/** Removes what outlives a database: after its deletion, or in the iOS keychain after an uninstall. */
async function prepareNewInstallation(
  services: DeviceServices,
  settings: DeviceSettingsStore,
): Promise<void> {
  const { files, reminders, secureStorage, sodium } = services;
  await files.deletePath(files.attachmentDirectory);
  await reminders.cancelAllReminders();
  for (const name of SECRET_NAMES) await secureStorage.deleteSecret(name);
  settings.resetSettings();
  await secureStorage.setSecret('databaseKey', sodium.randombytes_buf(DATABASE_KEY_BYTE_LENGTH));
}

/** Opens the database. A key is generated only when no database exists. */
export async function openSession(
  services: DeviceServices,
  settings: DeviceSettingsStore,
): Promise<OpenedSession> {
  const { files, sodium } = services;
  if (!(await services.hasDatabase())) await prepareNewInstallation(services, settings);

  await files.deletePath(files.temporaryDirectory);
  await files.createDirectory(files.temporaryDirectory);
  await files.createDirectory(files.attachmentDirectory);

  const database = await services.openDatabase(await readDatabaseKey(services));
  const options = { getNow: () => new Date(), generateId: () => generateId(sodium) };
  return {
    store: openRecordStore(database, options),
    attachments: new AttachmentStore(files, options.generateId),
  };
}
