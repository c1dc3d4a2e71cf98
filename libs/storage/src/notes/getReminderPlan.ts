import { millisecondsInHour } from 'date-fns/constants';
import type { RecordReader } from '../records';

/** Android keeps at most 50 pending notifications per app. */
const MAX_SCHEDULED_REMINDER_COUNT = 50;

/** An inexact alarm can fire this late. Cancelling it sooner would lose the alert. */
const MAX_ALARM_DELAY_MS = 2 * millisecondsInHour;

interface ReminderPlan {
  remindersToSchedule: { noteId: string; time: number }[];
  noteIdsToCancel: string[];
}

/** Returns the changes that make the phone's scheduled notifications match the notes. */
export function getReminderPlan(
  reader: RecordReader,
  scheduledNoteIds: readonly string[],
  now: Date,
): ReminderPlan {
  const upcomingRows = reader.findRows('Note', {
    where: { remindAt: { gt: now.getTime() } },
    orderBy: { remindAt: 'asc' },
    limit: MAX_SCHEDULED_REMINDER_COUNT,
    select: ['id', 'remindAt'],
  });
  const dueRows = reader.findRows('Note', {
    where: { remindAt: { gt: now.getTime() - MAX_ALARM_DELAY_MS, lte: now.getTime() } },
    select: ['id'],
  });
  const keptNoteIds = new Set([...upcomingRows, ...dueRows].map(({ id }) => id));

  return {
    remindersToSchedule: upcomingRows.map(({ id, remindAt }) => ({
      noteId: id,
      time: Number(remindAt),
    })),
    noteIdsToCancel: scheduledNoteIds.filter((noteId) => !keptNoteIds.has(noteId)),
  };
}
