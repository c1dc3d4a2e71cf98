import type { BackupPreview } from '@covey/backup';
import { formatCount, formatNumber, useDateFormatter, useMemberTerm } from '@covey/mobile/core';
import { accentColors, Card, Row, spacing, Stack, Text } from '@covey/mobile/ui';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';
import { SummaryRow } from '../SummaryRow';
import { listCategoryCounts } from './recordCategories';

export function BackupContentsCard({ preview }: { preview: BackupPreview }): React.JSX.Element {
  const memberTerm = useMemberTerm();
  const { formatDate, formatTime } = useDateFormatter();
  const counts = listCategoryCounts(preview.recordCounts, memberTerm, preview.attachmentCount);

  return (
    <Card gap="lg">
      <SummaryRow
        icon={ShieldCheck}
        color={accentColors.emerald}
        title={preview.systemName || 'Your backup'}
        detail={`${formatDate(preview.createdAt, 'long')}, ${formatTime(preview.createdAt)}`}
      />
      <Row isWrapping align="flex-start" style={styles.grid}>
        {counts.map(({ noun, count }, index) => (
          <Stack
            key={index}
            accessible
            role="group"
            aria-label={formatCount(count, noun)}
            style={styles.cell}
          >
            <Text
              variant="title"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {formatNumber(count)}
            </Text>
            <Text variant="caption" tone="textSecondary" maxFontSizeMultiplier={1.4}>
              {count === 1 ? noun.singular : noun.plural}
            </Text>
          </Stack>
        ))}
        {counts.length === 0 && (
          <Text variant="bodySmall" tone="textSecondary">
            This backup holds only your system’s settings.
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md },
  cell: { width: '33.3%', paddingRight: 2 },
});
