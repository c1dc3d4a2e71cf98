import { useAppNavigation } from '@covey/mobile/core';
import { ColorDot, ListRow, Stack } from '@covey/mobile/ui';
import type { DailyHabit } from '@covey/storage';
import { StyleSheet } from 'react-native';
import { useHabitDescription } from '../useHabitDescription';
import { HabitCheckbox } from './HabitCheckbox';
import { StreakBadge } from './StreakBadge';
import { useCompletionText } from './useCompletionText';
import { WeekStrip } from './WeekStrip';

export function HabitRow({ habit }: { habit: DailyHabit }): React.JSX.Element {
  const navigation = useAppNavigation();
  const description = useHabitDescription(habit);
  const rowProps = {
    title: habit.name,
    subtitle: useCompletionText(habit.completions) ?? description,
    trailing: <StreakBadge habit={habit} />,
    hasChevron: true,
    onPress: () => navigation.navigate('HabitDetail', { habitId: habit.id }),
  };

  if (habit.isDue) {
    return (
      <ListRow {...rowProps} variant="strong" leadingControl={<HabitCheckbox habit={habit} />}>
        <WeekStrip habit={habit} />
      </ListRow>
    );
  }
  return (
    <ListRow
      {...rowProps}
      leading={
        <Stack align="center" style={styles.dot}>
          <ColorDot color={habit.color} />
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ dot: { width: 26 } });
