import {
  buildNewGroupInput,
  groupInputSchema,
  MAX_NAME_LENGTH,
  type GroupInput,
} from '@covey/domain';
import {
  useLiveQuery,
  useMemberTerm,
  useRecordStore,
  type RouteParams,
  type ScreenProps,
} from '@covey/mobile/core';
import { MembersField } from '@covey/mobile/member-ui';
import {
  ColorField,
  FormScreen,
  FormTextField,
  ListCard,
  ListRow,
  useCommand,
  useDoubleTapGuard,
  useLeaveForm,
  useSchemaForm,
} from '@covey/mobile/ui';
import {
  createGroup,
  deleteRecord,
  getGroupInput,
  updateGroup,
  type RecordReader,
} from '@covey/storage';
import Trash from 'lucide-react-native/icons/trash';
import { Controller } from 'react-hook-form';
import { ParentGroupField } from './ParentGroupField';

function getInitialValues(
  reader: RecordReader,
  { groupId, parentId }: RouteParams['GroupForm'] = {},
): GroupInput {
  if (groupId !== undefined) return getGroupInput(reader, groupId);
  return { ...buildNewGroupInput(reader.countRecords('Group')), parentId: parentId ?? null };
}

function DeleteGroupRow({ groupId }: { groupId: string }): React.JSX.Element {
  const leaveForm = useLeaveForm();
  const memberTerm = useMemberTerm();
  const runCommand = useCommand();
  const deleteGroup = useDoubleTapGuard(() => {
    if (
      runCommand((store) => deleteRecord(store, 'Group', groupId), { undoMessage: 'Group deleted' })
    )
      leaveForm();
  });

  return (
    <ListCard>
      <ListRow
        variant="destructive"
        icon={Trash}
        title="Delete group"
        subtitle={`Its ${memberTerm.plural} and subgroups stay.`}
        onPress={deleteGroup}
      />
    </ListCard>
  );
}

export function GroupFormScreen({ route }: ScreenProps<'GroupForm'>): React.JSX.Element {
  const store = useRecordStore();
  const memberTerm = useMemberTerm();
  const form = useSchemaForm(groupInputSchema, useLiveQuery(getInitialValues, route.params));
  const { control } = form;
  const groupId = route.params?.groupId ?? null;
  const isNew = groupId === null;

  return (
    <FormScreen
      title={isNew ? 'New group' : 'Edit group'}
      form={form}
      onSave={(values, baseline) =>
        isNew ? createGroup(store, values) : updateGroup(store, groupId, values, baseline)
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        characterLimit={MAX_NAME_LENGTH}
        autoFocus={isNew}
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="memberIds"
        render={({ field }) => (
          <MembersField
            includesArchived
            label={memberTerm.capitalizedPlural}
            noneLabel="No one yet"
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="parentId"
        render={({ field, fieldState }) => (
          <ParentGroupField
            groupId={groupId}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {!isNew && <DeleteGroupRow groupId={groupId} />}
    </FormScreen>
  );
}
