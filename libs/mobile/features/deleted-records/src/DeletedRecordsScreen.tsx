import { DELETED_RECORD_RETENTION_DAYS } from '@covey/domain';
import { useDateFormatter, usePagedQuery, useToday } from '@covey/mobile/core';
import {
  EmptyState,
  ListCardItem,
  Screen,
  SectionHeading,
  SectionList,
  spacing,
  Text,
} from '@covey/mobile/ui';
import { listDeletedRecords } from '@covey/storage';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet } from 'react-native';
import { DeletedRecordRow } from './DeletedRecordRow';
import { formatDaysLeft, getDeletionDate } from './retention';

const EXPLANATION = `Whatever anyone deletes can be restored here for ${DELETED_RECORD_RETENTION_DAYS} days. After that it’s gone for good.`;

export function DeletedRecordsScreen(): React.JSX.Element {
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const { records, loadNextPage } = usePagedQuery(listDeletedRecords);

  return (
    <Screen title="Recently deleted">
      {records.length === 0 ? (
        <EmptyState
          icon={Trash2}
          sideIcons={[RotateCcw, Clock]}
          title="Nothing to restore"
          message={EXPLANATION}
        />
      ) : (
        <SectionList
          items={records}
          getSectionKey={getDeletionDate}
          ListHeaderComponent={
            <Text variant="bodySmall" tone="textSecondary" style={styles.explanation}>
              {EXPLANATION}
            </Text>
          }
          renderHeading={(date) => (
            <SectionHeading
              title={`Deleted ${formatDay(date, today)}`}
              detail={formatDaysLeft(date, today)}
            />
          )}
          renderRow={(record, position) => (
            <ListCardItem {...position}>
              <DeletedRecordRow record={record} />
            </ListCardItem>
          )}
          onEndReached={loadNextPage}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ explanation: { paddingBottom: spacing.md } });
