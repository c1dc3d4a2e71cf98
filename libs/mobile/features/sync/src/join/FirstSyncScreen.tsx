import { useLiveQuery } from '@covey/mobile/core';
import {
  Button,
  EmptyState,
  ModalHeader,
  ProgressState,
  Screen,
  useGoBack,
} from '@covey/mobile/ui';
import { getSyncState } from '@covey/storage';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { SyncErrorState } from '../status/SyncErrorState';
import { SYNC_ERROR_TEXTS } from '../status/syncErrorText';
import { useSyncService, useSyncStatus } from '../SyncProvider';

function FirstSyncProgress(): React.JSX.Element {
  const service = useSyncService();
  const status = useSyncStatus();

  if (status.name === 'offline' || status.name === 'error') {
    const errorText = SYNC_ERROR_TEXTS[status.name === 'error' ? status.errorCode : 'unreachable'];
    return <SyncErrorState errorText={errorText} onRetry={() => service.restartEngine()} />;
  }
  const progress = status.name === 'syncing' ? status.progress : null;
  return (
    <ProgressState
      icon={RefreshCw}
      sideIcons={[Smartphone, Tablet]}
      title={progress?.direction === 'upload' ? 'Sending your data' : 'Bringing your data over'}
      message="A long history can take a few minutes. It carries on while you use Covey."
      fraction={progress?.completedFraction ?? null}
    />
  );
}

export function FirstSyncScreen(): React.JSX.Element {
  const goBack = useGoBack();
  const isComplete = useLiveQuery(getSyncState)?.lastSyncedAt !== null;

  return (
    <Screen
      header={<ModalHeader />}
      footer={
        <Button
          label={isComplete ? 'Continue' : 'Use Covey meanwhile'}
          variant={isComplete ? 'primary' : 'tonal'}
          onPress={goBack}
        />
      }
    >
      {isComplete ? (
        <EmptyState
          icon={Check}
          sideIcons={[Smartphone, Tablet]}
          title="You’re paired"
          message="Your devices now stay in step. Anything the other one is still sending arrives on its own."
        />
      ) : (
        <FirstSyncProgress />
      )}
    </Screen>
  );
}
