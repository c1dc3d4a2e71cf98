import type { ReminderScheduler } from '@covey/mobile/core';
import notifee, { EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';

/**
 * Starts collecting notification presses, and returns the function that subscribes to them.
 * A press is kept until there is a listener, since it can arrive before the database is open.
 */
export function observeReminderPresses(): ReminderScheduler['subscribeToPresses'] {
  const listeners = new Set<(noteId: string) => void>();
  let pendingNoteId: string | undefined;
  let launchPressRead: Promise<void> | undefined;

  function reportPendingPress(): void {
    const noteId = pendingNoteId;
    if (noteId === undefined || listeners.size === 0) return;
    pendingNoteId = undefined;
    for (const listener of listeners) listener(noteId);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type !== EventType.PRESS) return;
    pendingNoteId = detail.notification?.id;
    reportPendingPress();
  }

  async function readLaunchPress(): Promise<void> {
    // iOS sends the press that launched the app as a foreground event.
    if (Platform.OS === 'ios') return;
    const initialNotification = await notifee.getInitialNotification();
    pendingNoteId ??= initialNotification?.notification.id;
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });

  return (listener) => {
    listeners.add(listener);
    launchPressRead ??= readLaunchPress();
    void launchPressRead.then(reportPendingPress);
    return () => listeners.delete(listener);
  };
}
