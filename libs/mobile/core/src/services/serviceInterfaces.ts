export interface SettingsStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  clearAll(): void;
}

export type ImageSource = 'camera' | 'library';

export interface ImageFile {
  path: string;
  width: number;
  height: number;
}

export interface ImageService {
  /** Resolves to the path of a temporary copy of the original, or null if the user cancels. */
  pickImage(source: ImageSource): Promise<string | null>;
  /** Writes a temporary JPEG without metadata whose longer side is at most `maxDimension`. */
  reencodeImage(path: string, maxDimension: number): Promise<ImageFile>;
}

export interface RecordingProgress {
  elapsedMs: number;
  /** Loudness from 0 to 1. */
  level: number;
}

export interface VoiceRecorder {
  /** Records AAC into `path`, which ends in `.m4a`. */
  startRecording(path: string, onProgress: (progress: RecordingProgress) => void): Promise<void>;
  stopRecording(): Promise<void>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

/** Plays one file at a time. */
export interface VoicePlayer {
  startPlayback(path: string, listener: PlaybackListener): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  stopPlayback(): Promise<void>;
}

export interface ScheduledReminder {
  noteId: string;
  /** Epoch milliseconds, in the future. */
  time: number;
  /** The operating system stores the title and body unencrypted. */
  title: string;
  body: string;
}

export interface ReminderScheduler {
  listScheduledNoteIds(): Promise<string[]>;
  /** Replaces a scheduled reminder of the same note. */
  scheduleReminder(reminder: ScheduledReminder): Promise<void>;
  cancelReminder(noteId: string): Promise<void>;
  /** Also removes the reminders that are on display. */
  cancelAllReminders(): Promise<void>;
  /** Also reports the press that launched the app, once. Returns the unsubscribe function. */
  subscribeToPresses(listener: (noteId: string) => void): () => void;
}

export type AuthenticationResult = 'succeeded' | 'cancelled' | 'failed' | 'unavailable';

export interface Biometrics {
  /** Prompts for biometrics or the device passcode. `unavailable` means that neither is set up. */
  authenticateUser(prompt: string): Promise<AuthenticationResult>;
}

export type PermissionName = 'camera' | 'microphone' | 'notifications' | 'photos';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts if the system still allows it, and resolves to whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface Sharing {
  /**
   * `path` must be in the temporary directory. Resolves to whether the file was shared, or to null
   * if the platform does not report it.
   */
  shareFile(path: string, mimeType: string): Promise<boolean | null>;
}

export interface PickedDocument {
  /** A temporary copy, which the caller deletes. */
  path: string;
  /** The name that the user saw in the picker. */
  name: string;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success'): void;
}

export interface Display {
  /** Themes what the system draws inside the app: dialogs, pickers and the navigation bar. */
  setThemeMode(themeMode: 'auto' | 'light' | 'dark'): void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}

export interface ScreenPrivacy {
  /** Hides the app's content in the system's app switcher. */
  setContentHidden(isHidden: boolean): Promise<void>;
}

export interface Gif {
  id: string;
  url: string;
  previewUrl: string;
}

export interface GifSearch {
  search(term: string): Promise<Gif[]>;
}

export interface LocaleSettings {
  languageTag: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface DeviceInfo {
  platform: 'android' | 'ios';
  /** The default name among paired devices, such as "iPad". */
  deviceName: string;
  appVersion: string;
  getLocaleSettings(): LocaleSettings;
}

export interface BuildSettings {
  defaultRelayUrl: string | null;
  isHttpRelayAllowed: boolean;
}
