import type { ReminderScheduler, ScheduledReminder } from '@covey/mobile/core';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  TriggerType,
} from '@notifee/react-native';
import { observeReminderPresses } from './reminderPresses';

const CHANNEL_ID = 'reminders';

async function scheduleReminder({ noteId, time, title, body }: ScheduledReminder): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id: noteId,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: time,
      // Android drops an exact alarm unless the user has granted a special permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Must be called while the bundle loads, because Android can start it just to deliver an event. */
export function createReminderScheduler(): ReminderScheduler {
  return {
    listScheduledNoteIds: () => notifee.getTriggerNotificationIds(),
    scheduleReminder,
    cancelReminder: (noteId) => notifee.cancelTriggerNotification(noteId),
    cancelAllReminders: () => notifee.cancelAllNotifications(),
    subscribeToPresses: observeReminderPresses(),
  };
}
