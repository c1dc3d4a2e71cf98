import { millisecondsInMinute } from 'date-fns/constants';
import { clipSpans, listDistinctMemberIds, type FrontSpan, type TimeRange } from './frontSpans';

/** Returns whose spans overlap `range`. Pickers choose whole minutes, so a shorter overlap is ignored. */
export function listOverlappingMemberIds(
  spans: readonly FrontSpan[],
  range: TimeRange,
  now: Date,
): string[] {
  return listDistinctMemberIds(
    clipSpans(spans, range, now).filter(({ start, end }) => end - start >= millisecondsInMinute),
  );
}
