import {
  daysInYear,
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  minutesInHour,
} from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatCount } from '../text/countText';
import { parseTimeValue, type TimeValue } from './createDateFormatter';

const DAYS_IN_MONTH = 30;

/** "48 min", "2 h 14 min", and from 48 hours on "3 d 4 h". */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.floor(durationMs / millisecondsInMinute));
  const hourCount = Math.floor(minuteCount / minutesInHour);
  const parts =
    hourCount >= 48
      ? { d: Math.floor(hourCount / 24), h: hourCount % 24 }
      : { h: hourCount, min: minuteCount % minutesInHour };
  const nonZeroParts = Object.entries(parts).filter(([, count]) => count > 0);
  return nonZeroParts.map(([unit, count]) => `${count} ${unit}`).join(' ') || '0 min';
}

/** The largest whole unit only: "12 min", "3 h", "2 days", "5 months". */
export function formatApproximateDuration(durationMs: number): string {
  if (durationMs < millisecondsInHour) return formatDuration(durationMs);
  if (durationMs < millisecondsInDay) return `${Math.floor(durationMs / millisecondsInHour)} h`;
  const dayCount = Math.floor(durationMs / millisecondsInDay);
  if (dayCount < 2 * DAYS_IN_MONTH) return formatCount(dayCount, 'day');
  if (dayCount < daysInYear) return formatCount(Math.floor(dayCount / DAYS_IN_MONTH), 'month');
  return formatCount(Math.floor(dayCount / daysInYear), 'year');
}

/** "just now", "12 min ago", "yesterday", "3 days ago". */
export function formatTimeAgo(time: TimeValue, now: Date): string {
  const date = parseTimeValue(time);
  const elapsedMs = now.getTime() - date.getTime();
  if (elapsedMs < millisecondsInMinute) return 'just now';
  if (elapsedMs < millisecondsInDay) return `${formatApproximateDuration(elapsedMs)} ago`;
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 1) return 'yesterday';
  return `${formatApproximateDuration(dayCount * millisecondsInDay)} ago`;
}
