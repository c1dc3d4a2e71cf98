import type { BackupPreview } from '@covey/backup';
import { useDateFormatter, useMemberTerm } from '@covey/mobile/core';
import { accentColors, Card, CountGrid, SummaryRow, Text } from '@covey/mobile/ui';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { listBackupCounts } from './listBackupCounts';

export function BackupContentsCard({ preview }: { preview: BackupPreview }): React.JSX.Element {
  const memberTerm = useMemberTerm();
  const { formatDate, formatTime } = useDateFormatter();
  const counts = listBackupCounts(preview.recordCounts, memberTerm, preview.attachmentCount);

  return (
    <Card gap="lg">
      <SummaryRow
        icon={ShieldCheck}
        color={accentColors.emerald}
        title={preview.systemName || 'Your backup'}
        detail={`${formatDate(preview.createdAt, 'long')}, ${formatTime(preview.createdAt)}`}
      />
      {counts.length > 0 ? (
        <CountGrid counts={counts} />
      ) : (
        <Text variant="bodySmall" tone="textSecondary">
          This backup holds only your system’s settings.
        </Text>
      )}
    </Card>
  );
}
