import { buildNewHabitInput } from '@covey/domain';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { createHabit, updateHabit } from './habitCommands';
import { getHabit, getHabitInput } from './habitQueries';

describe('updateHabit', () => {
  it('keeps a field that changed while the form was open', () => {
    const store = createTestStore();
    const { id } = createHabit(store, { ...buildNewHabitInput(0), name: 'Walk' });
    const baseline = getHabitInput(store, id);
    store.updateRecord('Habit', id, { color: '#123456' });

    updateHabit(store, id, { ...baseline, name: 'Walk outside' }, baseline);

    expect(getHabit(store, id)).toMatchObject({ name: 'Walk outside', color: '#123456' });
  });
});
