import {
  buildPastSessionInput,
  frontSessionInputSchema,
  getRecordFields,
  MAX_FRONT_TEXT_LENGTH,
  type FrontSessionInput,
} from '@covey/domain';
import { useNow, useRecordStore, type ScreenProps } from '@covey/mobile/core';
import { MemberField } from '@covey/mobile/member-ui';
import { FormScreen, FormTextField, useSchemaForm } from '@covey/mobile/ui';
import { addFrontSession, updateFrontSession } from '@covey/storage';
import { Controller } from 'react-hook-form';
import { SessionTimeFields } from './SessionTimeFields';

export function FrontSessionFormScreen({
  route,
}: ScreenProps<'FrontSessionForm'>): React.JSX.Element {
  const { sessionId, memberId } = route.params ?? {};
  const store = useRecordStore();
  const now = useNow();
  const form = useSchemaForm(
    frontSessionInputSchema,
    sessionId === undefined
      ? buildPastSessionInput(now, memberId)
      : getRecordFields<'FrontSession'>(store.requireRecordOrTombstone('FrontSession', sessionId)),
  );

  const saveSession = (values: FrontSessionInput, baseline: FrontSessionInput): void => {
    if (sessionId === undefined) addFrontSession(store, values);
    else updateFrontSession(store, sessionId, values, baseline);
  };

  return (
    <FormScreen
      title={sessionId === undefined ? 'Past session' : 'Edit session'}
      form={form}
      onSave={saveSession}
    >
      <Controller
        control={form.control}
        name="memberId"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <MemberField
            includesCustomFronts
            includesArchived
            label="Who was fronting"
            value={value || null}
            error={error?.message}
            onChange={onChange}
          />
        )}
      />
      <SessionTimeFields form={form} sessionId={sessionId} />
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label="Note"
        placeholder="Optional"
        characterLimit={MAX_FRONT_TEXT_LENGTH}
      />
    </FormScreen>
  );
}
