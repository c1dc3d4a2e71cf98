import {
  assertCompletionTime,
  getHabitCompletionId,
  getLocalDate,
  getRecordFields,
  parseHlc,
  selectCompletionMemberId,
  ValidationError,
  type FieldsOf,
  type Habit,
  type HabitCompletion,
} from '@covey/domain';
import { listFronterIds } from '../front';
import { getMemberSummaries } from '../members';
import { deleteRecord, deleteRecordForever, type RecordStore } from '../records';
import { getHabit, listDayCompletions } from './habitQueries';

function createCompletion(store: RecordStore, fields: FieldsOf<'HabitCompletion'>): void {
  const id = getHabitCompletionId(fields.habitId, fields.date, fields.memberId);
  store.createRecord('HabitCompletion', fields, id);
}

function requireHabit(store: RecordStore, habitId: string): Habit {
  const habit = getHabit(store, habitId);
  if (habit === null) throw new ValidationError('This habit was deleted.');
  return habit;
}

function requireCompletion(store: RecordStore, completionId: string): HabitCompletion {
  const completion = store.getRecord('HabitCompletion', completionId);
  if (completion === null) throw new ValidationError('This entry was removed on another device.');
  return completion;
}

/**
 * Marks `date` as done, unless it already is. Today's completion gets the current fronter and time.
 * A past day's gets neither, because they are unknown.
 */
export function markHabitDone(store: RecordStore, habitId: string, date: string): void {
  const now = store.getNow();
  const today = getLocalDate(now);
  const habit = requireHabit(store, habitId);
  if (date > today) throw new ValidationError('That day hasn’t happened yet.');
  if (listDayCompletions(store, habitId, date).length > 0) return;

  if (date < today) {
    createCompletion(store, { habitId, date, memberId: null, completedAt: null });
    return;
  }
  const fronters = getMemberSummaries(store, listFronterIds(store));
  const memberId = selectCompletionMemberId(fronters, habit.assignedMemberIds);
  createCompletion(store, { habitId, date, memberId, completedAt: now.toISOString() });
}

/** Deletes every completion of `date`, regardless of its `memberId`. */
export function markHabitNotDone(store: RecordStore, habitId: string, date: string): void {
  store.runTransaction(() => {
    for (const { id } of listDayCompletions(store, habitId, date)) {
      deleteRecord(store, 'HabitCompletion', id);
    }
  });
}

/**
 * Undoes `markHabitNotDone`. A later check on this device is replaced, because it would record the
 * same event twice. A completion from another device is a separate event, and is kept.
 */
export function restoreDayCompletions(
  store: RecordStore,
  completions: readonly HabitCompletion[],
): void {
  if (completions[0] === undefined) return;
  const { habitId, date } = completions[0];
  requireHabit(store, habitId);

  store.runTransaction(() => {
    for (const { id, hlc } of listDayCompletions(store, habitId, date)) {
      if (parseHlc(hlc).nodeId === store.nodeId) deleteRecord(store, 'HabitCompletion', id);
    }
    for (const completion of completions) {
      createCompletion(store, getRecordFields<'HabitCompletion'>(completion));
    }
  });
}

/**
 * The member is part of the id, so this replaces the record and keeps its time. If `memberId` has
 * a completion with the same time, as after corrections on two devices, the two become one.
 */
export function setCompletionMember(
  store: RecordStore,
  completionId: string,
  memberId: string | null,
): void {
  const completion = requireCompletion(store, completionId);
  if (completion.memberId === memberId) return;

  const { habitId, date, completedAt } = completion;
  const existingId = getHabitCompletionId(habitId, date, memberId);
  const existingCompletion = store.getRecord('HabitCompletion', existingId);
  if (existingCompletion !== null && existingCompletion.completedAt !== completedAt) {
    throw new ValidationError('This day already has an entry for them.');
  }
  store.runTransaction(() => {
    deleteRecordForever(store, 'HabitCompletion', completionId);
    createCompletion(store, { habitId, date, memberId, completedAt });
  });
}

export function setCompletionTime(
  store: RecordStore,
  completionId: string,
  completedAt: string | null,
): void {
  const { date } = requireCompletion(store, completionId);
  if (completedAt !== null) assertCompletionTime(completedAt, date, store.getNow());
  store.updateRecord('HabitCompletion', completionId, { completedAt });
}
