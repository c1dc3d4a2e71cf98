import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar date of `time` in the device's time zone, as YYYY-MM-DD. */
export function getLocalDate(time: Date | string | number): string {
  return formatISO(time, { representation: 'date' });
}

/** Returns the start of `localDate` (YYYY-MM-DD) in the device's time zone. */
export function parseLocalDate(localDate: string): Date {
  return parseISO(localDate);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return getLocalDate(addDays(parseLocalDate(localDate), dayCount));
}
