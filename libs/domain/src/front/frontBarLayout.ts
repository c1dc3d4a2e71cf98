import { millisecondsInHour } from 'date-fns/constants';
import { clipSpans, type ClippedSpan, type FrontSpan, type TimeRange } from './frontSpans';

const MAX_SECONDARY_LANE_COUNT = 2;
const MAX_TICK_INTERVAL_COUNT = 4;
const TICK_HOUR_STEPS = [1, 2, 3, 4];
const WHOLE_DAY_TICK_HOUR_STEP = 6;

export interface FrontSegment extends TimeRange {
  memberIds: string[];
}

function sortByStart(spans: readonly ClippedSpan[]): ClippedSpan[] {
  return [...spans].sort((first, second) => first.start - second.start);
}

/** Returns the parts of `span` that none of `otherSpans` covers. `otherSpans` must be disjoint. */
function subtractSpans(span: ClippedSpan, otherSpans: readonly ClippedSpan[]): ClippedSpan[] {
  const overlappingSpans = otherSpans.filter(
    ({ start, end }) => start < span.end && end > span.start,
  );
  const parts: ClippedSpan[] = [];
  let partStart = span.start;
  for (const { start, end } of sortByStart(overlappingSpans)) {
    if (start > partStart) parts.push({ ...span, start: partStart, end: start });
    partStart = end;
  }
  return partStart < span.end ? [...parts, { ...span, start: partStart }] : parts;
}

/** Puts each span in the first lane that is free. The last lane takes the overflow. */
function assignSecondaryLanes(spans: readonly ClippedSpan[]): ClippedSpan[][] {
  const lanes: ClippedSpan[][] = [];
  for (const span of sortByStart(spans)) {
    const freeLane = lanes.find((lane) => (lane.at(-1)?.end ?? -Infinity) <= span.start);
    const lane = freeLane ?? lanes[MAX_SECONDARY_LANE_COUNT - 1];
    if (lane === undefined) lanes.push([span]);
    else lane.push(span);
  }
  return lanes;
}

/**
 * Distributes the parts of `spans` in `range` over lanes. Lane 0 holds the main sessions, and
 * co-fronts fill its gaps, so it is empty only while nobody fronted.
 */
export function assignFrontLanes(
  spans: readonly FrontSpan[],
  range: TimeRange,
  now: Date,
): ClippedSpan[][] {
  const spansByPriority = clipSpans(spans, range, now).sort(
    (first, second) =>
      Number(first.isCofront) - Number(second.isCofront) || first.start - second.start,
  );
  const mainLane: ClippedSpan[] = [];
  const secondarySpans: ClippedSpan[] = [];
  for (const span of spansByPriority) {
    const mainParts = subtractSpans(span, mainLane);
    mainLane.push(...mainParts);
    secondarySpans.push(...subtractSpans(span, mainParts));
  }
  return [sortByStart(mainLane), ...assignSecondaryLanes(secondarySpans)];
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
