import { addLocalDays, type Habit } from '@covey/domain';
import { useLiveQuery, useToday } from '@covey/mobile/core';
import { listCompletedDates } from '@covey/storage';
import { daysInWeek } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import { SegmentBar } from './SegmentBar';

/** The last seven days, ending with today. */
export function WeekStrip({ habit }: { habit: Habit }): React.JSX.Element {
  const today = useToday();
  const firstDate = addLocalDays(today, 1 - daysInWeek);
  const completedDates = new Set(
    useLiveQuery(listCompletedDates, habit.id, { gte: firstDate, lte: today }),
  );
  const segments = Array.from({ length: daysInWeek }, (_, index) =>
    completedDates.has(addLocalDays(firstDate, index)),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Done on ${completedDates.size} of the last ${daysInWeek} days`}
      style={styles.strip}
    >
      <SegmentBar segments={segments} color={habit.color} height={6} />
    </View>
  );
}

const styles = StyleSheet.create({ strip: { maxWidth: 130, marginTop: 5 } });
