import type { AuthenticationResult } from '@covey/mobile/core';
import type { InMemoryTables } from '../fakes/InMemoryEngine';
import type { InMemoryFileSystem } from '../fakes/InMemoryFileSystem';
import type { InMemoryReminderScheduler } from '../fakes/InMemoryReminderScheduler';
import type { InMemorySecureStorage } from '../fakes/InMemorySecureStorage';

/** The conditions that a preview device simulates. They last across reloads. */
export interface PreviewControls {
  isOffline: boolean;
  arePermissionsDenied: boolean;
  isDatabaseKeyUnreadable: boolean;
  areSyncKeysUnreadable: boolean;
  areWritesFailing: boolean;
  authenticationResult: AuthenticationResult;
}

/** What Playwright reaches through `window.coveyPreview`. */
export interface PreviewHandle {
  tables: InMemoryTables;
  files: InMemoryFileSystem;
  reminders: InMemoryReminderScheduler;
  secureStorage: InMemorySecureStorage;
  setControls: (changes: Partial<PreviewControls>) => void;
  waitForPersistence: () => Promise<void>;
}

/** The `localStorage` key of the clipboard, which all preview devices in one browser share. */
export const CLIPBOARD_STORAGE_KEY = 'covey/clipboard';

declare global {
  interface Window {
    coveyPreview: PreviewHandle;
  }
}
