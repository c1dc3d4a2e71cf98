import { SECRET_NAMES, type SecretName } from '@covey/crypto';
import type { DeviceServices, SettingsStorage } from '@covey/mobile/core';
import { Database } from '@covey/storage';
import * as keyval from 'idb-keyval';
import { InMemoryEngine, type InMemoryTables, type RowState } from '../../fakes/InMemoryEngine';
import { InMemoryFileSystem, type InMemoryFile } from '../../fakes/InMemoryFileSystem';
import { InMemorySecureStorage } from '../../fakes/InMemorySecureStorage';
import { DEVICE_STORAGE_PREFIX, getControls, subscribeToControls } from '../previewControls';

const SETTINGS_PREFIX = `${DEVICE_STORAGE_PREFIX}/settings/`;

const deviceStore = keyval.createStore(`${DEVICE_STORAGE_PREFIX}/device`, 'values');
const commitStore = keyval.createStore(`${DEVICE_STORAGE_PREFIX}/database`, 'commits');

type DatabaseServices = Pick<DeviceServices, 'hasDatabase' | 'openDatabase' | 'deleteDatabase'>;

/** IndexedDB runs transactions in order, so a read resolves after every earlier write. */
export async function waitForPersistence(): Promise<void> {
  await Promise.all([keyval.keys(deviceStore), keyval.keys(commitStore)]);
}

/** The database lives in memory. IndexedDB keeps the log of its commits between reloads. */
export function createDatabaseServices(tables: InMemoryTables): DatabaseServices {
  return {
    hasDatabase: async () => (await keyval.keys(commitStore)).length > 0,
    async openDatabase() {
      const commits = await keyval.values<RowState[]>(commitStore);
      let commitCount = commits.length;
      const engine = new InMemoryEngine(tables, (writtenRows) => {
        if (writtenRows.length === 0) return;
        if (getControls().areWritesFailing) throw new Error('Database writes are set to fail');
        void keyval.set(commitCount++, writtenRows, commitStore);
      });
      for (const { table, id, row } of commits.flat()) {
        if (row === undefined) engine.deleteRow(table, id);
        else engine.upsertRow(table, row);
      }
      return new Database(engine);
    },
    async deleteDatabase() {
      tables.clear();
      await keyval.clear(commitStore);
    },
  };
}

export async function loadFileSystem(): Promise<InMemoryFileSystem> {
  const filesByPath = new Map(await keyval.get<Map<string, InMemoryFile>>('files', deviceStore));
  const files: InMemoryFileSystem = new InMemoryFileSystem(filesByPath, () => {
    const attachments = [...filesByPath].filter(([path]) =>
      path.startsWith(files.attachmentDirectory),
    );
    return keyval.set('files', new Map(attachments), deviceStore);
  });
  return files;
}

export async function loadSecureStorage(): Promise<InMemorySecureStorage> {
  const secrets = new Map(await keyval.get<Map<SecretName, Uint8Array>>('secrets', deviceStore));
  const secureStorage = new InMemorySecureStorage(secrets, () =>
    keyval.set('secrets', secrets, deviceStore),
  );

  const applyControls = (): void => {
    const { isDatabaseKeyUnreadable, areSyncKeysUnreadable } = getControls();
    secureStorage.unreadableNames.clear();
    for (const name of SECRET_NAMES) {
      const isUnreadable = name === 'databaseKey' ? isDatabaseKeyUnreadable : areSyncKeysUnreadable;
      if (isUnreadable) secureStorage.unreadableNames.add(name);
    }
  };
  applyControls();
  subscribeToControls(applyControls);
  return secureStorage;
}

export const settingsStorage: SettingsStorage = {
  getString: (key) => localStorage.getItem(SETTINGS_PREFIX + key) ?? undefined,
  setString: (key, value) => localStorage.setItem(SETTINGS_PREFIX + key, value),
  clearAll() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(SETTINGS_PREFIX)) localStorage.removeItem(key);
    }
  },
};
