import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { startOfDay } from 'date-fns/startOfDay';
import type { FrontSpan, TimeRange } from './frontSpans';

export const HOURS_IN_DAY = 24;
const MAX_DAILY_RANGE_DAY_COUNT = 62;
const MAX_MONTHLY_RANGE_DAY_COUNT = 3 * 366;

const PERIOD_ENUMERATORS = {
  day: eachDayOfInterval,
  month: eachMonthOfInterval,
  year: eachYearOfInterval,
};

export type CalendarUnit = keyof typeof PERIOD_ENUMERATORS;

export interface PeriodSwitchCount {
  periodStart: number;
  switchCount: number;
}

/** Returns the distinct start times in `range`, earliest first. Each counts as one switch. */
export function listSwitchTimes(spans: readonly FrontSpan[], range: TimeRange): number[] {
  const starts = spans
    .map(({ start }) => start)
    .filter((start) => start >= range.start && start < range.end);
  return [...new Set(starts)].sort((first, second) => first - second);
}

/** Returns the finest unit at which `dayCount` days fit in a bar chart. */
export function chooseCalendarUnit(dayCount: number): CalendarUnit {
  if (dayCount <= MAX_DAILY_RANGE_DAY_COUNT) return 'day';
  return dayCount <= MAX_MONTHLY_RANGE_DAY_COUNT ? 'month' : 'year';
}

/** Counts sorted `switchTimes` per local day, month or year of `range`. */
export function countSwitchesPerPeriod(
  switchTimes: readonly number[],
  range: TimeRange,
  unit: CalendarUnit,
): PeriodSwitchCount[] {
  const periodStarts = PERIOD_ENUMERATORS[unit]({ start: range.start, end: range.end - 1 }).map(
    (date) => startOfDay(date).getTime(),
  );
  let switchIndex = 0;
  return periodStarts.map((periodStart, periodIndex) => {
    const periodEnd = periodStarts[periodIndex + 1] ?? range.end;
    const firstIndex = switchIndex;
    while ((switchTimes[switchIndex] ?? Infinity) < periodEnd) switchIndex++;
    return { periodStart, switchCount: switchIndex - firstIndex };
  });
}

/** Returns 24 counts, one for each hour on the local clock. */
export function countSwitchesPerHour(switchTimes: readonly number[]): number[] {
  const switchCounts = new Array<number>(HOURS_IN_DAY).fill(0);
  for (const time of switchTimes) {
    const hour = new Date(time).getHours();
    switchCounts[hour] = (switchCounts[hour] ?? 0) + 1;
  }
  return switchCounts;
}
