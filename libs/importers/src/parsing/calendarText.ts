import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export type DatePrecision = 'date' | 'dateTime' | 'month' | 'monthDay' | 'monthYear' | 'year';

// A hyphen in place of the year is ISO 8601's form of a date without one: --MM-DD.
const DATE_PATTERN = /^(\d{4}|-)-(0[1-9]|1[0-2])-(\d\d)(?:$|[T ](\d\d:\d\d)[\d:.Z+-]*$)/;

// PluralKit stores a birthday without a year in the year 4, and formerly in the year 1.
const YEARLESS_PATTERN = /^(0001|0004|-)-/;

/** Exporters store a date as midnight UTC. That instant means the same date under any offset. */
function restoreUtcMidnight(text: string): string {
  const time = /:\d\d(\.\d+)?[+-]\d/.test(text) ? parseISO(text).getTime() : NaN;
  return time % millisecondsInDay === 0 ? new Date(time).toISOString() : text;
}

/**
 * Keeps the parts of an ISO date that `precision` names. It works on the text, so no time zone can
 * move the day. Text that is not an ISO date is returned unchanged.
 */
export function formatCalendarText(text: string, precision: DatePrecision): string {
  const [, year, month = '', day = '', time = '00:00'] =
    DATE_PATTERN.exec(restoreUtcMidnight(text.trim())) ?? [];
  if (year === undefined) return text;

  const monthName = format(new Date(2000, Number(month) - 1), 'MMMM');
  return {
    date: `${year}-${month}-${day}`,
    dateTime: `${year}-${month}-${day} ${time}`,
    month: monthName,
    monthDay: `${monthName} ${Number(day)}`,
    monthYear: `${monthName} ${year}`,
    year,
  }[precision];
}

export function formatBirthday(text: string | null, isYearHidden = false): string | null {
  if (text === null) return null;
  const hasYear = !isYearHidden && !YEARLESS_PATTERN.test(text);
  return formatCalendarText(text, hasYear ? 'date' : 'monthDay');
}
