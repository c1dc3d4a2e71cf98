import type { SecureStorage, Sodium } from '@covey/crypto';
import type { Database, FileSystem } from '@covey/storage';
import type { RelayTransport } from '@covey/sync';
import type { ComponentType, PropsWithChildren, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type {
  Biometrics,
  BuildSettings,
  Clipboard,
  DeviceInfo,
  Display,
  DocumentPicker,
  GifSearch,
  Haptics,
  ImageService,
  Permissions,
  ReminderScheduler,
  ScreenPrivacy,
  SettingsStorage,
  Sharing,
  VoicePlayer,
  VoiceRecorder,
} from './serviceInterfaces';

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface QrScannerProps {
  /** May be called repeatedly with the same text. */
  onScan: (text: string) => void;
  /** Called when the device has no usable camera. */
  onError: () => void;
}

/** The components that differ between a phone and the browser preview. */
export interface DeviceComponents {
  DatabaseProvider: ComponentType<PropsWithChildren<{ database: Database }>>;
  /** Opens when it mounts, and calls `onConfirm` or `onCancel` once. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Fills its parent with the camera image. The camera permission must be granted. */
  QrScanner: ComponentType<QrScannerProps>;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}

/** Everything that needs a phone. An entry point passes it to `App`. */
export interface DeviceServices {
  hasDatabase(): Promise<boolean>;
  /** Creates the database if there is none. Rejects if `key` does not decrypt it. */
  openDatabase(key: Uint8Array): Promise<Database>;
  /** The database must be closed. Accepts a database that does not exist. */
  deleteDatabase(): Promise<void>;
  biometrics: Biometrics;
  buildSettings: BuildSettings;
  clipboard: Clipboard;
  components: DeviceComponents;
  deviceInfo: DeviceInfo;
  display: Display;
  documentPicker: DocumentPicker;
  files: FileSystem;
  gifSearch: GifSearch;
  haptics: Haptics;
  images: ImageService;
  permissions: Permissions;
  relayTransport: RelayTransport;
  reminders: ReminderScheduler;
  screenPrivacy: ScreenPrivacy;
  secureStorage: SecureStorage;
  settingsStorage: SettingsStorage;
  sharing: Sharing;
  sodium: Sodium;
  voicePlayer: VoicePlayer;
  voiceRecorder: VoiceRecorder;
}
