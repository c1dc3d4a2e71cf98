import { useAppNavigation } from '@covey/mobile/core';
import { Notice } from '@covey/mobile/ui';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useSyncStatus } from '../SyncProvider';

/** For Home: an error stops sync until someone acts, and nobody may open the Sync screen. */
export function SyncErrorNotice(): React.JSX.Element | null {
  const navigation = useAppNavigation();
  if (useSyncStatus().name !== 'error') return null;

  return (
    <Notice
      kind="warning"
      icon={CloudAlert}
      message="Sync has stopped. Changes are still saved on this device."
      action={{ label: 'See why', onPress: () => navigation.navigate('Sync') }}
    />
  );
}
