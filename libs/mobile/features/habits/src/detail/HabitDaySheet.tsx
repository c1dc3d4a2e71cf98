import { isHabitDue, type Habit } from '@covey/domain';
import { useDateFormatter, useLiveQuery } from '@covey/mobile/core';
import { Button, Notice, Sheet, useCloseSheet, useDoubleTapGuard } from '@covey/mobile/ui';
import { getHabit, listDayCompletions } from '@covey/storage';
import { useEffect } from 'react';
import { useHabitDayActions } from '../useHabitDayActions';
import { CompletionFields } from './CompletionFields';

export function HabitDaySheet({ habit, date }: { habit: Habit; date: string }): React.JSX.Element {
  const { formatDate } = useDateFormatter();
  const closeSheet = useCloseSheet();
  const { markDayDone, markDayNotDone } = useHabitDayActions(habit, date);
  const completions = useLiveQuery(listDayCompletions, habit.id, date);
  const isDone = completions.length > 0;
  // The sheet would cover the snackbar's Undo, so it closes first.
  const toggleCompletion = useDoubleTapGuard(
    isDone ? () => closeSheet(markDayNotDone) : markDayDone,
  );
  const notDoneMessage = isHabitDue(habit.schedule, date)
    ? `${habit.name} isn’t checked off for this day.`
    : `${habit.name} isn’t scheduled for this day, so it won’t affect the streak.`;

  // A deletion on another device also deletes the completions, so the day would appear not done.
  const isHabitDeleted = useLiveQuery(getHabit, habit.id) === null;
  useEffect(() => {
    if (isHabitDeleted) closeSheet();
  }, [isHabitDeleted, closeSheet]);

  return (
    <Sheet
      title={formatDate(date, 'weekdayDayMonth')}
      message={isDone ? undefined : notDoneMessage}
      footer={
        <>
          <Button
            label={isDone ? 'Mark as not done' : 'Mark as done'}
            variant={isDone ? 'secondary' : 'primary'}
            onPress={toggleCompletion}
          />
          <Button label="Close" variant="tonal" onPress={() => closeSheet()} />
        </>
      }
    >
      {isDone && <Notice kind="success" message={`${habit.name}: done`} />}
      {completions.map((completion) => (
        <CompletionFields key={completion.id} completion={completion} />
      ))}
    </Sheet>
  );
}
