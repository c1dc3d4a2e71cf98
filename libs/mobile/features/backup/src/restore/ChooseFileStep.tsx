import { BackupError } from '@covey/backup';
import { useAppNavigation } from '@covey/mobile/core';
import { Button, EmptyState, Notice, Screen } from '@covey/mobile/ui';
import { StackActions } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileLock from 'lucide-react-native/icons/file-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import { convertRestoreError } from './convertRestoreError';
import type { BackupPicker } from './useBackupPicker';

export function ChooseFileStep({ picker }: { picker: BackupPicker }): React.JSX.Element {
  const navigation = useAppNavigation();
  const { error, isPicking, pickBackup } = picker;
  const isOtherFileType = error instanceof BackupError && error.code === 'notBackup';
  const importAction = {
    label: 'Import from another app',
    onPress: () => navigation.dispatch(StackActions.replace('Import')),
  };

  return (
    <Screen
      title="Restore"
      toolbar={
        error !== null && (
          <Notice
            kind="error"
            message={convertRestoreError(error).message}
            action={isOtherFileType ? importAction : undefined}
          />
        )
      }
      footer={<Button label="Choose a backup file" isLoading={isPicking} onPress={pickBackup} />}
    >
      <EmptyState
        icon={ArchiveRestore}
        sideIcons={[KeyRound, FileLock]}
        title="Bring back a backup"
        message="You’ll need the file and its passphrase. Nothing changes until you confirm."
      />
    </Screen>
  );
}
