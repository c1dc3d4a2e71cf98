import { getLocalDatesRange } from '@covey/domain';
import { useDateFormatter, useLiveQuery } from '@covey/mobile/core';
import { Notice, spacing } from '@covey/mobile/ui';
import { listFrontSpans } from '@covey/storage';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { StyleSheet, View } from 'react-native';

interface PastDateNoticeProps {
  date: string;
  onReturn: () => void;
}

export function PastDateNotice({ date, onReturn }: PastDateNoticeProps): React.JSX.Element {
  const dateText = useDateFormatter().formatDate(date, 'long');
  const hasSessions = useLiveQuery(listFrontSpans, getLocalDatesRange(date)).length > 0;

  return (
    <View style={styles.notice}>
      <Notice
        icon={CalendarDays}
        message={
          hasSessions ? `Showing ${dateText} and earlier.` : `Nothing was recorded on ${dateText}.`
        }
        action={{ label: 'Back to today', onPress: onReturn }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: spacing.sm } });
