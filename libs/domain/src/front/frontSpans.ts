import type { FrontSession } from '../records';
import { addLocalDays, parseLocalDate } from '../time';

/** Epoch milliseconds. `start` is inclusive and `end` is exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

/** The part of a session that charts need, in epoch milliseconds. `end` is null while it is open. */
export interface FrontSpan {
  memberId: string;
  start: number;
  end: number | null;
  isCofront: boolean;
}

/** A span that has an end and a positive duration. */
export type ClippedSpan = FrontSpan & TimeRange;

export function getSessionSpan({ memberId, start, end, isCofront }: FrontSession): FrontSpan {
  return {
    memberId,
    start: Date.parse(start),
    end: end === null ? null : Date.parse(end),
    isCofront,
  };
}

/** Returns the range that covers the local dates from `firstDate` to `lastDate`, both included. */
export function getLocalDatesRange(firstDate: string, lastDate = firstDate): TimeRange {
  return {
    start: parseLocalDate(firstDate).getTime(),
    end: parseLocalDate(addLocalDays(lastDate, 1)).getTime(),
  };
}

/**
 * Returns the parts of `spans` that lie in `range`, earliest first. An open span ends at `now`, but
 * lasts at least a millisecond, so a switch shows from the moment that it is recorded.
 */
export function clipSpans(spans: readonly FrontSpan[], range: TimeRange, now: Date): ClippedSpan[] {
  return spans
    .map(({ memberId, start, end, isCofront }) => ({
      memberId,
      start: Math.max(start, range.start),
      end: Math.min(end ?? Math.max(now.getTime(), start + 1), range.end),
      isCofront,
    }))
    .filter(({ start, end }) => end > start)
    .sort((first, second) => first.start - second.start);
}

/** Joins each member's own overlapping or adjacent spans. `spans` must be sorted by start. */
export function mergeMemberSpans(spans: readonly ClippedSpan[]): ClippedSpan[] {
  const mergedSpans: ClippedSpan[] = [];
  const latestSpans = new Map<string, ClippedSpan>();
  for (const span of spans) {
    const latestSpan = latestSpans.get(span.memberId);
    if (latestSpan !== undefined && span.start <= latestSpan.end) {
      latestSpan.end = Math.max(latestSpan.end, span.end);
    } else {
      const spanCopy = { ...span };
      mergedSpans.push(spanCopy);
      latestSpans.set(span.memberId, spanCopy);
    }
  }
  return mergedSpans;
}

export function listDistinctMemberIds(spans: readonly { memberId: string }[]): string[] {
  return [...new Set(spans.map(({ memberId }) => memberId))];
}
