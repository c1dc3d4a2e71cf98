import {
  getLocalDate,
  listMonthWeeks,
  listWeekdays,
  parseLocalDate,
  type Habit,
} from '@covey/domain';
import { useDateFormatter, useLiveQuery, useToday } from '@covey/mobile/core';
import { Card, IconButton, Row, spacing, Stack, Text } from '@covey/mobile/ui';
import { listCompletedDates } from '@covey/storage';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { formatWeekday } from '../habitText';
import { CalendarDay } from './CalendarDay';

function getMonthStart(localDate: string, monthOffset: number): string {
  return getLocalDate(startOfMonth(addMonths(parseLocalDate(localDate), monthOffset)));
}

function WeekdayHeadings(): React.JSX.Element {
  const formatter = useDateFormatter();

  return (
    <Row aria-hidden style={styles.weekdays}>
      {listWeekdays(formatter.firstWeekday).map((weekday) => (
        <Stack key={weekday} isFlexible align="center">
          <Text variant="caption" tone="textSecondary" maxFontSizeMultiplier={1.4}>
            {formatWeekday(weekday, 'narrowWeekday', formatter)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

export function HabitCalendar({ habit }: { habit: Habit }): React.JSX.Element {
  const today = useToday();
  const { firstWeekday, formatDate } = useDateFormatter();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(today, monthOffset);
  const monthRange = { gte: monthStart, lt: getMonthStart(monthStart, 1) };
  const completedDates = useLiveQuery(listCompletedDates, habit.id, monthRange);

  const showMonth = (newOffset: number): void => {
    setMonthOffset(newOffset);
    AccessibilityInfo.announceForAccessibility(
      formatDate(getMonthStart(today, newOffset), 'monthYear'),
    );
  };

  return (
    <Card hasPadding={false} style={styles.card}>
      <Row gap="sm">
        <Text role="heading" variant="title" style={styles.title}>
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          onPress={() => showMonth(monthOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          isDisabled={monthOffset === 0}
          onPress={() => showMonth(monthOffset + 1)}
        />
      </Row>
      <WeekdayHeadings />
      {listMonthWeeks(monthStart, firstWeekday).map((week, weekIndex) => (
        <Row key={weekIndex}>
          {week.map((date, columnIndex) => (
            <Stack key={columnIndex} isFlexible>
              {date !== null && (
                <CalendarDay habit={habit} date={date} isDone={completedDates.includes(date)} />
              )}
            </Stack>
          ))}
        </Row>
      ))}
      <Text variant="caption" tone="textSecondary" style={styles.hint}>
        Tap a day to see or correct it.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  title: { flex: 1, paddingLeft: spacing.xs },
  weekdays: { paddingVertical: spacing.xs },
  hint: { padding: spacing.xs, paddingBottom: 0 },
});
