import { accentColors } from '@covey/mobile/ui';
import type { SyncStatus } from '@covey/sync';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { SYNC_ERROR_TEXTS } from './syncErrorText';

export interface StatusAppearance {
  title: string;
  icon: LucideIcon;
  color?: string;
}

export function getStatusAppearance(status: SyncStatus): StatusAppearance {
  switch (status.name) {
    case 'off':
      return { title: 'Off', icon: CloudOff };
    case 'pairing':
      return { title: 'Pairing', icon: RefreshCw, color: accentColors.sky };
    case 'syncing':
      return { title: 'Syncing', icon: RefreshCw, color: accentColors.sky };
    case 'offline':
      return { title: 'Offline', icon: CloudOff, color: accentColors.amber };
    case 'error': {
      const { title } = SYNC_ERROR_TEXTS[status.errorCode];
      return { title, icon: CloudAlert, color: accentColors.rose };
    }
    case 'idle':
      return status.oversizedRecords.length === 0
        ? { title: 'Up to date', icon: CloudCheck, color: accentColors.emerald }
        : { title: 'Partly synced', icon: CloudAlert, color: accentColors.amber };
  }
}
