import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { addMinutes } from 'date-fns/addMinutes';
import { deleteRecord } from '../records';
import { getReminderPlan } from './getReminderPlan';

const NOW = new Date('2027-01-08T12:00:00.000Z');

let store;

function insertReminder(minutesAhead) {
  return insertTestRecord(store, 'Note', { remindAt: addMinutes(NOW, minutesAhead).toISOString() })
    .id;
}

beforeEach(() => {
  store = createTestStore();
});

it('schedules only the nearest 50 reminders', () => {
  const noteIds = Array.from({ length: 51 }, (_, index) => insertReminder(index + 1));

  const { remindersToSchedule } = getReminderPlan(store, [], NOW);

  expect(remindersToSchedule.map(({ noteId }) => noteId)).toEqual(noteIds.slice(0, 50));
});

it('cancels the reminder of a deleted note', () => {
  const noteId = insertReminder(30);
  deleteRecord(store, 'Note', noteId);

  expect(getReminderPlan(store, [noteId], NOW).noteIdsToCancel).toEqual([noteId]);
});

it('cancels a reminder whose time was cleared', () => {
  const noteId = insertReminder(30);
  store.updateRecord('Note', noteId, { remindAt: null });

  expect(getReminderPlan(store, [noteId], NOW).noteIdsToCancel).toEqual([noteId]);
});

it('leaves a due reminder that the system has not yet delivered', () => {
  const noteId = insertReminder(-10);

  expect(getReminderPlan(store, [noteId], NOW)).toEqual({
    remindersToSchedule: [],
    noteIdsToCancel: [],
  });
});
