import { millisecondsInHour } from 'date-fns/constants';
import { clipSpans, type ClippedSpan, type FrontSpan, type TimeRange } from './frontSpans';

const MAX_LANE_COUNT = 3;
const MAX_TICK_INTERVAL_COUNT = 4;
const TICK_HOUR_STEPS = [1, 2, 3, 4];
const WHOLE_DAY_TICK_HOUR_STEP = 6;

export interface FrontSegment extends TimeRange {
  memberIds: string[];
}

/**
 * Distributes the parts of `spans` in `range` over lanes. Lane 0 holds main sessions; co-fronts and
 * overlaps take the first later lane that is free, and the last lane takes the overflow.
 */
export function assignFrontLanes(
  spans: readonly FrontSpan[],
  range: TimeRange,
  now: Date,
): ClippedSpan[][] {
  const lanes: ClippedSpan[][] = [[]];
  for (const span of clipSpans(spans, range, now)) {
    const freeLane = lanes
      .slice(span.isCofront ? 1 : 0)
      .find((lane) => (lane.at(-1)?.end ?? -Infinity) <= span.start);
    const lane = freeLane ?? lanes[MAX_LANE_COUNT - 1];
    if (lane === undefined) lanes.push([span]);
    else lane.push(span);
  }
  return lanes;
}

/** Returns one segment per span of `lane`, then one per interval in which several spans overlap. */
export function listLaneSegments(lane: readonly ClippedSpan[]): FrontSegment[] {
  const overlaps: FrontSegment[] = [];
  let lastEndingSpan: ClippedSpan | undefined;
  for (const span of lane) {
    if (lastEndingSpan !== undefined && span.start < lastEndingSpan.end) {
      const end = Math.min(span.end, lastEndingSpan.end);
      const overlap = overlaps.at(-1);
      if (overlap !== undefined && span.start < overlap.end) {
        overlap.end = Math.max(overlap.end, end);
        overlap.memberIds.push(span.memberId);
      } else {
        overlaps.push({
          start: span.start,
          end,
          memberIds: [lastEndingSpan.memberId, span.memberId],
        });
      }
    }
    if (span.end > (lastEndingSpan?.end ?? -Infinity)) lastEndingSpan = span;
  }
  const segments = lane.map(({ start, end, memberId }) => ({ start, end, memberIds: [memberId] }));
  return [...segments, ...overlaps];
}

/** Returns where `time` lies in `range`, from 0 to 1. */
export function getRangeFraction(time: number, { start, end }: TimeRange): number {
  return end > start ? (time - start) / (end - start) : 0;
}

/** Returns up to four full local hours that label `range`, which lies within one local day. */
export function listHourTicks(range: TimeRange): number[] {
  const hourCount = (range.end - range.start) / millisecondsInHour;
  const hourStep =
    TICK_HOUR_STEPS.find((step) => hourCount <= step * MAX_TICK_INTERVAL_COUNT) ??
    WHOLE_DAY_TICK_HOUR_STEP;
  const firstHour = new Date(range.start).getHours();
  const ticks = Array.from({ length: MAX_TICK_INTERVAL_COUNT }, (_, index) =>
    new Date(range.start).setHours(firstHour + index * hourStep, 0, 0, 0),
  );
  // An hour that daylight saving skips resolves to the following hour.
  return [...new Set(ticks)].filter((tick) => tick >= range.start && tick < range.end);
}
