import {
  useAppNavigation,
  useDeviceServices,
  useForegroundEffect,
  useRecordStore,
  type ReminderScheduler,
} from '@covey/mobile/core';
import { getReminderPlan, type RecordStore } from '@covey/storage';
import { useCallback, useEffect, useRef } from 'react';

// The operating system stores this text outside the encrypted database and shows it when locked.
const NOTIFICATION_TEXT = { title: 'Reminder', body: 'Tap to open your note.' };

async function reconcileReminders(store: RecordStore, scheduler: ReminderScheduler): Promise<void> {
  const scheduledNoteIds = await scheduler.listScheduledNoteIds();
  const plan = await store.runWhenIdle(() =>
    getReminderPlan(store, scheduledNoteIds, store.getNow()),
  );
  await Promise.allSettled(plan.noteIdsToCancel.map((noteId) => scheduler.cancelReminder(noteId)));
  await Promise.allSettled(
    plan.remindersToSchedule.map((reminder) =>
      scheduler.scheduleReminder({ ...reminder, ...NOTIFICATION_TEXT }),
    ),
  );
}

/** Reconciles the scheduled notifications with the notes, and opens the note of a pressed one. */
export function ReminderCoordinator(): null {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const { reminders } = useDeviceServices();
  const queueRef = useRef<Promise<void>>(Promise.resolve());

  const enqueueReconciliation = useCallback(() => {
    queueRef.current = queueRef.current
      .then(() => reconcileReminders(store, reminders))
      // The next change or return to the foreground tries again.
      .catch(() => undefined);
  }, [store, reminders]);

  useForegroundEffect(enqueueReconciliation);
  useEffect(() => {
    enqueueReconciliation();
    return store.database.subscribeToChanges((changedTables) => {
      if (changedTables.has('Note')) enqueueReconciliation();
    });
  }, [store, enqueueReconciliation]);

  useEffect(
    () => reminders.subscribeToPresses((noteId) => navigation.navigate('NoteDetail', { noteId })),
    [reminders, navigation],
  );
  return null;
}
