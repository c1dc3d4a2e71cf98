// A test imports this module before any adapter. Where a library has a React Native module, only
// that module is replaced, so the library's own JavaScript and its argument checks still run.
import { rmSync } from 'node:fs';
import { NativeModules } from 'react-native';
import { cameraModule } from './cameraModule';
import { FakeRealm } from './FakeRealm';
import { fileSystemModule, resetSandbox, SANDBOX_DIRECTORY } from './fileSystemModule';
import { keychainItems, keychainModule } from './keychainModule';
import { notifeeModule, triggersByNotificationId } from './notifeeModule';
import { documentPickerModule, imagePickerModule, imageResizerModule } from './pickerModules';
import { soundListeners, soundModule } from './soundModule';
import { setPlatform } from './setPlatform';
import * as systemModules from './systemModules';

Object.assign(NativeModules, {
  ImagePicker: imagePickerModule,
  ImageResizer: imageResizerModule,
  NotifeeApiModule: notifeeModule,
  ReactNativeBiometrics: systemModules.biometricsModule,
  ReactNativeFs: fileSystemModule,
  RNCClipboard: systemModules.clipboardModule,
  RNDocumentPicker: documentPickerModule,
  RNHapticFeedback: systemModules.hapticsModule,
  RNKeychainManager: keychainModule,
  RNPermissions: systemModules.permissionsModule,
  RNShare: systemModules.shareModule,
});

jest.doMock('expo-keep-awake', () => systemModules.keepAwakeModule);
jest.doMock('expo-localization', () => systemModules.localizationModule);
jest.doMock('expo-screen-capture', () => systemModules.screenCaptureModule);
jest.doMock('react-native-libsodium', () => systemModules.sodiumModule);
jest.doMock('react-native-vision-camera', () => cameraModule);
jest.doMock('realm', () => FakeRealm);
// MMKV detects Jest and uses its own in-memory instance, which leaves Sound as the only object.
jest.doMock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => soundModule },
}));

beforeEach(() => {
  jest.clearAllMocks();
  resetSandbox();
  keychainItems.clear();
  soundListeners.clear();
  triggersByNotificationId.clear();
  setPlatform('ios');
});

afterAll(() => rmSync(SANDBOX_DIRECTORY, { recursive: true }));
