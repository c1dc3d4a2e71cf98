import { millisecondsInDay } from 'date-fns/constants';

const REMINDER_INTERVAL_MS = 30 * millisecondsInDay;

export interface BackupReminderTimes {
  onboardedAt: string | null;
  lastBackupAt: string | null;
  dismissedAt: string | null;
}

/** A timestamp far in the future comes from a wrong device date, and must not silence reminders. */
export function isWithinReminderInterval(timestamp: string | null, now: Date): boolean {
  return (
    timestamp !== null && Math.abs(now.getTime() - Date.parse(timestamp)) < REMINDER_INTERVAL_MS
  );
}

export function isBackupReminderDue(
  { onboardedAt, lastBackupAt, dismissedAt }: BackupReminderTimes,
  now: Date,
): boolean {
  return ![onboardedAt, lastBackupAt, dismissedAt].some((timestamp) =>
    isWithinReminderInterval(timestamp, now),
  );
}
