import type { InMemoryReminderScheduler } from '../../fakes/InMemoryReminderScheduler';

const BANNER_DURATION_MS = 15_000;
const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; padding: 16px; border: 0; border-radius: 16px;
  background: #334155; color: white; font: 15px system-ui; text-align: left; cursor: pointer`;

/** Shows each due reminder as a banner over the app, in place of a system notification. */
export function showDueReminders(reminders: InMemoryReminderScheduler): void {
  for (const { noteId, time, title, body } of reminders.remindersByNoteId.values()) {
    if (time > Date.now()) continue;
    reminders.remindersByNoteId.delete(noteId);

    const banner = document.createElement('button');
    banner.textContent = `Notification: ${title}. ${body}`;
    banner.style.cssText = BANNER_STYLE;
    banner.addEventListener('click', () => {
      banner.remove();
      reminders.pressReminder(noteId);
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }
}
