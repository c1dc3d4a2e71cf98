import { useAppNavigation, useRecordStore } from '@covey/mobile/core';
import { useConfirmation, useLongCommand, useShowSnackbar } from '@covey/mobile/ui';
import {
  getSyncState,
  getSystem,
  purgeDeletedRecord,
  restoreDeletedRecord,
  type DeletedRecord,
} from '@covey/storage';
import { openRestoredRecord } from './openRestoredRecord';
import type { RecordDescription } from './useRecordDescription';

const SYNC_NOTICE =
  'Your paired devices erase it when they next sync. Encrypted history stays on the relay until you choose “Delete my relay data” in Sync.';

interface DeletedRecordActions {
  restoreRecord: () => Promise<void>;
  confirmPurge: () => Promise<void>;
}

export function useDeletedRecordActions(
  record: DeletedRecord,
  { kind, title, dependentSummary }: RecordDescription,
): DeletedRecordActions {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const runLongCommand = useLongCommand();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useShowSnackbar();

  const restoreRecord = async (): Promise<void> => {
    const isRestored = await runLongCommand('Restoring', (onProgress) =>
      restoreDeletedRecord(store, record.type, record.id, onProgress),
    );
    if (!isRestored) return;
    const message = `${record.type === 'Member' ? title : kind.label} restored`;
    if (kind.feature === undefined || getSystem(store).enabledFeatures.includes(kind.feature)) {
      showSnackbar({
        message,
        action: { label: 'Open', onPress: () => openRestoredRecord(navigation, record) },
      });
    } else {
      showSnackbar({ message: `${message}. Turn on ${kind.feature} in Settings to see it.` });
    }
  };

  const confirmPurge = async (): Promise<void> => {
    const subject =
      dependentSummary === null ? `“${title}”` : `“${title}” and its ${dependentSummary}`;
    const warning = `${subject} will be erased. Nobody will be able to restore it.`;
    const isConfirmed = await requestConfirmation({
      title: 'Delete forever?',
      message: getSyncState(store) === null ? warning : `${warning}\n\n${SYNC_NOTICE}`,
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isPurged = await runLongCommand('Deleting forever', (onProgress) =>
      purgeDeletedRecord(store, record.type, record.id, onProgress),
    );
    if (isPurged) showSnackbar({ message: `${kind.label} deleted forever` });
  };

  return { restoreRecord, confirmPurge };
}
