import type { ScreenPrivacy } from '@covey/mobile/core';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
  setContentHidden(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // FLAG_SECURE blanks the app's thumbnail and also blocks screenshots.
    return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
