import { Platform } from 'react-native';

/** Sets `Platform.OS`. Modules that read it while loading keep the iOS behavior. */
export function setPlatform(platform: 'android' | 'ios'): void {
  Object.assign(Platform, { OS: platform });
}
