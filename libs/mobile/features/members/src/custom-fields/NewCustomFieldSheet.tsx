import { customFieldInputSchema, MAX_NAME_LENGTH } from '@covey/domain';
import { useRecordStore } from '@covey/mobile/core';
import {
  Button,
  FormTextField,
  Notice,
  Sheet,
  useCloseSheet,
  useFormSubmit,
  useSchemaForm,
} from '@covey/mobile/ui';
import { createCustomField } from '@covey/storage';
import { Controller, useWatch } from 'react-hook-form';
import { CustomFieldTypePicker } from './CustomFieldTypePicker';

export function NewCustomFieldSheet(): React.JSX.Element {
  const store = useRecordStore();
  const closeSheet = useCloseSheet();
  const form = useSchemaForm(customFieldInputSchema, { label: '', type: 'text' });
  const label = useWatch({ control: form.control, name: 'label' });
  const { submitForm, errorMessage } = useFormSubmit(form, (values) => {
    createCustomField(store, values);
    closeSheet();
  });

  return (
    <Sheet
      title="New field"
      message="Everyone gets this field, and fills it in only if they want to."
      hasUnsavedInput={label !== ''}
      footer={<Button label="Add field" onPress={submitForm} />}
    >
      {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
      <FormTextField
        autoFocus
        control={form.control}
        name="label"
        label="Field name"
        placeholder="Favorite food"
        characterLimit={MAX_NAME_LENGTH}
        enterKeyHint="done"
      />
      <Controller
        control={form.control}
        name="type"
        render={({ field }) => (
          <CustomFieldTypePicker value={field.value} onChange={field.onChange} />
        )}
      />
    </Sheet>
  );
}
