import '@covey/test/native/mockNativeLibraries';
import { triggersByNotificationId } from '@covey/test/native/notifeeModule';
import { AlarmType } from '@notifee/react-native';
import { createReminderScheduler } from './reminderScheduler';

const reminders = createReminderScheduler();
const time = Date.now() + 3_600_000;
const reminder = { noteId: 'note-1', time, title: 'Reminder', body: 'Open Covey to read it.' };

it('schedules an inexact alarm that fires while the phone is idle', async () => {
  await reminders.scheduleReminder(reminder);

  expect(triggersByNotificationId.get('note-1')).toMatchObject({
    timestamp: time,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

it('replaces the reminder of the same note', async () => {
  await reminders.scheduleReminder(reminder);
  await reminders.scheduleReminder({ ...reminder, time: time + 1000 });

  expect(await reminders.listScheduledNoteIds()).toEqual(['note-1']);
});

it('cancels only the reminder of the given note', async () => {
  await reminders.scheduleReminder(reminder);
  await reminders.scheduleReminder({ ...reminder, noteId: 'note-2' });
  await reminders.cancelReminder('note-1');

  expect(await reminders.listScheduledNoteIds()).toEqual(['note-2']);
});

it('cancels all reminders', async () => {
  await reminders.scheduleReminder(reminder);
  await reminders.cancelAllReminders();

  expect(await reminders.listScheduledNoteIds()).toEqual([]);
});
