import { habitInputSchema, parseInput, type Habit, type HabitInput } from '@covey/domain';
import type { RecordStore } from '../records';

export function createHabit(store: RecordStore, input: HabitInput): Habit {
  return store.createRecord('Habit', parseInput(habitInputSchema, input));
}

export function updateHabit(
  store: RecordStore,
  habitId: string,
  input: HabitInput,
  baseline: HabitInput,
): Habit {
  return store.updateRecord('Habit', habitId, parseInput(habitInputSchema, input), baseline);
}
