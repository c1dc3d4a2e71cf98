import { millisecondsInDay } from 'date-fns/constants';
import type { HabitSchedule } from '../records';
import { listWeekdays } from './calendarWeeks';

/**
 * Returns the number of days from 1970-01-01 to `localDate` (YYYY-MM-DD). Consecutive dates differ
 * by exactly 1 in every time zone, because a date without a time is parsed as UTC.
 */
export function getEpochDay(localDate: string): number {
  return Date.parse(localDate) / millisecondsInDay;
}

export function isScheduledDay(schedule: HabitSchedule, epochDay: number): boolean {
  if (schedule.type === 'daily') return true;
  return schedule.days.includes(new Date(epochDay * millisecondsInDay).getUTCDay());
}

export function isHabitDue(schedule: HabitSchedule, localDate: string): boolean {
  return isScheduledDay(schedule, getEpochDay(localDate));
}

export function countScheduledWeekdays({ type, days }: HabitSchedule): number {
  return listWeekdays(0).filter((weekday) => type === 'daily' || days.includes(weekday)).length;
}
