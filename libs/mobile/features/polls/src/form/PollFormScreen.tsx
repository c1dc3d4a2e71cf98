import { MAX_TITLE_LENGTH, pollInputSchema, type Poll, type PollInput } from '@covey/domain';
import { useLiveQuery, useRecordStore, type ScreenProps } from '@covey/mobile/core';
import { FormScreen, FormTextField, useSchemaForm } from '@covey/mobile/ui';
import { createPoll, getPollInput, updatePoll } from '@covey/storage';
import { ExpiryField } from './ExpiryField';
import { OptionFields } from './OptionFields';
import { VotingRuleFields } from './VotingRuleFields';

export function PollFormScreen({ route }: ScreenProps<'PollForm'>): React.JSX.Element {
  const pollId = route.params?.pollId;
  const isNew = pollId === undefined;
  const store = useRecordStore();
  const form = useSchemaForm(pollInputSchema, useLiveQuery(getPollInput, pollId));

  const savePoll = (values: PollInput, baseline: PollInput): Poll =>
    isNew ? createPoll(store, values) : updatePoll(store, pollId, values, baseline);

  return (
    <FormScreen title={isNew ? 'New poll' : 'Edit poll'} form={form} onSave={savePoll}>
      <FormTextField
        control={form.control}
        name="question"
        label="Question"
        placeholder="What should we decide?"
        characterLimit={MAX_TITLE_LENGTH}
        autoFocus={isNew}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('options.0.label')}
      />
      <OptionFields form={form} />
      <VotingRuleFields control={form.control} />
      <ExpiryField control={form.control} />
    </FormScreen>
  );
}
