import '@covey/test/native/mockNativeLibraries';
import { createSettingsStorage } from './settingsStorage';

it('reads the value that it stored', () => {
  const storage = createSettingsStorage();
  storage.setString('theme', 'dark');

  expect(storage.getString('theme')).toBe('dark');
});

it('returns undefined after clearAll', () => {
  const storage = createSettingsStorage();
  storage.setString('theme', 'dark');
  storage.clearAll();

  expect(storage.getString('theme')).toBeUndefined();
});
