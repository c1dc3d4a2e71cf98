import {
  buildNewMemberInput,
  MAX_DESCRIPTION_LENGTH,
  MAX_PRONOUNS_LENGTH,
  memberInputSchema,
  NOT_SURE_MEMBER_ID,
  type MemberInput,
} from '@covey/domain';
import {
  useLiveQuery,
  useMemberTerm,
  useRecordStore,
  type RouteParams,
  type ScreenProps,
} from '@covey/mobile/core';
import { ColorField, FormScreen, FormTextField, useSchemaForm } from '@covey/mobile/ui';
import {
  countMembers,
  createMember,
  getMemberInput,
  updateMember,
  type RecordReader,
} from '@covey/storage';
import { Controller, useWatch } from 'react-hook-form';
import { AvatarField } from './AvatarField';
import { CustomFieldValuesField } from './CustomFieldValuesField';
import { GroupsField } from './GroupsField';
import { NameField } from './NameField';
import { RemovalActions } from './RemovalActions';
import { RolesField } from './RolesField';

function getInitialValues(
  reader: RecordReader,
  { memberId, isCustomFront = false, groupId }: RouteParams['MemberForm'] = {},
): MemberInput {
  if (memberId !== undefined) return getMemberInput(reader, memberId);
  const groupIds = groupId === undefined ? [] : [groupId];
  return { ...buildNewMemberInput(countMembers(reader)), isCustomFront, groupIds };
}

export function MemberFormScreen({ route }: ScreenProps<'MemberForm'>): React.JSX.Element {
  const store = useRecordStore();
  const memberTerm = useMemberTerm();
  const form = useSchemaForm(memberInputSchema, useLiveQuery(getInitialValues, route.params));
  const { control } = form;
  const isCustomFront = useWatch({ control, name: 'isCustomFront' });
  const memberId = route.params?.memberId;
  const isNew = memberId === undefined;

  return (
    <FormScreen
      title={isCustomFront ? 'Custom front' : `${isNew ? 'New' : 'Edit'} ${memberTerm.singular}`}
      form={form}
      onSave={(values, baseline) =>
        isNew ? createMember(store, values) : updateMember(store, memberId, values, baseline)
      }
    >
      <AvatarField control={control} memberId={memberId} />
      <NameField
        control={control}
        isNew={isNew}
        onSubmit={() => form.setFocus(isCustomFront ? 'description' : 'pronouns')}
      />
      {!isCustomFront && (
        <>
          <FormTextField
            control={control}
            name="pronouns"
            label="Pronouns"
            characterLimit={MAX_PRONOUNS_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <RolesField control={control} />
        </>
      )}
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorField value={field.value} onChange={field.onChange} />}
      />
      {!isCustomFront && <CustomFieldValuesField control={control} />}
      <FormTextField
        multiline
        control={control}
        name="description"
        label="Description"
        hint="You can use Markdown, such as **bold** and lists."
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
      {!isCustomFront && <GroupsField control={control} />}
      {!isNew && memberId !== NOT_SURE_MEMBER_ID && <RemovalActions memberId={memberId} />}
    </FormScreen>
  );
}
