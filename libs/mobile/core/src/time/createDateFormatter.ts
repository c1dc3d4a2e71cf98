import { millisecondsInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { LocaleSettings } from '../services/serviceInterfaces';

/** A `Date`, epoch milliseconds, an ISO timestamp, or a local date (YYYY-MM-DD). */
export type TimeValue = Date | number | string;

const DATE_STYLES = {
  /** 8 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 8 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 8 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Friday 8 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export interface DateFormatter {
  /** 0 is Sunday. */
  firstWeekday: number;
  formatTime: (time: TimeValue) => string;
  /** An axis label for an hour from 0 to 24: "6:00" or "6 AM". */
  formatHour: (hour: number) => string;
  formatDate: (time: TimeValue, style: DateStyle) => string;
  /** "Today", "Yesterday", a weekday within the past week, or else a date. */
  formatDay: (time: TimeValue, now: TimeValue) => string;
  /** "Today, 8:45" */
  formatDayAndTime: (time: TimeValue, now: TimeValue) => string;
}

// `new Date` would read a local date as UTC, which is the previous day west of Greenwich.
export function parseTimeValue(time: TimeValue): Date {
  return typeof time === 'string' ? parseISO(time) : new Date(time);
}

/** Returns the epoch milliseconds whose UTC fields equal the local fields of `time`. */
function shiftToUtc(time: TimeValue): number {
  const date = parseTimeValue(time);
  return Date.UTC(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
  );
}

export function createDateFormatter(settings: LocaleSettings): DateFormatter {
  // A format keeps the time zone that it was created in, so only `Date` applies the local zone.
  const createFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(settings.languageTag, { ...options, timeZone: 'UTC' });

  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  const hourFormat = createFormat({ hour: 'numeric', hourCycle: 'h12' });
  const timeFormat = createFormat({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: settings.uses24HourClock ? 'h23' : 'h12',
  });

  function formatHour(hour: number): string {
    return settings.uses24HourClock ? `${hour}:00` : hourFormat.format(hour * millisecondsInHour);
  }

  function formatTime(time: TimeValue): string {
    return timeFormat.format(shiftToUtc(time));
  }

  function formatDate(time: TimeValue, style: DateStyle): string {
    const dateFormat = dateFormats.get(style) ?? createFormat(DATE_STYLES[style]);
    dateFormats.set(style, dateFormat);
    return dateFormat.format(shiftToUtc(time));
  }

  function formatDay(time: TimeValue, now: TimeValue): string {
    const [date, today] = [parseTimeValue(time), parseTimeValue(now)];
    const dayOffset = differenceInCalendarDays(date, today);
    const relativeName = RELATIVE_DAY_NAMES.get(dayOffset);
    if (relativeName !== undefined) return relativeName;
    if (dayOffset < 0 && dayOffset > -7) return formatDate(date, 'weekday');
    return formatDate(date, date.getFullYear() === today.getFullYear() ? 'dayMonth' : 'medium');
  }

  return {
    firstWeekday: settings.firstWeekday,
    formatTime,
    formatHour,
    formatDate,
    formatDay,
    formatDayAndTime: (time, now) => `${formatDay(time, now)}, ${formatTime(time)}`,
  };
}
