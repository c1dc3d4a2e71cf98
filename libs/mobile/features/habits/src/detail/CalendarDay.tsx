import { isHabitDue, parseLocalDate, type Habit } from '@covey/domain';
import { formatNumber, useDateFormatter, useToday } from '@covey/mobile/core';
import { radius, Text, Touchable, useColorTones, useOpenSheet, useTheme } from '@covey/mobile/ui';
import { StyleSheet, View } from 'react-native';
import { HabitDaySheet } from './HabitDaySheet';

interface CalendarDayProps {
  habit: Habit;
  date: string;
  isDone: boolean;
}

function formatDayStatus({ habit, date, isDone }: CalendarDayProps): string {
  if (isDone) return 'done';
  return isHabitDue(habit.schedule, date) ? 'not done' : 'not scheduled';
}

export function CalendarDay(props: CalendarDayProps): React.JSX.Element {
  const { habit, date, isDone } = props;
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const tones = useColorTones(habit.color);
  const openSheet = useOpenSheet();
  const { colors } = useTheme();
  const isFuture = date > today;
  // A ring in the habit's color could be mistaken for a completion.
  const todayBorderColor = isDone ? tones.solid : colors.outline;

  return (
    <Touchable
      role="button"
      aria-label={`${formatDate(date, 'weekdayDayMonth')}, ${formatDayStatus(props)}`}
      isDisabled={isFuture}
      onPress={() => openSheet(<HabitDaySheet habit={habit} date={date} />)}
      style={[styles.target, isFuture && styles.future]}
    >
      <View
        style={[
          styles.day,
          isDone && { backgroundColor: tones.strongTint },
          date === today && { borderWidth: 2, borderColor: todayBorderColor },
        ]}
      >
        <Text
          variant="bodySmall"
          weight={isDone ? 'semibold' : 'regular'}
          tone="textSecondary"
          color={isDone ? tones.text : undefined}
          maxFontSizeMultiplier={1.4}
        >
          {formatNumber(parseLocalDate(date).getDate())}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 3, borderRadius: radius.card },
  future: { opacity: 0.45 },
  day: { height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
