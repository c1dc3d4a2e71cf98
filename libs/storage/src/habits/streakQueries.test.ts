import { addLocalDays } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { markHabitDone, markHabitNotDone } from './completionCommands';
import { getHabitStatistics, getHabitStreak } from './streakQueries';

const FRIDAY = '2027-01-08';
const DAILY = { type: 'daily', days: [] };

function createCompletedHabit(schedule, dayCount) {
  const store = createTestStore();
  const habit = insertTestRecord(store, 'Habit', { schedule });
  store.runTransaction(() => {
    for (let daysAgo = 0; daysAgo < dayCount; daysAgo++) {
      markHabitDone(store, habit.id, addLocalDays(FRIDAY, -daysAgo));
    }
  });
  return { store, habit };
}

describe('getHabitStreak', () => {
  it.each([3, 55, 56, 57, 58, 120])('counts a daily streak of %d days', (dayCount) => {
    const { store, habit } = createCompletedHabit(DAILY, dayCount);

    expect(getHabitStreak(store, habit.id, DAILY, FRIDAY)).toBe(dayCount);
  });

  it('counts a long streak up to yesterday after today is unchecked', () => {
    const { store, habit } = createCompletedHabit(DAILY, 120);

    markHabitNotDone(store, habit.id, FRIDAY);

    expect(getHabitStreak(store, habit.id, DAILY, FRIDAY)).toBe(119);
  });

  it.each([0, 4, 5, 6])('counts 12 weeks of a habit on weekday %d', (weekday) => {
    const { store, habit } = createCompletedHabit({ type: 'weekdays', days: [weekday] }, 12 * 7);

    expect(getHabitStreak(store, habit.id, habit.schedule, FRIDAY)).toBe(12);
  });
});

describe('getHabitStatistics', () => {
  it('reflects a past day that was marked as not done', () => {
    const { store, habit } = createCompletedHabit(DAILY, 10);

    markHabitNotDone(store, habit.id, '2027-01-06');

    expect(getHabitStatistics(store, habit, FRIDAY)).toEqual({
      streak: 2,
      bestStreak: 7,
      completionRate: 0.9,
    });
  });
});
