import type { DeviceComponents, DeviceServices } from '@covey/mobile/core';
import { createRelayTransport } from '@covey/sync';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform } from 'react-native';
import sodium from 'react-native-libsodium';
import { biometrics } from './adapters/biometrics';
import { clipboard } from './adapters/clipboard';
import { AndroidDateTimePicker } from './adapters/dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './adapters/dateTimePicker/IosDateTimePicker';
import { getDeviceInfo } from './adapters/deviceInfo';
import { display } from './adapters/display';
import { documentPicker } from './adapters/documentPicker';
import { fileSystem } from './adapters/fileSystem';
import { createGifSearch } from './adapters/gifSearch';
import { haptics } from './adapters/haptics';
import { imageService } from './adapters/imageService';
import { createPermissions } from './adapters/permissions';
import { AndroidQrScanner } from './adapters/qrScanner/AndroidQrScanner';
import { IosQrScanner } from './adapters/qrScanner/IosQrScanner';
import { deleteDatabase, hasDatabase, openDatabase } from './adapters/realm/realmDatabase';
import { RealmDatabaseProvider } from './adapters/realm/RealmDatabaseProvider';
import { createReminderScheduler } from './adapters/reminderScheduler';
import { screenPrivacy } from './adapters/screenPrivacy';
import { secureStorage } from './adapters/secureStorage';
import { createSettingsStorage } from './adapters/settingsStorage';
import { sharing } from './adapters/sharing';
import { voicePlayer } from './adapters/voicePlayer';
import { voiceRecorder } from './adapters/voiceRecorder';
import { getBuildSettings, getGifSearchUrl } from './environment';

function getDeviceComponents(): DeviceComponents {
  const isIos = Platform.OS === 'ios';
  return {
    DatabaseProvider: RealmDatabaseProvider,
    DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
    QrScanner: isIos ? IosQrScanner : AndroidQrScanner,
    // The library types its ref as gesture-handler's wrapper, which forwards it to a TextInput.
    SheetTextInput: BottomSheetTextInput as DeviceComponents['SheetTextInput'],
  };
}

export function createDeviceServices(): DeviceServices {
  return {
    hasDatabase,
    openDatabase,
    deleteDatabase,
    biometrics,
    buildSettings: getBuildSettings(),
    clipboard,
    components: getDeviceComponents(),
    deviceInfo: getDeviceInfo(),
    display,
    documentPicker,
    files: fileSystem,
    gifSearch: createGifSearch(getGifSearchUrl()),
    haptics,
    images: imageService,
    permissions: createPermissions(),
    relayTransport: createRelayTransport(),
    reminders: createReminderScheduler(),
    screenPrivacy,
    secureStorage,
    settingsStorage: createSettingsStorage(),
    sharing,
    sodium,
    voicePlayer,
    voiceRecorder,
  };
}
