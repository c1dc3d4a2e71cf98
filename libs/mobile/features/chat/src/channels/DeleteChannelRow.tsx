import { DELETED_RECORD_RETENTION_DAYS, type Channel } from '@covey/domain';
import { formatCount, useAppNavigation, useRecordStore } from '@covey/mobile/core';
import {
  ListCard,
  ListRow,
  useConfirmation,
  useLeaveForm,
  useLongCommand,
  useShowSnackbar,
} from '@covey/mobile/ui';
import { countChannelMessages, deleteChannel, restoreDeletedRecord } from '@covey/storage';
import Trash2 from 'lucide-react-native/icons/trash-2';

export function DeleteChannelRow({ channel }: { channel: Channel }): React.JSX.Element {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const runLongCommand = useLongCommand();
  const showSnackbar = useShowSnackbar();
  const leaveForm = useLeaveForm();
  const requestConfirmation = useConfirmation();

  const restoreChannel = (): Promise<boolean> =>
    runLongCommand('Restoring', (onProgress) =>
      restoreDeletedRecord(store, 'Channel', channel.id, onProgress),
    );

  const confirmDeletion = async (): Promise<void> => {
    const messageCount = countChannelMessages(store, channel.id);
    const confirmation = {
      title: `Delete ${channel.name}?`,
      message: `The channel and its ${formatCount(messageCount, 'message')} move to Recently deleted, where they can be restored for ${DELETED_RECORD_RETENTION_DAYS} days.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if (messageCount > 0 && !(await requestConfirmation(confirmation))) return;
    const isDeleted = await runLongCommand('Deleting the channel', (onProgress) =>
      deleteChannel(store, channel.id, onProgress),
    );
    if (!isDeleted) return;
    showSnackbar({
      message: 'Channel deleted',
      action: { label: 'Undo', onPress: restoreChannel },
    });
    leaveForm(() => navigation.navigate('Tabs', { screen: 'ChatTab' }, { pop: true }));
  };

  return (
    <ListCard>
      <ListRow
        title="Delete channel"
        icon={Trash2}
        variant="destructive"
        onPress={confirmDeletion}
      />
    </ListCard>
  );
}
