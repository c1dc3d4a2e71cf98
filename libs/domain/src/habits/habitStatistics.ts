import type { Habit, HabitSchedule } from '../records';
import { getLocalDate } from '../time';
import { getEpochDay, isScheduledDay } from './habitSchedule';

export const COMPLETION_RATE_DAY_COUNT = 30;

interface CompletionHistory {
  completedDays: Set<number>;
  /** The earliest completed day, or today if there is none before it. */
  firstDay: number;
  /** Today once it is completed, and until then yesterday: an unfinished day is not a missed day. */
  lastDay: number;
}

function buildHistory(completedDates: readonly string[], today: string): CompletionHistory {
  const days = completedDates.map(getEpochDay);
  const completedDays = new Set(days);
  const currentDay = getEpochDay(today);
  return {
    completedDays,
    firstDay: days.reduce((earliestDay, day) => Math.min(earliestDay, day), currentDay),
    lastDay: completedDays.has(currentDay) ? currentDay : currentDay - 1,
  };
}

/** Counts the consecutive completed days of `schedule` up to `today`. Other days are skipped. */
export function calculateStreak(
  schedule: HabitSchedule,
  completedDates: readonly string[],
  today: string,
): number {
  const { completedDays, firstDay, lastDay } = buildHistory(completedDates, today);
  let streak = 0;
  for (let day = lastDay; day >= firstDay; day--) {
    if (!isScheduledDay(schedule, day)) continue;
    if (!completedDays.has(day)) break;
    streak++;
  }
  return streak;
}

export function calculateBestStreak(
  schedule: HabitSchedule,
  completedDates: readonly string[],
  today: string,
): number {
  const { completedDays, firstDay, lastDay } = buildHistory(completedDates, today);
  let streak = 0;
  let bestStreak = 0;
  for (let day = firstDay; day <= lastDay; day++) {
    if (!isScheduledDay(schedule, day)) continue;
    streak = completedDays.has(day) ? streak + 1 : 0;
    bestStreak = Math.max(bestStreak, streak);
  }
  return bestStreak;
}

/**
 * Returns the completed fraction of the scheduled days among the last 30, or null if there were
 * none. Days before the habit's creation and its first completion do not count.
 */
export function calculateCompletionRate(
  { schedule, createdAt }: Pick<Habit, 'schedule' | 'createdAt'>,
  completedDates: readonly string[],
  today: string,
): number | null {
  const { completedDays, firstDay, lastDay } = buildHistory(completedDates, today);
  const habitStartDay = Math.min(firstDay, getEpochDay(getLocalDate(createdAt)));
  const windowStartDay = getEpochDay(today) - COMPLETION_RATE_DAY_COUNT + 1;

  let scheduledCount = 0;
  let completedCount = 0;
  for (let day = Math.max(habitStartDay, windowStartDay); day <= lastDay; day++) {
    if (!isScheduledDay(schedule, day)) continue;
    scheduledCount++;
    if (completedDays.has(day)) completedCount++;
  }
  return scheduledCount === 0 ? null : completedCount / scheduledCount;
}
