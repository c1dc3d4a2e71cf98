import { BACKUP_FILE_EXTENSION } from '@covey/backup';
import { formatNumber } from '@covey/mobile/core';
import { accentColors, Card, IconTile, Row, Stack, Text } from '@covey/mobile/ui';
import FileLock from 'lucide-react-native/icons/file-lock';
import { StyleSheet } from 'react-native';

export interface BackupFileCardProps {
  fileName: string;
  byteLength: number;
}

function formatFileSize(byteLength: number): string {
  const kilobyteCount = Math.ceil(byteLength / 1000);
  if (kilobyteCount < 1000) return `${kilobyteCount} KB`;
  return `${formatNumber(Math.round(kilobyteCount / 100) / 10)} MB`;
}

export function BackupFileCard({ fileName, byteLength }: BackupFileCardProps): React.JSX.Element {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={FileLock} color={accentColors.sky} />
        <Stack isFlexible>
          <Text variant="bodySmall" weight="medium" numberOfLines={2}>
            {fileName.replace(BACKUP_FILE_EXTENSION, '')}
          </Text>
          <Text variant="caption" tone="textSecondary">
            {formatFileSize(byteLength)} · Encrypted
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'stretch' } });
