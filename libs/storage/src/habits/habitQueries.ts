import {
  addLocalDays,
  buildNewHabitInput,
  isHabitDue,
  type Habit,
  type HabitCompletion,
  type HabitInput,
} from '@covey/domain';
import type { RecordReader } from '../records';

const COMPLETION_ORDER = { completedAt: 'asc', id: 'asc' } as const;

export interface DailyHabit extends Habit {
  isDue: boolean;
  /** The day is done if there is any. Two devices can each add one. */
  completions: HabitCompletion[];
  previousDayCompletions: HabitCompletion[];
}

export interface HabitProgress {
  dueCount: number;
  doneCount: number;
}

export function getHabit(reader: RecordReader, habitId: string): Habit | null {
  return reader.getRecord('Habit', habitId);
}

/** Returns the values that the editor opens with: the habit's, or else those of a new habit. */
export function getHabitInput(reader: RecordReader, habitId: string | undefined): HabitInput {
  const habit = habitId === undefined ? null : getHabit(reader, habitId);
  if (habit === null) return buildNewHabitInput(reader.countRecords('Habit'));
  const { name, schedule, assignedMemberIds, color } = habit;
  return { name, schedule, assignedMemberIds, color };
}

export function listDayCompletions(
  reader: RecordReader,
  habitId: string,
  date: string,
): HabitCompletion[] {
  return reader.findRecords('HabitCompletion', {
    where: { habitId, date },
    orderBy: COMPLETION_ORDER,
  });
}

export function listRecentCompletions(
  reader: RecordReader,
  habitId: string,
  limit: number,
): HabitCompletion[] {
  return reader.findRecords('HabitCompletion', {
    where: { habitId },
    orderBy: { date: 'desc', completedAt: 'desc' },
    limit,
  });
}

/**
 * Returns the habits due on `date`, then the others, each in creation order. Completion does not
 * affect the order, so a second tap cannot toggle a different habit.
 */
export function listDailyHabits(reader: RecordReader, date: string): DailyHabit[] {
  const completions = reader.findRecords('HabitCompletion', {
    where: { date: { in: [addLocalDays(date, -1), date] } },
    orderBy: COMPLETION_ORDER,
  });
  return reader
    .findRecords('Habit', { orderBy: { createdAt: 'asc', id: 'asc' } })
    .map((habit) => {
      const habitCompletions = completions.filter(({ habitId }) => habitId === habit.id);
      return {
        ...habit,
        isDue: isHabitDue(habit.schedule, date),
        completions: habitCompletions.filter((completion) => completion.date === date),
        previousDayCompletions: habitCompletions.filter((completion) => completion.date < date),
      };
    })
    .sort((first, second) => Number(second.isDue) - Number(first.isDue));
}

export function calculateHabitProgress(habits: readonly DailyHabit[]): HabitProgress {
  const dueHabits = habits.filter(({ isDue }) => isDue);
  return {
    dueCount: dueHabits.length,
    doneCount: dueHabits.filter(({ completions }) => completions.length > 0).length,
  };
}
