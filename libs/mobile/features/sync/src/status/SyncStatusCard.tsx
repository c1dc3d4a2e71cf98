import { formatCount, formatTimeAgo, useLiveQuery, useNow } from '@covey/mobile/core';
import { Card, Chip, IconTile, ProgressBar, Row, Stack, Text } from '@covey/mobile/ui';
import { countPendingChanges } from '@covey/storage';
import { StyleSheet } from 'react-native';
import { useSyncService, useSyncStatus } from '../SyncProvider';
import { getStatusAppearance } from './getStatusAppearance';

const PROGRESS_LABELS = { download: 'Receiving changes', upload: 'Sending changes' };

export function SyncStatusCard({
  lastSyncedAt,
}: {
  lastSyncedAt: number | null;
}): React.JSX.Element {
  const service = useSyncService();
  const status = useSyncStatus();
  const now = useNow();
  const pendingCount = useLiveQuery(countPendingChanges);
  const { title, ...tileProps } = getStatusAppearance(status);
  const progress = status.name === 'syncing' ? status.progress : null;
  const canRetry = status.name === 'offline' || status.name === 'error';

  return (
    <Card gap="md" testID="sync-status">
      <Row gap="md" isWrapping>
        <IconTile {...tileProps} size={48} />
        <Stack style={styles.summary}>
          <Text role="heading" aria-live="polite" variant="title">
            {title}
          </Text>
          <Text variant="bodySmall" tone="textSecondary">
            {pendingCount === 0 ? 'No changes' : formatCount(pendingCount, 'change')} waiting
          </Text>
          <Text variant="caption" tone="textSecondary">
            {lastSyncedAt === null
              ? 'Not synced yet'
              : `Last synced ${formatTimeAgo(lastSyncedAt, now)}`}
          </Text>
        </Stack>
        {canRetry && <Chip label="Retry" onPress={() => service.restartEngine()} />}
      </Row>
      {progress !== null && (
        <Stack gap="xs">
          <ProgressBar
            fraction={progress.completedFraction}
            label={PROGRESS_LABELS[progress.direction]}
          />
          <Text aria-hidden variant="caption" tone="textSecondary">
            {PROGRESS_LABELS[progress.direction]}
          </Text>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
