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
import { useController, useFormState } from 'react-hook-form';

interface CommentSheetProps {
  title: string;
  initialValues: FrontCommentInput;
  onSave: FormSaver<FrontCommentInput>;
}

export function CommentSheet({
  title,
  initialValues,
  onSave,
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

  return (
    <Sheet
      title={title}
      hasUnsavedInput={isDirty}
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
