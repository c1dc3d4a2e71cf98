import { passphraseInputSchema, previewBackup, type BackupPreview } from '@covey/backup';
import {
  Button,
  LongTaskScreen,
  Notice,
  Screen,
  ScrollContent,
  Section,
  useFormSubmit,
  useSchemaForm,
  useLongTask,
} from '@covey/mobile/ui';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { BackupFileCard } from '../BackupFileCard';
import { PassphraseField } from '../PassphraseField';
import { useBackupDependencies } from '../useBackupDependencies';
import { convertRestoreError } from './convertRestoreError';
import type { BackupSelection } from './useBackupPicker';

export interface PassphraseStepProps {
  selection: BackupSelection;
  onChangeFile: () => void;
  onOpened: (preview: BackupPreview) => void;
}

export function PassphraseStep({
  selection: { fileName, file },
  onChangeFile,
  onOpened,
}: PassphraseStepProps): React.JSX.Element {
  const dependencies = useBackupDependencies();
  const task = useLongTask();
  const form = useSchemaForm(passphraseInputSchema, { passphrase: '' });

  const { submitForm, errorMessage } = useFormSubmit(form, async (input) => {
    try {
      await task.runTask(async (options) => {
        onOpened(await previewBackup(dependencies, file, input, options));
      });
    } catch (error) {
      throw convertRestoreError(error);
    }
  });

  if (task.isRunning) {
    return (
      <LongTaskScreen
        icon={LockOpen}
        title="Checking your backup"
        message="Keep Covey open until this finishes."
        task={task}
      />
    );
  }
  return (
    <Screen
      title="Restore"
      toolbar={errorMessage !== null && <Notice kind="error" message={errorMessage} />}
      footer={<Button label="Open backup" icon={LockOpen} onPress={submitForm} />}
    >
      <ScrollContent gap="xl">
        <Section title="Backup file" action={{ label: 'Change file', onPress: onChangeFile }}>
          <BackupFileCard fileName={fileName} byteLength={file.byteLength} />
        </Section>
        <PassphraseField
          control={form.control}
          name="passphrase"
          label="Passphrase"
          hint="The one that was chosen when this backup was made."
          autoFocus
          autoComplete="current-password"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}
