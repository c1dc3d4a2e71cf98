import {
  compareNames,
  type AwayPeriod,
  type HabitActivity,
  type HabitCompletion,
} from '@covey/domain';
import type { RecordReader } from '../records';
import { buildPeriodCondition } from './periodQueries';

/** Returns the habits that were checked during `period`, with the number of days checked. */
export function listHabitActivity(reader: RecordReader, period: AwayPeriod): HabitActivity[] {
  const completions = reader.findRows('HabitCompletion', {
    where: { createdAt: buildPeriodCondition(period) },
    select: ['habitId', 'date'],
  });
  return reader
    .findRows('Habit', { select: ['id', 'name', 'color'] })
    .map((habit) => {
      const dates = completions
        .filter(({ habitId }) => habitId === habit.id)
        .map(({ date }) => date);
      return { ...habit, dayCount: new Set(dates).size };
    })
    .filter(({ dayCount }) => dayCount > 0)
    .sort((first, second) => compareNames(first.name, second.name));
}

export function findLastCompletionInPeriod(
  reader: RecordReader,
  habitId: string,
  period: AwayPeriod,
): HabitCompletion | null {
  const where = { habitId, createdAt: buildPeriodCondition(period) };
  return (
    reader.findRecords('HabitCompletion', {
      where,
      orderBy: { date: 'desc', createdAt: 'desc' },
      limit: 1,
    })[0] ?? null
  );
}
