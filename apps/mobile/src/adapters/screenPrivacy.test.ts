import '@covey/test/native/mockNativeLibraries';
import { setPlatform } from '@covey/test/native/setPlatform';
import { screenCaptureModule } from '@covey/test/native/systemModules';
import { screenPrivacy } from './screenPrivacy';

it.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
] as const)('on %s with isHidden %s calls %s', async (platform, isHidden, expectedMethod) => {
  setPlatform(platform);

  await screenPrivacy.setContentHidden(isHidden);

  expect(screenCaptureModule[expectedMethod]).toHaveBeenCalledTimes(1);
});
