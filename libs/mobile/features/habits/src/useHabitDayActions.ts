import type { Habit } from '@covey/domain';
import { useDeviceServices } from '@covey/mobile/core';
import { useCommand, useShowSnackbar } from '@covey/mobile/ui';
import { markHabitDone, markHabitNotDone } from '@covey/storage';

interface HabitDayActions {
  markDone: () => void;
  markNotDone: () => void;
}

export function useHabitDayActions(habit: Habit, date: string): HabitDayActions {
  const { haptics } = useDeviceServices();
  const runCommand = useCommand();
  const showSnackbar = useShowSnackbar();

  return {
    markDone: () => {
      if (!runCommand((store) => markHabitDone(store, habit.id, date))) return;
      haptics.playFeedback('success');
      // Undoing an earlier uncheck now would record the day twice.
      showSnackbar(null);
    },
    markNotDone: () => {
      runCommand((store) => markHabitNotDone(store, habit.id, date), {
        undoMessage: `${habit.name} unchecked`,
      });
    },
  };
}
