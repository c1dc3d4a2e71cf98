import type { SleepLog } from '@covey/domain';
import { useDateFormatter, useToday } from '@covey/mobile/core';
import { ListCardItem, SectionHeading, SectionList, spacing } from '@covey/mobile/ui';
import { StyleSheet } from 'react-native';
import { formatSectionTitle } from '../sleepText';
import { SleepAverageCard } from './SleepAverageCard';
import { SleepLogRow } from './SleepLogRow';

interface SleepLogListProps {
  sleepLogs: SleepLog[];
  onEndReached: () => void;
}

export function SleepLogList({ sleepLogs, onEndReached }: SleepLogListProps): React.JSX.Element {
  const today = useToday();
  const formatter = useDateFormatter();

  return (
    <SectionList
      items={sleepLogs}
      ListHeaderComponent={SleepAverageCard}
      ListHeaderComponentStyle={styles.header}
      getSectionKey={({ end }) => formatSectionTitle(end, today, formatter)}
      renderHeading={(title) => <SectionHeading title={title} />}
      renderRow={(sleepLog, position) => (
        <ListCardItem {...position} dividerInset="text">
          <SleepLogRow sleepLog={sleepLog} />
        </ListCardItem>
      )}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
