import { millisecondsInMinute } from 'date-fns/constants';
import { compareStrings } from '../text';
import { addLocalDays, getLocalDate } from '../time';
import { getSleepDurationMs, type SleepInterval } from './sleepDuration';

export const SLEEP_AVERAGE_DAY_COUNT = 14;

export interface SleepDay {
  date: string;
  /** 0 if no log ends on `date`. */
  durationMs: number;
}

export interface SleepSummary {
  /** The last 14 days, ending with today. */
  days: SleepDay[];
  loggedDayCount: number;
  /** The mean of the logged days, rounded to a minute, or null if there are none. */
  averageMs: number | null;
}

/** Two members can log the same night, so time that several logs cover is counted once. */
function sumDurationsByEndDate(logs: readonly SleepInterval[]): Map<string, number> {
  const validLogs = logs
    .filter((log) => getSleepDurationMs(log) !== null)
    .sort((first, second) => compareStrings(first.start, second.start));

  const durationsByDate = new Map<string, number>();
  let countedUntilMs = -Infinity;
  for (const { start, end } of validLogs) {
    const startMs = Math.max(Date.parse(start), countedUntilMs);
    countedUntilMs = Math.max(Date.parse(end), countedUntilMs);
    const date = getLocalDate(end);
    durationsByDate.set(date, (durationsByDate.get(date) ?? 0) + countedUntilMs - startMs);
  }
  return durationsByDate;
}

/** A log counts for the local date of its end. */
export function summarizeSleep(logs: readonly SleepInterval[], today: string): SleepSummary {
  const durationsByDate = sumDurationsByEndDate(logs);
  const days = Array.from({ length: SLEEP_AVERAGE_DAY_COUNT }, (_, index) => {
    const date = addLocalDays(today, index + 1 - SLEEP_AVERAGE_DAY_COUNT);
    return { date, durationMs: durationsByDate.get(date) ?? 0 };
  });

  const loggedDayCount = days.filter(({ durationMs }) => durationMs > 0).length;
  if (loggedDayCount === 0) return { days, loggedDayCount, averageMs: null };

  const totalMs = days.reduce((sum, { durationMs }) => sum + durationMs, 0);
  const averageMinuteCount = Math.round(totalMs / loggedDayCount / millisecondsInMinute);
  return { days, loggedDayCount, averageMs: averageMinuteCount * millisecondsInMinute };
}
