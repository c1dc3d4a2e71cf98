import { buildNewHabitInput } from '@covey/domain';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { deleteRecord } from '../records';
import { markHabitDone } from './completionCommands';
import { createHabit, updateHabit } from './habitCommands';
import { getHabit, getHabitInput, listDayCompletions } from './habitQueries';

describe('updateHabit', () => {
  it('keeps a field that changed while the form was open', () => {
    const store = createTestStore();
    const { id } = createHabit(store, { ...buildNewHabitInput(0), name: 'Walk' });
    const baseline = getHabitInput(store, id);
    store.updateRecord('Habit', id, { color: '#123456' });

    updateHabit(store, id, { ...baseline, name: 'Walk outside' }, baseline);

    expect(getHabit(store, id)).toMatchObject({ name: 'Walk outside', color: '#123456' });
  });

  it('restores the completions of a habit that was deleted while the form was open', () => {
    const store = createTestStore();
    const { id } = createHabit(store, { ...buildNewHabitInput(0), name: 'Walk' });
    markHabitDone(store, id, '2027-01-07');
    const baseline = getHabitInput(store, id);
    deleteRecord(store, 'Habit', id);

    updateHabit(store, id, { ...baseline, name: 'Walk outside' }, baseline);

    expect(listDayCompletions(store, id, '2027-01-07')).toHaveLength(1);
  });
});
