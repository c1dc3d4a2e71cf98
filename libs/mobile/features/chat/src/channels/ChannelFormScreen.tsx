import {
  channelInputSchema,
  DEFAULT_CHANNEL_ID,
  MAX_NAME_LENGTH,
  type Channel,
  type ChannelInput,
} from '@covey/domain';
import { useLiveQuery, useMemberTerm, useRecordStore, type ScreenProps } from '@covey/mobile/core';
import { MembersField } from '@covey/mobile/member-ui';
import { FormScreen, FormTextField, Notice, useSchemaForm } from '@covey/mobile/ui';
import { createChannel, getChannel, updateChannel } from '@covey/storage';
import { Controller } from 'react-hook-form';
import { DeleteChannelRow } from './DeleteChannelRow';

const UNRESTRICTED_HINT = 'Anyone can read and write here.';
const RESTRICTED_HINT =
  'Only they can write here. Its messages stay out of previews and search unless one of them is fronting. It isn’t a lock: anyone can still open it.';

export function ChannelFormScreen({
  route,
  navigation,
}: ScreenProps<'ChannelForm'>): React.JSX.Element {
  const channelId = route.params?.channelId;
  const isNew = channelId === undefined;
  const store = useRecordStore();
  const memberTerm = useMemberTerm();
  const channel = useLiveQuery(getChannel, channelId ?? '');
  const form = useSchemaForm(channelInputSchema, {
    name: channel?.name ?? '',
    memberIds: channel?.memberIds ?? [],
  });

  const saveChannel = (values: ChannelInput, baseline: ChannelInput): Channel =>
    isNew ? createChannel(store, values) : updateChannel(store, channelId, values, baseline);
  const openThread = ({ id }: Channel): void => navigation.replace('ChatThread', { channelId: id });

  return (
    <FormScreen
      title={isNew ? 'New channel' : 'Edit channel'}
      form={form}
      onSave={saveChannel}
      onSaved={isNew ? openThread : undefined}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Errands, good things…"
        characterLimit={MAX_NAME_LENGTH}
        autoFocus={isNew}
        enterKeyHint="done"
      />
      {channelId === DEFAULT_CHANNEL_ID ? (
        <Notice message="This channel is always here, and it’s for everyone." />
      ) : (
        <Controller
          control={form.control}
          name="memberIds"
          render={({ field: { value, onChange } }) => (
            <MembersField
              label={memberTerm.capitalizedPlural}
              noneLabel="Everyone"
              hint={value.length === 0 ? UNRESTRICTED_HINT : RESTRICTED_HINT}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
      {channel !== null && channel.id !== DEFAULT_CHANNEL_ID && (
        <DeleteChannelRow channel={channel} />
      )}
    </FormScreen>
  );
}
