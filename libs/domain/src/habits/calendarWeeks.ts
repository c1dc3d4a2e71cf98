import { daysInWeek } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { startOfMonth } from 'date-fns/startOfMonth';
import { getLocalDate, parseLocalDate } from '../time';

/** Returns the seven weekdays (0 is Sunday), starting at `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: daysInWeek }, (_, index) => (firstWeekday + index) % daysInWeek);
}

/** Returns the month of `localDate` as rows of seven dates. Cells outside the month are null. */
export function listMonthWeeks(localDate: string, firstWeekday: number): (string | null)[][] {
  const monthStart = startOfMonth(parseLocalDate(localDate));
  const dayCount = getDaysInMonth(monthStart);
  const weekdays = listWeekdays(firstWeekday);
  const leadingCellCount = weekdays.indexOf(monthStart.getDay());
  const weekCount = Math.ceil((leadingCellCount + dayCount) / daysInWeek);

  return Array.from({ length: weekCount }, (_, weekIndex) =>
    weekdays.map((_, columnIndex) => {
      const dayOfMonth = weekIndex * daysInWeek + columnIndex - leadingCellCount + 1;
      const isInMonth = dayOfMonth >= 1 && dayOfMonth <= dayCount;
      return isInMonth ? getLocalDate(setDate(monthStart, dayOfMonth)) : null;
    }),
  );
}
