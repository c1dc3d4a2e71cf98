import { formatTimeAgo, useAppNavigation, useDeviceSetting, useNow } from '@covey/mobile/core';
import { ListRow } from '@covey/mobile/ui';
import Archive from 'lucide-react-native/icons/archive';

export function BackupRow(): React.JSX.Element {
  const navigation = useAppNavigation();
  const now = useNow();
  const [lastBackupAt] = useDeviceSetting('lastBackupAt');

  return (
    <ListRow
      title="Backup"
      icon={Archive}
      value={lastBackupAt === null ? 'None yet' : formatTimeAgo(lastBackupAt, now)}
      hasChevron
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
