import type { DateTimePickerProps } from '@covey/mobile/core';
import { startOfMinute } from 'date-fns/startOfMinute';

/** Drops the seconds, which no picker shows, and applies the range, which a time dialog ignores. */
export function normalizePickedDate(
  pickedDate: Date,
  { minimumDate, maximumDate }: Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>,
): Date {
  const date = startOfMinute(pickedDate);
  if (minimumDate !== undefined && date < minimumDate) return minimumDate;
  if (maximumDate !== undefined && date > maximumDate) return maximumDate;
  return date;
}
