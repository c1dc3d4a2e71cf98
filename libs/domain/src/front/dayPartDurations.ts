import { sumSpanDurations, type MemberDuration } from './frontDurations';
import type { ClippedSpan } from './frontSpans';

const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'] as const;
export const DAY_PART_HOUR_COUNT = 6;

type DayPart = (typeof DAY_PARTS)[number];

export interface DayPartDurations {
  dayPart: DayPart;
  /** The hour on the local clock at which the part starts. */
  startHour: number;
  durations: MemberDuration[];
}

function getDayPartAt(time: number): { index: number; end: number } {
  const date = new Date(time);
  const index = Math.floor(date.getHours() / DAY_PART_HOUR_COUNT);
  return { index, end: date.setHours((index + 1) * DAY_PART_HOUR_COUNT, 0, 0, 0) };
}

/** Returns who fronted how long in each quarter of the local day. `spans` must be merged and sorted. */
export function listDayPartDurations(spans: readonly ClippedSpan[]): DayPartDurations[] {
  const spansByPart = DAY_PARTS.map((): Omit<ClippedSpan, 'isCofront'>[] => []);
  // Local time conversion is slow, so spans that start in the same part share one lookup.
  let startPart = { index: 0, end: -Infinity };
  for (const { memberId, start, end } of spans) {
    if (start >= startPart.end) startPart = getDayPartAt(start);
    let part = startPart;
    let partStart = start;
    while (part.end < end && part.end > partStart) {
      spansByPart[part.index]?.push({ memberId, start: partStart, end: part.end });
      partStart = part.end;
      part = getDayPartAt(partStart);
    }
    spansByPart[part.index]?.push({ memberId, start: partStart, end });
  }

  return DAY_PARTS.map((dayPart, index) => ({
    dayPart,
    startHour: index * DAY_PART_HOUR_COUNT,
    durations: sumSpanDurations(spansByPart[index] ?? []),
  }));
}
