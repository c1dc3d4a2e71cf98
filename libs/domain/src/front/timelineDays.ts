import { getLocalDate } from '../time';
import { getLocalDatesRange, type FrontSpan, type TimeRange } from './frontSpans';

export interface TimelineDay<Span extends FrontSpan> {
  date: string;
  range: TimeRange;
  /** Every span that covers part of the day, not clipped. */
  spans: Span[];
}

/** A span covers at least its start, even if a merge put its end first, and no later day than today. */
function getLastCoveredTime({ start, end }: FrontSpan, endOfToday: number): number {
  return Math.max(start, Math.min(end ?? endOfToday, endOfToday) - 1);
}

/** Returns the latest local day before `boundary` on which anyone fronted, or null. */
export function findPrecedingTimelineDay<Span extends FrontSpan>(
  spans: readonly Span[],
  boundary: number,
  today: string,
): TimelineDay<Span> | null {
  const earlierSpans = spans.filter(({ start }) => start < boundary);
  if (earlierSpans.length === 0) return null;

  const endOfToday = getLocalDatesRange(today).end;
  const lastCoveredTime = earlierSpans.reduce(
    (time, span) => Math.max(time, getLastCoveredTime(span, endOfToday)),
    -Infinity,
  );
  const date = getLocalDate(Math.min(lastCoveredTime, boundary - 1));
  const range = getLocalDatesRange(date);
  return {
    date,
    range,
    spans: earlierSpans.filter((span) => getLastCoveredTime(span, endOfToday) >= range.start),
  };
}
