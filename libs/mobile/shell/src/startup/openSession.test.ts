import { randomBytes } from 'node:crypto';
import { InMemoryEngine } from '@covey/dev/fakes/InMemoryEngine';
import { InMemoryFileSystem } from '@covey/dev/fakes/InMemoryFileSystem';
import { InMemoryReminderScheduler } from '@covey/dev/fakes/InMemoryReminderScheduler';
import { InMemorySecureStorage } from '@covey/dev/fakes/InMemorySecureStorage';
import { Database } from '@covey/storage';
import { openSession, UnreadableKeyError } from './openSession';

const settings = { resetSettings: jest.fn() };

function createServices({ hasDatabase, secrets = {} }) {
  return {
    hasDatabase: async () => hasDatabase,
    openDatabase: jest.fn(async () => new Database(new InMemoryEngine())),
    files: new InMemoryFileSystem(),
    reminders: new InMemoryReminderScheduler(),
    secureStorage: new InMemorySecureStorage(new Map(Object.entries(secrets))),
    sodium: { randombytes_buf: randomBytes },
  };
}

it('opens a new database with a stored key of 64 bytes', async () => {
  const services = createServices({ hasDatabase: false });

  await openSession(services, settings);

  const key = await services.secureStorage.getSecret('databaseKey');
  expect(key).toHaveLength(64);
  expect(services.openDatabase).toHaveBeenCalledWith(key);
});

it('removes the sync keys of an earlier installation', async () => {
  const services = createServices({ hasDatabase: false, secrets: { groupKey: randomBytes(32) } });

  await openSession(services, settings);

  expect(await services.secureStorage.getSecret('groupKey')).toBeNull();
});

it('generates no key for an existing database whose key is absent', async () => {
  const services = createServices({ hasDatabase: true });

  await expect(openSession(services, settings)).rejects.toThrow(UnreadableKeyError);
  expect(services.secureStorage.secrets.size).toBe(0);
});

it('keeps a key that cannot be read', async () => {
  const databaseKey = randomBytes(64);
  const services = createServices({ hasDatabase: true, secrets: { databaseKey } });
  services.secureStorage.unreadableNames.add('databaseKey');

  await expect(openSession(services, settings)).rejects.toThrow(UnreadableKeyError);
  expect(services.secureStorage.secrets.get('databaseKey')).toBe(databaseKey);
});

it('deletes the temporary files of the previous launch', async () => {
  const services = createServices({ hasDatabase: true, secrets: { databaseKey: randomBytes(64) } });
  await services.files.writeBytes('/temporary/export.zip', 0, Uint8Array.of(1));

  await openSession(services, settings);

  expect(await services.files.getFileSize('/temporary/export.zip')).toBeNull();
});
