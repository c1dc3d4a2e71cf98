import { useAppNavigation } from '@covey/mobile/core';
import { Badge, ListRow } from '@covey/mobile/ui';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useSyncStatus } from '../SyncProvider';
import { getStatusAppearance } from './getStatusAppearance';

export function SyncRow(): React.JSX.Element {
  const navigation = useAppNavigation();
  const { title, color } = getStatusAppearance(useSyncStatus());

  return (
    <ListRow
      title="Sync"
      icon={RefreshCw}
      trailing={<Badge label={title} color={color} />}
      hasChevron
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
