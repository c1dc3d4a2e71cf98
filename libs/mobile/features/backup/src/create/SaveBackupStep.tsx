import { BACKUP_MIME_TYPE, type CreatedBackup } from '@covey/backup';
import {
  formatCount,
  useAppNavigation,
  useDeviceServices,
  useDeviceSetting,
} from '@covey/mobile/core';
import {
  accentColors,
  Button,
  EmptyState,
  ModalHeader,
  Notice,
  Screen,
  useAction,
  useConfirmation,
  useFileSharing,
  useGoBack,
} from '@covey/mobile/ui';
import { usePreventRemove } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { BackupFileCard } from '../BackupFileCard';

const UNSAVED_STATE = {
  icon: Archive,
  title: 'One step left',
  message: 'Choose where to keep your backup. Somewhere other than this phone is safest.',
};

const SAVED_STATE = {
  icon: ShieldCheck,
  color: accentColors.emerald,
  title: 'Backup done',
  message: 'Check that the file arrived where you sent it, and keep its passphrase safe.',
};

const LEAVE_CONFIRMATION = {
  title: 'Leave without saving?',
  message: 'This backup isn’t kept anywhere until you save it.',
  confirmLabel: 'Discard backup',
  cancelLabel: 'Go back',
  isDestructive: true,
};

export function SaveBackupStep({ backup }: { backup: CreatedBackup }): React.JSX.Element {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const requestConfirmation = useConfirmation();
  const shareFile = useFileSharing();
  const { haptics } = useDeviceServices();
  const [lastBackupAt, setLastBackupAt] = useDeviceSetting('lastBackupAt');
  const isSaved = lastBackupAt === backup.createdAt;

  const [shareBackup] = useAction(async () => {
    if (!(await shareFile(backup.path, BACKUP_MIME_TYPE))) return;
    setLastBackupAt(backup.createdAt);
    haptics.playFeedback('success');
  }, 'Couldn’t save the backup. Please try again.');

  usePreventRemove(!isSaved, ({ data: { action } }) => {
    void requestConfirmation(LEAVE_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  return (
    <Screen
      header={
        <ModalHeader
          title="New backup"
          cancelAction={isSaved ? undefined : { label: 'Cancel', onPress: goBack }}
        />
      }
      footer={
        isSaved ? (
          <Button label="Done" onPress={goBack} />
        ) : (
          <Button label="Save backup" icon={Share} onPress={shareBackup} />
        )
      }
    >
      <EmptyState
        {...(isSaved ? SAVED_STATE : UNSAVED_STATE)}
        secondaryAction={isSaved ? { label: 'Save another copy', onPress: shareBackup } : undefined}
      >
        <BackupFileCard fileName={backup.fileName} byteLength={backup.byteLength} />
        {backup.missingAttachmentCount > 0 && (
          <View style={styles.notice}>
            <Notice
              kind="warning"
              message={`This backup leaves out ${formatCount(backup.missingAttachmentCount, 'media file')} that this phone doesn’t have. If you use sync, let it finish and back up again.`}
            />
          </View>
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { alignSelf: 'stretch' } });
