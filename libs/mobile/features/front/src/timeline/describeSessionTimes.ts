import type { FrontSpan, TimeRange } from '@covey/domain';
import type { DateFormatter } from '@covey/mobile/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

type TimeFormatter = Pick<DateFormatter, 'formatTime' | 'formatDate'>;

function describeEnd({ start, end }: FrontSpan, { formatTime, formatDate }: TimeFormatter): string {
  if (end === null) return 'now';
  const dayCount = differenceInCalendarDays(end, start);
  if (dayCount === 0) return formatTime(end);
  return dayCount === 1
    ? `${formatTime(end)} the next day`
    : `${formatDate(end, 'dayMonth')}, ${formatTime(end)}`;
}

/** Describes the times of a session as its row shows them under the day that `dayRange` covers. */
export function describeSessionTimes(
  session: FrontSpan,
  dayRange: TimeRange,
  formatter: TimeFormatter,
): string {
  const { start, end } = session;
  if (start >= dayRange.start)
    return `${formatter.formatTime(start)} to ${describeEnd(session, formatter)}`;
  if (end === null) return 'Continued, and still fronting';
  return end >= dayRange.end ? 'Continued all day' : `Continued until ${formatter.formatTime(end)}`;
}
