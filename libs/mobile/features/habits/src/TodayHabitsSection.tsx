import { useAppNavigation, useLiveQuery, useToday } from '@covey/mobile/core';
import { accentColors, ListCard, ListRow, Section } from '@covey/mobile/ui';
import { calculateHabitProgress, listDailyHabits, type DailyHabit } from '@covey/storage';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { HabitCheckbox } from './list/HabitCheckbox';
import { StreakBadge } from './list/StreakBadge';
import { useCompletionText } from './list/useCompletionText';

const MAX_ROW_COUNT = 8;

function TodayHabitRow({ habit }: { habit: DailyHabit }): React.JSX.Element {
  const navigation = useAppNavigation();
  const completionText = useCompletionText(habit);

  return (
    <ListRow
      title={habit.name}
      subtitle={completionText}
      leadingControl={<HabitCheckbox habit={habit} />}
      trailing={<StreakBadge habit={habit} />}
      onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
    />
  );
}

function EmptyRow({ hasHabits }: { hasHabits: boolean }): React.JSX.Element {
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={hasHabits ? 'Nothing due today' : 'Add a habit'}
      subtitle={hasHabits ? 'Your habits fall on other days' : 'See what’s been done, and by whom'}
      icon={CircleCheck}
      iconColor={accentColors.emerald}
      hasChevron
      onPress={() => navigation.navigate(hasHabits ? 'Habits' : 'HabitForm')}
    />
  );
}

export function TodayHabitsSection(): React.JSX.Element {
  const navigation = useAppNavigation();
  const habits = useLiveQuery(listDailyHabits, useToday());
  const { dueCount, doneCount } = calculateHabitProgress(habits);
  const shownHabits = habits.filter(({ isDue }) => isDue).slice(0, MAX_ROW_COUNT);
  const hasHabits = habits.length > 0;
  const openHabits = (): void => navigation.navigate('Habits');
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all habits',
    onPress: openHabits,
  };

  return (
    <Section
      title="Today’s habits"
      detail={dueCount > 0 ? `${doneCount} of ${dueCount}` : undefined}
      action={hasHabits ? seeAllAction : undefined}
    >
      <ListCard dividerInset="checkbox">
        {dueCount === 0 && <EmptyRow hasHabits={hasHabits} />}
        {shownHabits.map((habit) => (
          <TodayHabitRow key={habit.id} habit={habit} />
        ))}
        {dueCount > MAX_ROW_COUNT && (
          <ListRow
            title={`${dueCount - MAX_ROW_COUNT} more today`}
            variant="action"
            hasChevron
            onPress={openHabits}
          />
        )}
      </ListCard>
    </Section>
  );
}
