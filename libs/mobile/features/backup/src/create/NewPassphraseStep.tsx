import {
  createBackup,
  MIN_PASSPHRASE_LENGTH,
  newPassphraseInputSchema,
  type CreatedBackup,
} from '@covey/backup';
import { ValidationError } from '@covey/domain';
import { useAuthentication } from '@covey/mobile/core';
import {
  Button,
  LongTaskScreen,
  ModalHeader,
  Notice,
  Screen,
  ScrollContent,
  useFormSubmit,
  useGoBack,
  useSchemaForm,
  useLongTask,
} from '@covey/mobile/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { PassphraseField } from '../PassphraseField';
import { useBackupDependencies } from '../useBackupDependencies';

export function NewPassphraseStep({
  onCreated,
}: {
  onCreated: (backup: CreatedBackup) => void;
}): React.JSX.Element {
  const goBack = useGoBack();
  const authenticateUser = useAuthentication();
  const dependencies = useBackupDependencies();
  const task = useLongTask();
  const form = useSchemaForm(newPassphraseInputSchema, { passphrase: '', confirmation: '' });

  const { submitForm, errorMessage } = useFormSubmit(form, async (input) => {
    if (!(await authenticateUser('Unlock to create a backup'))) {
      throw new ValidationError('App lock is on, so you need to unlock to create a backup.');
    }
    await task.runTask(async (options) => {
      onCreated(await createBackup(dependencies, input, options));
    });
  });

  if (task.isRunning) {
    return (
      <LongTaskScreen
        icon={Lock}
        title="Encrypting your backup"
        message="Keep Covey open until this finishes."
        task={task}
      />
    );
  }
  return (
    <Screen
      header={
        <ModalHeader title="New backup" cancelAction={{ label: 'Cancel', onPress: goBack }} />
      }
      toolbar={errorMessage !== null && <Notice kind="error" message={errorMessage} />}
      footer={<Button label="Create backup" icon={Lock} onPress={submitForm} />}
    >
      <ScrollContent gap="lg">
        <PassphraseField
          control={form.control}
          name="passphrase"
          label="Passphrase"
          hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. Try five unrelated words.`}
          autoFocus
          autoComplete="new-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('confirmation')}
        />
        <PassphraseField
          control={form.control}
          name="confirmation"
          label="Confirm passphrase"
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <Notice
          kind="warning"
          icon={KeyRound}
          message="Nobody can open this backup without the passphrase, not even us. Write it down where anyone in your system can find it without this phone."
        />
      </ScrollContent>
    </Screen>
  );
}
