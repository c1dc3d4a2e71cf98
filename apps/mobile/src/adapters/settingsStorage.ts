import type { SettingsStorage } from '@covey/mobile/core';
import { createMMKV } from 'react-native-mmkv';

export function createSettingsStorage(): SettingsStorage {
  const storage = createMMKV({ id: 'settings' });
  return {
    getString: (key) => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    clearAll: () => storage.clearAll(),
  };
}
