import { compareStrings } from '../text';
import {
  clipSpans,
  mergeMemberSpans,
  type ClippedSpan,
  type FrontSpan,
  type TimeRange,
} from './frontSpans';

export interface MemberDuration {
  memberId: string;
  durationMs: number;
}

/** Sums the durations of `spans` per member, longest first. */
export function sumSpanDurations(
  spans: readonly Omit<ClippedSpan, 'isCofront'>[],
): MemberDuration[] {
  const totals = new Map<string, MemberDuration>();
  for (const { memberId, start, end } of spans) {
    const total = totals.get(memberId);
    if (total === undefined) totals.set(memberId, { memberId, durationMs: end - start });
    else total.durationMs += end - start;
  }
  return [...totals.values()].sort(
    (first, second) =>
      second.durationMs - first.durationMs || compareStrings(first.memberId, second.memberId),
  );
}

/** Returns the time that each member fronted in `range`, longest first. No time counts twice. */
export function listFrontDurations(
  spans: readonly FrontSpan[],
  range: TimeRange,
  now: Date,
): MemberDuration[] {
  return sumSpanDurations(mergeMemberSpans(clipSpans(spans, range, now)));
}

/** Returns the median duration of the closed spans, so that one forgotten session cannot skew it. */
export function getMedianSpanDuration(
  spans: readonly Pick<FrontSpan, 'start' | 'end'>[],
): number | null {
  const durations = spans
    .map(({ start, end }) => (end ?? start) - start)
    .filter((durationMs) => durationMs > 0)
    .sort((first, second) => first - second);
  const lowerMedian = durations[Math.ceil(durations.length / 2) - 1];
  const upperMedian = durations[Math.floor(durations.length / 2)];
  if (lowerMedian === undefined || upperMedian === undefined) return null;
  return (lowerMedian + upperMedian) / 2;
}
