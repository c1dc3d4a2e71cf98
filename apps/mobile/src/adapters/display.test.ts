import '@covey/test/native/mockNativeLibraries';
import { activeKeepAwakeTags } from '@covey/test/native/systemModules';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Appearance } from 'react-native';
import { display } from './display';

it.each([
  ['dark', 'dark'],
  ['auto', 'unspecified'],
] as const)('applies the theme mode %s as the color scheme %s', (themeMode, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  display.setThemeMode(themeMode);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

it('keeps the screen on until the last wake lock is released', async () => {
  const releaseFirstLock = display.acquireWakeLock();
  const releaseSecondLock = display.acquireWakeLock();

  releaseFirstLock();
  await flushPromises();
  expect(activeKeepAwakeTags.size).toBe(1);

  releaseSecondLock();
  await flushPromises();
  expect(activeKeepAwakeTags.size).toBe(0);
});
