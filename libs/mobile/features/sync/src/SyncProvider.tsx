import {
  createRequiredContext,
  useAppSession,
  useDeviceServices,
  useDeviceSetting,
  useForegroundEffect,
} from '@covey/mobile/core';
import { SyncService, type SyncStatus } from '@covey/sync';
import { useLayoutEffect, useMemo, useSyncExternalStore, type PropsWithChildren } from 'react';

const [SyncServiceContext, useSyncService] =
  createRequiredContext<SyncService>('SyncServiceContext');

export { useSyncService };

export function useSyncStatus(): SyncStatus {
  const { statusStore } = useSyncService();
  return useSyncExternalStore(statusStore.subscribeToChanges, statusStore.getStatus);
}

/** Runs sync for as long as it is mounted and the sync feature is on. */
export function SyncProvider({ children }: PropsWithChildren): React.JSX.Element {
  const { store, attachments } = useAppSession();
  const { deviceInfo, relayTransport, secureStorage, sodium } = useDeviceServices();
  const [isSyncFeatureEnabled] = useDeviceSetting('isSyncFeatureEnabled');
  const service = useMemo(
    () =>
      new SyncService({ store, attachments, deviceInfo, relayTransport, secureStorage, sodium }),
    [store, attachments, deviceInfo, relayTransport, secureStorage, sodium],
  );

  // A layout effect's cleanup runs before any passive effect can close the database.
  useLayoutEffect(() => {
    if (!isSyncFeatureEnabled) return;
    service.start();
    return () => service.stop();
  }, [service, isSyncFeatureEnabled]);

  useForegroundEffect(() => service.handleForeground());

  return <SyncServiceContext value={service}>{children}</SyncServiceContext>;
}
