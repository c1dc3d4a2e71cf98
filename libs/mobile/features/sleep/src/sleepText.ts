import { getSleepDurationMs, type SleepDay, type SleepInterval } from '@covey/domain';
import { formatDuration, parseTimeValue, type DateFormatter } from '@covey/mobile/core';
import type { Day } from 'date-fns';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';

const RECENT_WEEK_TITLES = ['This week', 'Last week'];

export function formatSleepDuration(interval: SleepInterval): string {
  const durationMs = getSleepDurationMs(interval);
  return durationMs === null ? 'Check the times' : formatDuration(durationMs);
}

export function formatSleepTimes(
  { start, end }: SleepInterval,
  { formatTime }: DateFormatter,
): string {
  return `${formatTime(start)} to ${formatTime(end)}`;
}

/** "This week", "Last week", or else the month of `end`. */
export function formatSectionTitle(end: string, today: string, formatter: DateFormatter): string {
  const weekCount = differenceInCalendarWeeks(parseTimeValue(today), end, {
    weekStartsOn: formatter.firstWeekday as Day,
  });
  return RECENT_WEEK_TITLES[weekCount] ?? formatter.formatDate(end, 'monthYear');
}

/** The text equivalent of a chart of `days`. */
export function formatChartDescription(
  days: readonly SleepDay[],
  { formatDate }: DateFormatter,
): string {
  const dayTexts = days.map(
    ({ date, durationMs }) =>
      `${formatDate(date, 'dayMonth')}: ${durationMs > 0 ? formatDuration(durationMs) : 'not logged'}.`,
  );
  return ['Sleep per day.', ...dayTexts].join(' ');
}
