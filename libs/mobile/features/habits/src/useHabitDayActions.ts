import type { Habit } from '@covey/domain';
import { useDeviceServices, useRecordStore } from '@covey/mobile/core';
import { useCommand, useShowSnackbar } from '@covey/mobile/ui';
import {
  listDayCompletions,
  markHabitDone,
  markHabitNotDone,
  restoreDayCompletions,
} from '@covey/storage';

interface HabitDayActions {
  markDayDone: () => void;
  markDayNotDone: () => void;
}

export function useHabitDayActions(habit: Habit, date: string): HabitDayActions {
  const { haptics } = useDeviceServices();
  const reader = useRecordStore();
  const runCommand = useCommand();
  const showSnackbar = useShowSnackbar();

  const markDayDone = (): void => {
    if (!runCommand((store) => markHabitDone(store, habit.id, date))) return;
    haptics.playFeedback('success');
  };

  const markDayNotDone = (): void => {
    const completions = listDayCompletions(reader, habit.id, date);
    if (!runCommand((store) => markHabitNotDone(store, habit.id, date))) return;
    const restoreDay = (): boolean =>
      runCommand((store) => restoreDayCompletions(store, completions));
    showSnackbar({
      message: `${habit.name} unchecked`,
      action: { label: 'Undo', onPress: restoreDay },
    });
  };

  return { markDayDone, markDayNotDone };
}
