import type { DeviceServices, LocaleSettings } from '@covey/mobile/core';
import packageJson from '../../../package.json';
import { createFakeGifSearch } from '../../fakes/createFakeGifSearch';
import { createFakeVoicePlayer, createFakeVoiceRecorder } from '../../fakes/fakeVoice';
import type { InMemoryTables } from '../../fakes/InMemoryEngine';
import { InMemoryReminderScheduler } from '../../fakes/InMemoryReminderScheduler';
import { loadSodium } from '../../fakes/loadSodium';
import { GIF_SAMPLES } from '../gifs/gifSamples';
import { DEVICE_NAME, getControls, setControls } from '../previewControls';
import { CLIPBOARD_STORAGE_KEY } from '../previewTypes';
import { createDocumentPicker, createImageService, createSharing } from './browserFiles';
import { createPreviewTransport } from './createPreviewTransport';
import {
  createDatabaseServices,
  loadFileSystem,
  loadSecureStorage,
  settingsStorage,
  waitForPersistence,
} from './persistentStorage';
import { previewComponents } from './previewComponents';
import { showDueReminders } from './showDueReminders';

const DEVELOPMENT_RELAY_URL = 'http://localhost:3000';
const REMINDER_POLL_INTERVAL_MS = 1000;

function readLocaleSettings(): LocaleSettings {
  const languageTag = navigator.language;
  const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  return { languageTag, uses24HourClock: !hour12, firstWeekday: languageTag === 'en-US' ? 0 : 1 };
}

/** `?relay=URL` sets the default relay, and an empty `?relay=` simulates a build without one. */
function readDefaultRelayUrl(): string | null {
  return (new URLSearchParams(location.search).get('relay') ?? DEVELOPMENT_RELAY_URL) || null;
}

export async function createPreviewServices(): Promise<DeviceServices> {
  const [files, secureStorage, sodium] = await Promise.all([
    loadFileSystem(),
    loadSecureStorage(),
    loadSodium(),
  ]);
  const tables: InMemoryTables = new Map();
  const reminders = new InMemoryReminderScheduler();
  const localeSettings = readLocaleSettings();
  setInterval(() => showDueReminders(reminders), REMINDER_POLL_INTERVAL_MS);
  window.coveyPreview = {
    tables,
    files,
    reminders,
    secureStorage,
    setControls,
    waitForPersistence,
  };

  return {
    ...createDatabaseServices(tables),
    biometrics: { authenticateUser: () => Promise.resolve(getControls().authenticationResult) },
    buildSettings: { defaultRelayUrl: readDefaultRelayUrl(), isHttpRelayAllowed: true },
    clipboard: {
      getText: () => Promise.resolve(localStorage.getItem(CLIPBOARD_STORAGE_KEY) ?? ''),
      setText: (text) => localStorage.setItem(CLIPBOARD_STORAGE_KEY, text),
    },
    components: previewComponents,
    deviceInfo: {
      platform: 'ios',
      deviceName: DEVICE_NAME,
      appVersion: packageJson.version,
      getLocaleSettings: () => localeSettings,
    },
    display: { setThemeMode: () => undefined, acquireWakeLock: () => () => undefined },
    documentPicker: createDocumentPicker(files),
    files,
    gifSearch: createFakeGifSearch(GIF_SAMPLES, () => getControls().isOffline),
    haptics: { playFeedback: () => undefined },
    images: createImageService(files),
    permissions: {
      getStatus: () => Promise.resolve(getControls().arePermissionsDenied ? 'denied' : 'granted'),
      requestPermission: () => Promise.resolve(!getControls().arePermissionsDenied),
      openSystemSettings: () => Promise.resolve(),
    },
    relayTransport: createPreviewTransport(),
    reminders,
    screenPrivacy: { setContentHidden: () => Promise.resolve() },
    secureStorage,
    settingsStorage,
    sharing: createSharing(files),
    sodium,
    voicePlayer: createFakeVoicePlayer(files),
    voiceRecorder: createFakeVoiceRecorder(files),
  };
}
