import { useLiveQuery } from '@covey/mobile/core';
import { ProgressState, Screen } from '@covey/mobile/ui';
import { getSyncState } from '@covey/storage';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { SyncGroupOverview } from './SyncGroupOverview';
import { SyncIntroduction } from './SyncIntroduction';
import { useSyncActions } from './useSyncActions';

export function SyncScreen(): React.JSX.Element {
  const syncState = useLiveQuery(getSyncState);
  const actions = useSyncActions();

  if (actions.progressTitle !== null) {
    return (
      <Screen title="Sync">
        <ProgressState
          icon={RefreshCw}
          title={actions.progressTitle}
          message="This takes a moment. Everything on this device stays."
          fraction={null}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Sync">
      {syncState === null ? (
        <SyncIntroduction onEnable={actions.enableSync} />
      ) : (
        <SyncGroupOverview syncState={syncState} actions={actions} />
      )}
    </Screen>
  );
}
