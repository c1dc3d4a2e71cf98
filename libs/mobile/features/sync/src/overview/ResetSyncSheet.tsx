import { Button, Notice, Sheet, useCloseSheet } from '@covey/mobile/ui';
import { useSyncStatus } from '../SyncProvider';

export type ResetChoice = 'deleteRelayData' | 'keepRelayData';

export function ResetSyncSheet({
  onChoose,
}: {
  onChoose: (choice: ResetChoice) => void;
}): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const status = useSyncStatus();
  const canDeleteRelayData = status.name !== 'error' || status.errorCode !== 'keysMissing';

  const submitChoice = (choice: ResetChoice): void => {
    onChoose(choice);
    closeSheet();
  };

  return (
    <Sheet
      title="Reset sync?"
      message="This device stops syncing and forgets its keys and paired devices. Everything on it stays."
      footer={
        <>
          {canDeleteRelayData && (
            <Button
              label="Delete relay data and reset"
              variant="destructive"
              onPress={() => submitChoice('deleteRelayData')}
            />
          )}
          <Button label="Reset this device only" onPress={() => submitChoice('keepRelayData')} />
          <Button label="Cancel" variant="tonal" onPress={() => closeSheet()} />
        </>
      }
    >
      {canDeleteRelayData && (
        <Notice message="Only a paired device can delete your encrypted data from the relay, so do it now if this is the last one. Deleting stops sync on every device." />
      )}
    </Sheet>
  );
}
