import { parseInput } from '../validation';
import { buildNewHabitInput, habitInputSchema } from './habitInput';

function parseHabit(values) {
  return parseInput(habitInputSchema, { ...buildNewHabitInput(0), name: 'Walk', ...values });
}

describe('habitInputSchema', () => {
  it('rejects a blank name', () => {
    expect(() => parseHabit({ name: ' ' })).toThrow('Enter a name.');
  });

  it('rejects a weekday schedule without days', () => {
    expect(() => parseHabit({ schedule: { type: 'weekdays', days: [] } })).toThrow(
      'Choose at least one day.',
    );
  });

  it('sorts the chosen weekdays', () => {
    const { schedule } = parseHabit({ schedule: { type: 'weekdays', days: [5, 0, 3] } });

    expect(schedule.days).toEqual([0, 3, 5]);
  });

  it('converts all seven weekdays to a daily schedule', () => {
    const { schedule } = parseHabit({
      schedule: { type: 'weekdays', days: [0, 1, 2, 3, 4, 5, 6] },
    });

    expect(schedule).toEqual({ type: 'daily', days: [] });
  });
});
