import { getLocalDate, type AwayPeriod } from '@covey/domain';
import { formatCount, formatDuration, type DateFormatter } from '@covey/mobile/core';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

function describeLength(start: number, end: number): string {
  const dayCount = differenceInCalendarDays(end, start);
  return dayCount >= daysInWeek ? formatCount(dayCount, 'day') : formatDuration(end - start);
}

/** "Today, 8:10 to 13:52 · 5 h 42 min" */
export function describeAwayPeriod(
  { start, end, hasFrontedBefore }: AwayPeriod,
  now: Date,
  { formatTime, formatDayAndTime }: DateFormatter,
): string {
  if (!hasFrontedBefore)
    return end === null ? 'No time in front recorded yet' : 'Before your first recorded front';

  const startText = formatDayAndTime(start, now);
  if (end === null) return `${startText} to now · ${describeLength(start, now.getTime())}`;
  const endText =
    getLocalDate(start) === getLocalDate(end) ? formatTime(end) : formatDayAndTime(end, now);
  return `${startText} to ${endText} · ${describeLength(start, end)}`;
}
