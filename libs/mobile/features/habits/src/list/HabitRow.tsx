import { useAppNavigation } from '@covey/mobile/core';
import { ColorDot, ListRow, Stack } from '@covey/mobile/ui';
import type { DailyHabit } from '@covey/storage';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useHabitDescription } from '../useHabitDescription';
import { HabitCheckbox } from './HabitCheckbox';
import { StreakBadge } from './StreakBadge';
import { useCompletionText } from './useCompletionText';
import { WeekStrip } from './WeekStrip';

/** In a narrower window, or with larger text, the name needs the width of the chevron. */
const MIN_WIDTH_WITH_CHEVRON = 360;

export function HabitRow({ habit }: { habit: DailyHabit }): React.JSX.Element {
  const navigation = useAppNavigation();
  const description = useHabitDescription(habit);
  const { width, fontScale } = useWindowDimensions();
  const rowProps = {
    title: habit.name,
    subtitle: useCompletionText(habit) ?? description,
    trailing: <StreakBadge habit={habit} />,
    hasChevron: width / fontScale >= MIN_WIDTH_WITH_CHEVRON,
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
