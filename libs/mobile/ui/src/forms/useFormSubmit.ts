import { ValidationError } from '@covey/domain';
import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorMessage, useAction } from '../feedback/useAction';

/** Receives the values and, as the baseline for an update, the values that the form opened with. */
export type FormSaver<Values> = (values: Values, baseline: Values) => unknown;

export interface FormSubmission {
  submitForm: () => void;
  /** A failure that belongs to no field. The form keeps its input. */
  errorMessage: string | null;
}

export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: FormSaver<Values>,
): FormSubmission {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const saveValidValues = async (values: Values): Promise<void> => {
    try {
      await saveValues(values, form.formState.defaultValues as Values);
    } catch (error) {
      const message = getErrorMessage(error);
      const field = error instanceof ValidationError ? error.field : null;
      if (field === null || !(field in values)) setErrorMessage(message);
      else form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
    }
  };
  const [submitForm] = useAction(() => {
    setErrorMessage(null);
    return form.handleSubmit(saveValidValues)();
  });

  return { submitForm, errorMessage };
}
