import { isBackupReminderDue } from '@covey/backup';
import { formatTimeAgo, useAppNavigation, useDeviceSetting, useNow } from '@covey/mobile/core';
import { accentColors, IconButton, ListCard, ListRow } from '@covey/mobile/ui';
import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';

export function BackupReminderCard(): React.JSX.Element | null {
  const navigation = useAppNavigation();
  const now = useNow();
  const [onboardedAt] = useDeviceSetting('onboardedAt');
  const [lastBackupAt] = useDeviceSetting('lastBackupAt');
  const [dismissedAt, setDismissedAt] = useDeviceSetting('backupReminderDismissedAt');

  if (!isBackupReminderDue({ onboardedAt, lastBackupAt, dismissedAt }, now)) return null;
  return (
    <ListCard>
      <ListRow
        title="Time for a backup"
        subtitle={
          lastBackupAt === null
            ? 'In case you ever lose this phone'
            : `The last one was ${formatTimeAgo(lastBackupAt, now)}`
        }
        variant="strong"
        icon={Archive}
        iconColor={accentColors.amber}
        trailingControl={
          <IconButton
            icon={X}
            label="Dismiss for 30 days"
            variant="plain"
            onPress={() => setDismissedAt(now.toISOString())}
          />
        }
        onPress={() => navigation.navigate('Backup')}
      />
    </ListCard>
  );
}
