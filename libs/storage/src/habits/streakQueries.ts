import {
  addLocalDays,
  calculateBestStreak,
  calculateCompletionRate,
  calculateStreak,
  countScheduledWeekdays,
  type Habit,
  type HabitSchedule,
} from '@covey/domain';
import { daysInWeek } from 'date-fns/constants';
import type { Operators } from '../database';
import type { RecordReader } from '../records';

const RECENT_WEEK_COUNT = 8;

export interface HabitStatistics {
  streak: number;
  bestStreak: number;
  completionRate: number | null;
}

/** Returns the dates within `dateRange` that have a completion, unordered. A date can repeat. */
export function listCompletedDates(
  reader: RecordReader,
  habitId: string,
  dateRange: Operators<string> = {},
): string[] {
  return reader
    .findRows('HabitCompletion', { where: { habitId, date: dateRange }, select: ['date'] })
    .map(({ date }) => date);
}

/** Home calls this at launch, so older completions are read only if the recent weeks have no gap. */
export function getHabitStreak(
  reader: RecordReader,
  habitId: string,
  schedule: HabitSchedule,
  today: string,
): number {
  const windowStart = addLocalDays(today, -RECENT_WEEK_COUNT * daysInWeek);
  const recentDates = listCompletedDates(reader, habitId, { gte: windowStart });
  const recentStreak = calculateStreak(schedule, recentDates, today);
  if (recentStreak < RECENT_WEEK_COUNT * countScheduledWeekdays(schedule)) return recentStreak;

  const olderDates = listCompletedDates(reader, habitId, { lt: windowStart });
  return calculateStreak(schedule, [...olderDates, ...recentDates], today);
}

export function getHabitStatistics(
  reader: RecordReader,
  habit: Habit,
  today: string,
): HabitStatistics {
  const completedDates = listCompletedDates(reader, habit.id);
  return {
    streak: calculateStreak(habit.schedule, completedDates, today),
    bestStreak: calculateBestStreak(habit.schedule, completedDates, today),
    completionRate: calculateCompletionRate(habit, completedDates, today),
  };
}
