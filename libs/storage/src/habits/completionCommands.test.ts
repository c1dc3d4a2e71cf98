import { getHabitCompletionId } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore, TestClock } from '@covey/test/storage/createTestStore';
import { deleteRecord } from '../records';
import {
  markHabitDone,
  markHabitNotDone,
  restoreDayCompletions,
  setCompletionMember,
  setCompletionTime,
} from './completionCommands';
import { listDayCompletions } from './habitQueries';

const TODAY = '2027-01-08';
const YESTERDAY = '2027-01-07';
const MORNING = '2027-01-08T08:45:00.000Z';
const AFTERNOON = '2027-01-08T15:00:00.000Z';

let clock, store, habit, atlas, bee;

beforeEach(() => {
  clock = new TestClock(MORNING);
  store = createTestStore(clock);
  habit = insertTestRecord(store, 'Habit');
  atlas = insertTestRecord(store, 'Member');
  bee = insertTestRecord(store, 'Member');
});

function insertCompletion(memberId, completedAt = MORNING) {
  const id = getHabitCompletionId(habit.id, TODAY, memberId);
  return insertTestRecord(store, 'HabitCompletion', {
    id,
    habitId: habit.id,
    date: TODAY,
    memberId,
    completedAt,
  });
}

function listCompletions(date = TODAY) {
  return listDayCompletions(store, habit.id, date);
}

describe('markHabitDone', () => {
  it('stores the fronter and the current time for today', () => {
    insertTestRecord(store, 'FrontSession', { memberId: atlas.id });

    markHabitDone(store, habit.id, TODAY);

    expect(listCompletions()).toMatchObject([{ memberId: atlas.id, completedAt: MORNING }]);
  });

  it('stores no member when nobody is fronting', () => {
    markHabitDone(store, habit.id, TODAY);

    expect(listCompletions()).toMatchObject([{ memberId: null, completedAt: MORNING }]);
  });

  it('stores neither a member nor a time for a past day', () => {
    insertTestRecord(store, 'FrontSession', { memberId: atlas.id });

    markHabitDone(store, habit.id, YESTERDAY);

    expect(listCompletions(YESTERDAY)).toMatchObject([{ memberId: null, completedAt: null }]);
  });

  it('derives the id from the habit, the date and the member', () => {
    markHabitDone(store, habit.id, TODAY);

    expect(listCompletions()).toMatchObject([{ id: getHabitCompletionId(habit.id, TODAY, null) }]);
  });

  it('leaves a day that is already done unchanged', () => {
    const completion = insertCompletion(bee.id);

    markHabitDone(store, habit.id, TODAY);

    expect(listCompletions()).toEqual([completion]);
  });

  it('stores the new time when an unchecked day is checked again', () => {
    markHabitDone(store, habit.id, TODAY);
    markHabitNotDone(store, habit.id, TODAY);
    clock.setTime(AFTERNOON);

    markHabitDone(store, habit.id, TODAY);

    expect(listCompletions()).toMatchObject([{ completedAt: AFTERNOON }]);
  });

  it('rejects the next date until local midnight', () => {
    setTimeZone('Pacific/Auckland');
    clock.setTime('2027-01-08T23:59:59+13:00');

    expect(() => markHabitDone(store, habit.id, '2027-01-09')).toThrow('hasn’t happened yet');
  });

  it('treats the next date as today from local midnight', () => {
    setTimeZone('Pacific/Auckland');
    clock.setTime('2027-01-09T00:00:00+13:00');

    markHabitDone(store, habit.id, '2027-01-09');

    expect(listCompletions('2027-01-09')).toMatchObject([
      { completedAt: '2027-01-08T11:00:00.000Z' },
    ]);
  });

  it('rejects a deleted habit', () => {
    deleteRecord(store, 'Habit', habit.id);

    expect(() => markHabitDone(store, habit.id, TODAY)).toThrow('This habit was deleted.');
  });
});

describe('markHabitNotDone', () => {
  it('deletes the completions of every member', () => {
    insertCompletion(atlas.id);
    insertCompletion(bee.id);

    markHabitNotDone(store, habit.id, TODAY);

    expect(listCompletions()).toEqual([]);
  });
});

describe('restoreDayCompletions', () => {
  it('replaces a later check with the original member and time', () => {
    const completion = insertCompletion(atlas.id);
    clock.setTime(AFTERNOON);
    markHabitNotDone(store, habit.id, TODAY);
    markHabitDone(store, habit.id, TODAY);

    restoreDayCompletions(store, [completion]);

    expect(listCompletions()).toMatchObject([{ memberId: atlas.id, completedAt: MORNING }]);
  });

  it('rejects a deleted habit', () => {
    const completion = insertCompletion(atlas.id);
    markHabitNotDone(store, habit.id, TODAY);
    deleteRecord(store, 'Habit', habit.id);

    expect(() => restoreDayCompletions(store, [completion])).toThrow('This habit was deleted.');
  });
});

describe('setCompletionMember', () => {
  it('moves the completion to the id of the new member and keeps its time', () => {
    const { id } = insertCompletion(atlas.id);
    clock.setTime(AFTERNOON);

    setCompletionMember(store, id, bee.id);

    expect(listCompletions()).toMatchObject([
      { id: getHabitCompletionId(habit.id, TODAY, bee.id), memberId: bee.id, completedAt: MORNING },
    ]);
  });

  it('can change back to the previous member', () => {
    setCompletionMember(store, insertCompletion(atlas.id).id, bee.id);

    setCompletionMember(store, listCompletions()[0].id, atlas.id);

    expect(listCompletions()).toMatchObject([{ memberId: atlas.id, completedAt: MORNING }]);
  });

  it('does not overwrite another completion of the same day', () => {
    const { id } = insertCompletion(atlas.id);
    insertCompletion(bee.id, AFTERNOON);

    expect(() => setCompletionMember(store, id, bee.id)).toThrow('already has an entry');
  });
});

describe('setCompletionTime', () => {
  it.each(['2027-01-08T07:00:00.000Z', null])('stores %s', (completedAt) => {
    setCompletionTime(store, insertCompletion(atlas.id).id, completedAt);

    expect(listCompletions()).toMatchObject([{ completedAt }]);
  });

  it('rejects a time on another date', () => {
    const { id } = insertCompletion(atlas.id);

    expect(() => setCompletionTime(store, id, '2027-01-07T08:00:00.000Z')).toThrow('on that day');
  });

  it('rejects a future time', () => {
    const { id } = insertCompletion(atlas.id);

    expect(() => setCompletionTime(store, id, AFTERNOON)).toThrow('hasn’t happened yet');
  });
});
