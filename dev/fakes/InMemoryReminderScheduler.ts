import type { ReminderScheduler, ScheduledReminder } from '@covey/mobile/core';

export class InMemoryReminderScheduler implements ReminderScheduler {
  readonly remindersByNoteId = new Map<string, ScheduledReminder>();
  private readonly pressListeners = new Set<(noteId: string) => void>();

  listScheduledNoteIds(): Promise<string[]> {
    return Promise.resolve([...this.remindersByNoteId.keys()]);
  }

  scheduleReminder(reminder: ScheduledReminder): Promise<void> {
    if (reminder.time <= Date.now()) {
      return Promise.reject(
        new RangeError(`time must be in the future, received ${reminder.time}`),
      );
    }
    this.remindersByNoteId.set(reminder.noteId, reminder);
    return Promise.resolve();
  }

  cancelReminder(noteId: string): Promise<void> {
    this.remindersByNoteId.delete(noteId);
    return Promise.resolve();
  }

  cancelAllReminders(): Promise<void> {
    this.remindersByNoteId.clear();
    return Promise.resolve();
  }

  subscribeToPresses(listener: (noteId: string) => void): () => void {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }

  /** Simulates a press on the notification of a note. */
  pressReminder(noteId: string): void {
    for (const listener of this.pressListeners) listener(noteId);
  }
}
