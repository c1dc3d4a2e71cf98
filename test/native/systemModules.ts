import { randomBytes } from 'node:crypto';
import { createAsyncMock } from './createAsyncMock';

export const biometricsModule = {
  isSensorAvailable: createAsyncMock((): object => ({ available: true, biometryType: 'FaceID' })),
  simplePrompt: createAsyncMock((): object => ({ success: true })),
};

let clipboardText = '';

export const clipboardModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getString: createAsyncMock(() => clipboardText),
  setString(text: string): void {
    clipboardText = text;
  },
};

export const hapticsModule = { trigger: jest.fn() };

export const permissionsModule = {
  check: createAsyncMock((): string => 'denied'),
  request: createAsyncMock((): string => 'granted'),
  checkNotifications: createAsyncMock(() => ({ status: 'denied', settings: {} })),
  requestNotifications: createAsyncMock(() => ({ status: 'granted', settings: {} })),
  openSettings: createAsyncMock(() => true),
};

export const shareModule = {
  getConstants: () => ({}),
  isBase64File: createAsyncMock(() => false),
  open: createAsyncMock(() => ({ success: true, message: 'com.apple.DocumentsApp' })),
};

export const screenCaptureModule = {
  allowScreenCaptureAsync: createAsyncMock(() => undefined),
  preventScreenCaptureAsync: createAsyncMock(() => undefined),
  enableAppSwitcherProtectionAsync: createAsyncMock(() => undefined),
  disableAppSwitcherProtectionAsync: createAsyncMock(() => undefined),
};

export const activeKeepAwakeTags = new Set<string>();

export const keepAwakeModule = {
  // Expo's development wrapper calls this hook.
  useKeepAwake: jest.fn(),
  activateKeepAwakeAsync: createAsyncMock((tag: string) => void activeKeepAwakeTags.add(tag)),
  deactivateKeepAwake: createAsyncMock((tag: string) => void activeKeepAwakeTags.delete(tag)),
};

export const localizationModule = {
  Weekday: { SUNDAY: 1 },
  getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
  getCalendars: jest.fn((): object[] => [{ uses24hourClock: true, firstWeekday: 2 }]),
};

/** Startup needs only random bytes. The crypto library's tests run libsodium's WebAssembly build. */
export const sodiumModule = {
  randombytes_buf: (length: number) => Uint8Array.from(randomBytes(length)),
};
