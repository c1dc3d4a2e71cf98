import { useLiveQuery } from '@covey/mobile/core';
import { getSyncState } from '@covey/storage';
import { rethrowWithUserText } from './status/syncErrorText';
import { useSyncService } from './SyncProvider';

export interface RelayDataDeletion {
  hasRelayData: boolean;
  /** Rejects with an error whose message is written for users. */
  deleteRelayData: () => Promise<void>;
}

export function useRelayDataDeletion(): RelayDataDeletion {
  const service = useSyncService();
  return {
    hasRelayData: useLiveQuery(getSyncState) !== null,
    deleteRelayData: () => service.deleteRelayData().catch(rethrowWithUserText),
  };
}
