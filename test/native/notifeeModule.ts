import { DeviceEventEmitter } from 'react-native';
import { createAsyncMock } from './createAsyncMock';

const EVENT_NAMES = {
  foreground: 'app.notifee.notification-event',
  background: 'app.notifee.notification-event-background',
};

export const triggersByNotificationId = new Map<string, object>();

export const notifeeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotifications: createAsyncMock(() => triggersByNotificationId.clear()),
  cancelTriggerNotification: createAsyncMock((id: string) => triggersByNotificationId.delete(id)),
  createTriggerNotification: createAsyncMock(({ id }: { id: string }, trigger: object) => {
    triggersByNotificationId.set(id, trigger);
  }),
  getInitialNotification: createAsyncMock((): object | null => null),
  getTriggerNotificationIds: createAsyncMock(() => [...triggersByNotificationId.keys()]),
};

export function emitNotificationEvent(
  appState: keyof typeof EVENT_NAMES,
  type: number,
  id: string,
): void {
  DeviceEventEmitter.emit(EVENT_NAMES[appState], { type, detail: { notification: { id } } });
}
