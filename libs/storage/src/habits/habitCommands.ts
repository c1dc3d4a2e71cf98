import { habitInputSchema, parseInput, type Habit, type HabitInput } from '@covey/domain';
import { restoreRecord, type RecordStore } from '../records';

export function createHabit(store: RecordStore, input: HabitInput): Habit {
  return store.createRecord('Habit', parseInput(habitInputSchema, input));
}

export function updateHabit(
  store: RecordStore,
  habitId: string,
  input: HabitInput,
  baseline: HabitInput,
): Habit {
  const values = parseInput(habitInputSchema, input);
  return store.runTransaction(() => {
    // An edit alone would restore a habit that another device deleted, but not its completions.
    restoreRecord(store, 'Habit', habitId);
    return store.updateRecord('Habit', habitId, values, baseline);
  });
}
