import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { markHabitDone } from './completionCommands';
import { calculateHabitProgress, listDailyHabits, listRecentCompletions } from './habitQueries';

const FRIDAY = '2027-01-08';
const SUNDAYS = { type: 'weekdays', days: [0] };

describe('listDailyHabits', () => {
  it('lists due habits first, in creation order, whether or not they are done', () => {
    const store = createTestStore();
    insertTestRecord(store, 'Habit', {
      name: 'Plants',
      createdAt: '2027-01-01T00:00:00.000Z',
      schedule: SUNDAYS,
    });
    insertTestRecord(store, 'Habit', { name: 'Walk', createdAt: '2027-01-03T00:00:00.000Z' });
    const meds = insertTestRecord(store, 'Habit', {
      name: 'Meds',
      createdAt: '2027-01-02T00:00:00.000Z',
    });
    markHabitDone(store, meds.id, FRIDAY);

    expect(listDailyHabits(store, FRIDAY).map(({ name }) => name)).toEqual([
      'Meds',
      'Walk',
      'Plants',
    ]);
  });
});

describe('calculateHabitProgress', () => {
  it('counts only due habits', () => {
    const store = createTestStore();
    insertTestRecord(store, 'Habit');
    markHabitDone(store, insertTestRecord(store, 'Habit').id, FRIDAY);
    markHabitDone(store, insertTestRecord(store, 'Habit', { schedule: SUNDAYS }).id, FRIDAY);

    expect(calculateHabitProgress(listDailyHabits(store, FRIDAY))).toEqual({
      dueCount: 2,
      doneCount: 1,
    });
  });
});

describe('listRecentCompletions', () => {
  it('returns the latest dates, regardless of insertion order', () => {
    const store = createTestStore();
    const { id } = insertTestRecord(store, 'Habit');
    for (const date of ['2027-01-07', FRIDAY, '2026-12-31']) markHabitDone(store, id, date);

    expect(listRecentCompletions(store, id, 2).map(({ date }) => date)).toEqual([
      FRIDAY,
      '2027-01-07',
    ]);
  });
});
