import { useAppNavigation } from '@covey/mobile/core';
import { useAction, useConfirmation, useSheetResult, useShowSnackbar } from '@covey/mobile/ui';
import { useState } from 'react';
import { useShowPairingCode } from '../pairing/useShowPairingCode';
import { useChosenRelayUrl } from '../relay/useChosenRelayUrl';
import { rethrowWithUserText } from '../status/syncErrorText';
import { useSyncService } from '../SyncProvider';
import { ResetSyncSheet, type ResetChoice } from './ResetSyncSheet';

export interface SyncActions {
  /** Names the change that is in progress, if any. */
  progressTitle: string | null;
  enableSync: () => void;
  pairDevice: () => void;
  removeDevice: (deviceName: string) => void;
  resetSync: () => void;
  deleteRelayData: () => void;
}

/** The Sync screen's actions, each with its confirmation and its outcome. */
export function useSyncActions(): SyncActions {
  const navigation = useAppNavigation();
  const service = useSyncService();
  const relayUrl = useChosenRelayUrl();
  const requestConfirmation = useConfirmation();
  const requestSheetResult = useSheetResult();
  const showPairingCode = useShowPairingCode();
  const showSnackbar = useShowSnackbar();
  const [progressTitle, setProgressTitle] = useState<string | null>(null);

  const trackProgress = (title: string, change: Promise<void>): Promise<void> => {
    setProgressTitle(title);
    return change.catch(rethrowWithUserText).finally(() => setProgressTitle(null));
  };

  const runDeletion = async (): Promise<void> => {
    await trackProgress('Deleting relay data', service.deleteRelayData());
    showSnackbar({ message: 'Relay data deleted' });
  };

  const [pairDevice] = useAction(showPairingCode);

  const [enableSync] = useAction(async () => {
    if (relayUrl === null) {
      navigation.navigate('RelayForm', { enablesSync: true });
      return;
    }
    await trackProgress('Turning on sync', service.enableSync(relayUrl));
    await showPairingCode();
  });

  const [removeDevice] = useAction(async (deviceName: string) => {
    const isConfirmed = await requestConfirmation({
      title: `Remove “${deviceName}”?`,
      message:
        'It keeps what it already has, and gets nothing new. Covey deletes the relay data and makes new keys, so any other device has to reset sync and pair again.',
      confirmLabel: 'Remove device',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await trackProgress('Making new keys', service.unpairOtherDevices());
    showSnackbar({ message: 'Removed. Pair any devices you still use again.' });
  });

  const [resetSync] = useAction(async () => {
    const choice = await requestSheetResult<ResetChoice>((onChoose) => (
      <ResetSyncSheet onChoose={onChoose} />
    ));
    if (choice === 'deleteRelayData') await runDeletion();
    if (choice === 'keepRelayData') {
      await trackProgress('Resetting sync', service.resetSync());
      showSnackbar({ message: 'Sync was reset' });
    }
  });

  const [deleteRelayData] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your relay data?',
      message:
        'This erases all your encrypted history from the relay and stops sync on every paired device. Each device keeps what it has now.',
      confirmLabel: 'Delete relay data',
      isDestructive: true,
    });
    if (isConfirmed) await runDeletion();
  });

  return { progressTitle, enableSync, pairDevice, removeDevice, resetSync, deleteRelayData };
}
