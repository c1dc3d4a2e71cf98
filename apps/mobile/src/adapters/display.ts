import type { Display } from '@covey/mobile/core';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance } from 'react-native';

let nextWakeLockId = 0;

export const display: Display = {
  setThemeMode: (themeMode) =>
    Appearance.setColorScheme(themeMode === 'auto' ? 'unspecified' : themeMode),

  acquireWakeLock() {
    const tag = String(nextWakeLockId++);
    // Android rejects both calls when no activity, and therefore no window, exists.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};
