import { z } from 'zod';
import type { SettingsStorage } from '../services/serviceInterfaces';

const STORAGE_KEY = 'deviceSettings';

// The storage is not encrypted, so no setting may hold user content.
const deviceSettingsSchema = z.object({
  themeMode: z.enum(['auto', 'light', 'dark']).default('auto'),
  isAppLockEnabled: z.boolean().default(false),
  appLockDelaySeconds: z.number().default(0),
  /** Whether the sync feature is available. Nothing is sent until the device joins a group. */
  isSyncFeatureEnabled: z.boolean().default(true),
  isGifSearchEnabled: z.boolean().default(false),
  memberSortOrder: z.enum(['name', 'lastFronted', 'newest']).default('name'),
  onboardedAt: z.string().nullable().default(null),
  lastBackupAt: z.string().nullable().default(null),
  backupReminderDismissedAt: z.string().nullable().default(null),
});

export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

/** The settings that belong to this device and are never synced. */
export class DeviceSettingsStore {
  private readonly listeners = new Set<() => void>();
  private settings: DeviceSettings;

  constructor(private readonly storage: SettingsStorage) {
    this.settings = this.readSettings();
  }

  getSetting<Name extends keyof DeviceSettings>(name: Name): DeviceSettings[Name] {
    return this.settings[name];
  }

  setSetting<Name extends keyof DeviceSettings>(name: Name, value: DeviceSettings[Name]): void {
    this.storage.setString(STORAGE_KEY, JSON.stringify({ ...this.settings, [name]: value }));
    this.reloadSettings();
  }

  resetSettings(): void {
    this.storage.clearAll();
    this.reloadSettings();
  }

  readonly subscribeToChanges = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private readSettings(): DeviceSettings {
    return deviceSettingsSchema.parse(JSON.parse(this.storage.getString(STORAGE_KEY) ?? '{}'));
  }

  private reloadSettings(): void {
    this.settings = this.readSettings();
    for (const listener of this.listeners) listener();
  }
}
