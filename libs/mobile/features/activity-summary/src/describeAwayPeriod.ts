import type { AwayPeriod } from '@covey/domain';
import { formatCount, formatDuration, type DateFormatter } from '@covey/mobile/core';
import { appendDuration } from '@covey/mobile/member-ui';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** "Today, 8:10 to 13:52 · 5 h 42 min" or, for a week or more, "12 Nov 2026 to 8 Jan 2027 · 57 days". */
export function describeAwayPeriod(
  { start, end, hasFrontedBefore }: AwayPeriod,
  now: Date,
  { formatDate, formatTime, formatDayAndTime }: DateFormatter,
): string {
  if (!hasFrontedBefore) {
    return end === null ? 'No time in front recorded yet' : 'Before your first recorded front';
  }

  const endTime = end ?? now.getTime();
  const dayCount = differenceInCalendarDays(endTime, start);
  const isLong = dayCount >= daysInWeek;
  const formatBound = (time: number): string =>
    isLong ? formatDate(time, 'medium') : formatDayAndTime(time, now);
  const returnText = dayCount === 0 ? formatTime(endTime) : formatBound(endTime);
  const durationText = isLong ? formatCount(dayCount, 'day') : formatDuration(endTime - start);
  return appendDuration(
    `${formatBound(start)} to ${end === null ? 'now' : returnText}`,
    durationText,
  );
}
