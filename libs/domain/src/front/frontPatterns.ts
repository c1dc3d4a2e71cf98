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
  const dayCount = differenceInCalendarDays(range.end, range.start);
  const periodUnit = chooseCalendarUnit(dayCount);

  return {
    switchCount: switchTimes.length,
    switchesPerDay: switchTimes.length / dayCount,
    periodUnit,
    periodSwitchCounts: countSwitchesPerPeriod(switchTimes, range, periodUnit),
    hourlySwitchCounts: countSwitchesPerHour(switchTimes),
    memberDurations: sumSpanDurations(mergedSpans),
    dayParts: listDayPartDurations(mergedSpans),
    cofrontPairs: listCofrontPairs(mergedSpans),
  };
}
