import { isWithinReminderInterval } from '@covey/backup';
import { formatTimeAgo, useDateFormatter, useDeviceSetting, useNow } from '@covey/mobile/core';
import { accentColors, SummaryRow } from '@covey/mobile/ui';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

export function LastBackupSummary(): React.JSX.Element {
  const now = useNow();
  const { formatDayAndTime } = useDateFormatter();
  const [lastBackupAt] = useDeviceSetting('lastBackupAt');
  const appearance = isWithinReminderInterval(lastBackupAt, now)
    ? { icon: ShieldCheck, color: accentColors.emerald }
    : { icon: ShieldAlert, color: accentColors.amber };

  return lastBackupAt === null ? (
    <SummaryRow
      {...appearance}
      title="No backup yet"
      detail="Keep one in case you lose this phone"
    />
  ) : (
    <SummaryRow
      {...appearance}
      title={`Backed up ${formatTimeAgo(lastBackupAt, now)}`}
      detail={formatDayAndTime(lastBackupAt, now)}
    />
  );
}
