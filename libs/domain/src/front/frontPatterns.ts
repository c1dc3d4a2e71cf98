import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { listCofrontPairs, type CofrontPair } from './cofrontPairs';
import { listDayPartDurations, type DayPartDurations } from './dayPartDurations';
import { sumSpanDurations, type MemberDuration } from './frontDurations';
import { clipSpans, mergeMemberSpans, type FrontSpan, type TimeRange } from './frontSpans';
import {
  chooseCalendarUnit,
  countSwitchesPerHour,
  countSwitchesPerPeriod,
  listSwitchTimes,
  type CalendarUnit,
  type PeriodSwitchCount,
} from './switchCounts';

export interface FrontPatterns {
  switchCount: number;
  /** Leaves out the days before the first recorded fronting in the range. */
  switchesPerDay: number;
  periodUnit: CalendarUnit;
  periodSwitchCounts: PeriodSwitchCount[];
  hourlySwitchCounts: number[];
  memberDurations: MemberDuration[];
  dayParts: DayPartDurations[];
  cofrontPairs: CofrontPair[];
}

/** Summarizes `spans` over `range`, which covers whole local days. */
export function computeFrontPatterns(
  spans: readonly FrontSpan[],
  range: TimeRange,
  now: Date,
): FrontPatterns {
  const mergedSpans = mergeMemberSpans(clipSpans(spans, range, now));
  const switchTimes = listSwitchTimes(spans, range);
  const firstRecordedTime = mergedSpans[0]?.start ?? range.start;
  const periodUnit = chooseCalendarUnit(differenceInCalendarDays(range.end, range.start));

  return {
    switchCount: switchTimes.length,
    switchesPerDay: switchTimes.length / differenceInCalendarDays(range.end, firstRecordedTime),
    periodUnit,
    periodSwitchCounts: countSwitchesPerPeriod(switchTimes, range, periodUnit),
    hourlySwitchCounts: countSwitchesPerHour(switchTimes),
    memberDurations: sumSpanDurations(mergedSpans),
    dayParts: listDayPartDurations(mergedSpans),
    cofrontPairs: listCofrontPairs(mergedSpans),
  };
}
