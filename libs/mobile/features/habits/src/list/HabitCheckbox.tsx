import { useToday } from '@covey/mobile/core';
import { Checkbox, useDoubleTapGuard } from '@covey/mobile/ui';
import type { DailyHabit } from '@covey/storage';
import { useHabitDayActions } from '../useHabitDayActions';

export function HabitCheckbox({ habit }: { habit: DailyHabit }): React.JSX.Element {
  const { markDayDone, markDayNotDone } = useHabitDayActions(habit, useToday());
  const isDone = habit.completions.length > 0;
  const toggleCompletion = useDoubleTapGuard(isDone ? markDayNotDone : markDayDone);

  return (
    <Checkbox
      label={habit.name}
      color={habit.color}
      isChecked={isDone}
      onChange={toggleCompletion}
    />
  );
}
