import {
  frontCommentInputSchema,
  MAX_FRONT_TEXT_LENGTH,
  type FrontCommentInput,
} from '@covey/domain';
import { MemberField } from '@covey/mobile/member-ui';
import {
  Button,
  FormTextField,
  Notice,
  Sheet,
  useCloseSheet,
  useFormSubmit,
  useSchemaForm,
  type FormSaver,
} from '@covey/mobile/ui';
import { useEffect } from 'react';
import { useController, useFormState } from 'react-hook-form';

interface CommentSheetProps {
  title: string;
  initialValues: FrontCommentInput;
  onSave: FormSaver<FrontCommentInput>;
  /** Stores each change as a draft, so the sheet closes without a discard prompt. */
  onDraftChange?: (values: FrontCommentInput) => void;
}

export function CommentSheet({
  title,
  initialValues,
  onSave,
  onDraftChange,
}: CommentSheetProps): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const form = useSchemaForm(frontCommentInputSchema, initialValues);
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const {
    field: { value: authorMemberId, onChange: setAuthorMemberId },
  } = useController({ control, name: 'authorMemberId' });
  const { submitForm, errorMessage } = useFormSubmit(form, (values, baseline) => {
    onSave(values, baseline);
    closeSheet();
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => onDraftChange?.(values),
      }),
    [form, onDraftChange],
  );

  return (
    <Sheet
      title={title}
      hasUnsavedInput={isDirty && onDraftChange === undefined}
      footer={<Button label="Save comment" onPress={submitForm} />}
    >
      {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
      <FormTextField
        autoFocus
        multiline
        control={control}
        name="text"
        label="Comment"
        characterLimit={MAX_FRONT_TEXT_LENGTH}
      />
      <MemberField
        includesCustomFronts
        label="From"
        noneLabel="Unsigned"
        value={authorMemberId}
        onChange={setAuthorMemberId}
      />
    </Sheet>
  );
}
