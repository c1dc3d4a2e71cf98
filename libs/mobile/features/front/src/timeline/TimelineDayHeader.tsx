import { addLocalDays, HOURS_IN_DAY, listFrontDurations, listSwitchTimes } from '@covey/domain';
import {
  formatCount,
  formatDuration,
  useDateFormatter,
  useNow,
  useToday,
} from '@covey/mobile/core';
import { FrontBar } from '@covey/mobile/member-ui';
import { ListCardItem, SectionHeading, spacing, Stack } from '@covey/mobile/ui';
import type { TimelineDayItem } from '@covey/storage';
import { StyleSheet, View } from 'react-native';
import { HourAxis } from '../HourAxis';
import { SWITCH_NOUN } from '../switchNoun';

interface TimelineDayHeaderProps {
  day: TimelineDayItem;
  /** One member's history shows their time in front instead of the switch count. */
  isForMember: boolean;
}

function useDayTitle(date: string): string {
  const today = useToday();
  const { formatDay, formatDate } = useDateFormatter();
  if (date === today || date === addLocalDays(today, -1)) return formatDay(date, today);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return `${formatDate(date, 'shortWeekday')} ${formatDate(date, isThisYear ? 'dayMonth' : 'medium')}`;
}

export function TimelineDayHeader({ day, isForMember }: TimelineDayHeaderProps): React.JSX.Element {
  const now = useNow();
  const { formatHour } = useDateFormatter();
  const title = useDayTitle(day.date);
  const { spans, range } = day;
  const detail = isForMember
    ? formatDuration(listFrontDurations(spans, range, now)[0]?.durationMs ?? 0)
    : formatCount(listSwitchTimes(spans, range).length, SWITCH_NOUN);

  return (
    <View style={styles.day}>
      <SectionHeading title={title} detail={detail} />
      <ListCardItem isFirst isLast={day.isLastOfDay}>
        <Stack gap="sm" style={styles.chart}>
          <FrontBar spans={spans} range={range} height={18} />
          <HourAxis range={range} endLabel={formatHour(HOURS_IN_DAY)} />
        </Stack>
      </ListCardItem>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.md },
  chart: { padding: spacing.lg, paddingBottom: 10 },
});
