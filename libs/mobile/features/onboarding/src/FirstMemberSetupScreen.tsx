import {
  buildNewMemberInput,
  MAX_NAME_LENGTH,
  MAX_PRONOUNS_LENGTH,
  memberInputSchema,
} from '@covey/domain';
import { useFinishSetupFlow, useMemberTerm, useRecordStore } from '@covey/mobile/core';
import { Button, ColorField, FormTextField, useFormSubmit, useSchemaForm } from '@covey/mobile/ui';
import { createMember } from '@covey/storage';
import { Controller } from 'react-hook-form';
import { SetupStep } from './SetupStep';

export function FirstMemberSetupScreen(): React.JSX.Element {
  const store = useRecordStore();
  const memberTerm = useMemberTerm();
  const finishSetup = useFinishSetupFlow();
  const form = useSchemaForm(memberInputSchema, buildNewMemberInput(0));
  const { submitForm, errorMessage } = useFormSubmit(form, (values) => {
    createMember(store, values);
    finishSetup();
  });

  return (
    <SetupStep
      title="Who’s here?"
      message={`Add your first ${memberTerm.singular}. A name is all you need, and the rest can wait.`}
      errorMessage={errorMessage}
      footer={
        <>
          <Button label="Add and finish" onPress={submitForm} />
          <Button label="Skip for now" variant="text" onPress={finishSetup} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('pronouns')}
      />
      <FormTextField
        control={form.control}
        name="pronouns"
        label="Pronouns"
        placeholder="Optional"
        characterLimit={MAX_PRONOUNS_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Controller
        control={form.control}
        name="color"
        render={({ field }) => <ColorField value={field.value} onChange={field.onChange} />}
      />
    </SetupStep>
  );
}
