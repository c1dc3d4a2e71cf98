import {
  getLocalDate,
  listWeekdays,
  type HabitCompletion,
  type HabitSchedule,
} from '@covey/domain';
import { formatList, type DateFormatter, type DateStyle } from '@covey/mobile/core';
import { setDay } from 'date-fns/setDay';

/** Keyed by the sorted weekdays of a schedule. */
const SCHEDULE_NAMES: Partial<Record<string, string>> = {
  '1,2,3,4,5': 'Weekdays',
  '0,6': 'Weekends',
};

export interface CompletionLabels {
  memberName: string | null;
  time: string | null;
}

/** `weekday` counts from 0 (Sunday). */
export function formatWeekday(weekday: number, style: DateStyle, formatter: DateFormatter): string {
  return formatter.formatDate(setDay(0, weekday), style);
}

export function formatSchedule({ type, days }: HabitSchedule, formatter: DateFormatter): string {
  if (type === 'daily') return 'Daily';
  const scheduleName = SCHEDULE_NAMES[days.join()];
  if (scheduleName !== undefined) return scheduleName;

  const isWeekly = days.length === 1;
  const weekdayNames = listWeekdays(formatter.firstWeekday)
    .filter((weekday) => days.includes(weekday))
    .map((weekday) => formatWeekday(weekday, isWeekly ? 'weekday' : 'shortWeekday', formatter))
    .join(', ');
  return isWeekly ? `Every ${weekdayNames}` : weekdayNames;
}

/** Returns null if the time is unknown. In another time zone it can fall on another date. */
export function formatCompletionTime(
  { date, completedAt }: Pick<HabitCompletion, 'date' | 'completedAt'>,
  { formatTime, formatDate }: DateFormatter,
): string | null {
  if (completedAt === null) return null;
  if (getLocalDate(completedAt) === date) return formatTime(completedAt);
  return `${formatTime(completedAt)} (${formatDate(completedAt, 'dayMonth')})`;
}

/** "Done by Atlas at 8:45". A null name or time is omitted. */
export function formatCompletions(
  completions: readonly CompletionLabels[],
  prefix = 'Done',
): string {
  const details = completions
    .map(({ memberName, time }) =>
      [memberName && `by ${memberName}`, time && `at ${time}`].filter(Boolean).join(' '),
    )
    .filter((detail) => detail !== '');
  return details.length === 0 ? prefix : `${prefix} ${formatList(details, details.length)}`;
}
