import { MAX_NAME_LENGTH, systemInputSchema } from '@covey/domain';
import { useAppNavigation, useLiveQuery, useRecordStore } from '@covey/mobile/core';
import { Button, FormTextField, useFormSubmit, useSchemaForm } from '@covey/mobile/ui';
import { getSystem, renameSystem } from '@covey/storage';
import { SetupStep } from './SetupStep';

export function SystemSetupScreen(): React.JSX.Element {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const form = useSchemaForm(systemInputSchema, { name: useLiveQuery(getSystem).name });
  const { submitForm, errorMessage } = useFormSubmit(form, (values) => {
    renameSystem(store, values);
    navigation.navigate('FirstMemberSetup');
  });

  return (
    <SetupStep
      title="What’s your system called?"
      message="Any name works, and you can change it later."
      errorMessage={errorMessage}
      footer={<Button label="Continue" onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="System name"
        characterLimit={MAX_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={submitForm}
      />
    </SetupStep>
  );
}
