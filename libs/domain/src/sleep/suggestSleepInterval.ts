import { addDays } from 'date-fns/addDays';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { millisecondsInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { min as getEarliestDate } from 'date-fns/min';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subHours } from 'date-fns/subHours';
import { getSleepDurationMs, type SleepInterval } from './sleepDuration';

const DEFAULT_START_HOUR = 23;
const DEFAULT_END_HOUR = 7;
const NAP_HOUR_COUNT = 1;
const MIN_NIGHT_DURATION_MS = 4 * millisecondsInHour;

interface DateInterval {
  start: Date;
  end: Date;
}

function shiftInterval(
  { start, end }: DateInterval | SleepInterval,
  dayCount: number,
): DateInterval {
  return { start: addDays(start, dayCount), end: addDays(end, dayCount) };
}

/** Returns the night that ends on the date of `now`, at the clock times of the last logged night. */
function getExpectedNight(recentLogs: readonly SleepInterval[], now: Date): DateInterval {
  const lastNight = recentLogs.find(
    (log) => (getSleepDurationMs(log) ?? 0) >= MIN_NIGHT_DURATION_MS,
  );
  if (lastNight) return shiftInterval(lastNight, differenceInCalendarDays(now, lastNight.end));
  return {
    start: setHours(startOfDay(addDays(now, -1)), DEFAULT_START_HOUR),
    end: setHours(startOfDay(now), DEFAULT_END_HOUR),
  };
}

/** A night that is more than half over ends at `now`. Until then, the previous night is the latest. */
function getLatestNight(expectedNight: DateInterval, now: Date): DateInterval {
  const midpointMs = (expectedNight.start.getTime() + expectedNight.end.getTime()) / 2;
  if (now.getTime() < midpointMs) return shiftInterval(expectedNight, -1);
  return { start: expectedNight.start, end: getEarliestDate([expectedNight.end, now]) };
}

/**
 * Returns the default times of a new log: the latest night or, if that is already logged, a nap
 * that has just ended. `recentLogs` is ordered newest first.
 */
export function suggestSleepInterval(
  recentLogs: readonly SleepInterval[],
  now: Date,
): SleepInterval {
  const currentMinute = startOfMinute(now);
  const night = getLatestNight(getExpectedNight(recentLogs, now), currentMinute);
  const nap = { start: subHours(currentMinute, NAP_HOUR_COUNT), end: currentMinute };
  const { start, end } = recentLogs.some((log) => areIntervalsOverlapping(log, night))
    ? nap
    : night;
  return { start: start.toISOString(), end: end.toISOString() };
}
