import { MAX_MEMBER_TERM_LENGTH, memberTermSchema } from '@covey/domain';
import { useMemberTerm, useRecordStore } from '@covey/mobile/core';
import { FormScreen, FormTextField, Text, useSchemaForm } from '@covey/mobile/ui';
import { setMemberTerm } from '@covey/storage';

export function MemberTermFormScreen(): React.JSX.Element {
  const store = useRecordStore();
  const { singular, plural } = useMemberTerm();
  const form = useSchemaForm(memberTermSchema, { singular, plural });

  return (
    <FormScreen title="Our own word" form={form} onSave={(term) => setMemberTerm(store, term)}>
      <Text variant="bodySmall" tone="textSecondary">
        Write it as you would in the middle of a sentence. Covey adds capitals where they’re needed.
      </Text>
      <FormTextField
        control={form.control}
        name="singular"
        label="One of us"
        placeholder="star"
        autoCapitalize="none"
        autoFocus
        characterLimit={MAX_MEMBER_TERM_LENGTH}
        selectTextOnFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('plural')}
      />
      <FormTextField
        control={form.control}
        name="plural"
        label="Several of us"
        placeholder="stars"
        autoCapitalize="none"
        characterLimit={MAX_MEMBER_TERM_LENGTH}
        selectTextOnFocus
      />
    </FormScreen>
  );
}
