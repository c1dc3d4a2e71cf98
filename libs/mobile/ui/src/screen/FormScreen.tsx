import { useAppNavigation } from '@covey/mobile/core';
import { usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import {
  useFormState,
  type FieldError,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Notice } from '../feedback/Notice';
import { useFormSubmit } from '../forms/useFormSubmit';
import { useConfirmation } from '../sheets/useConfirmation';
import { useGoBack } from './BackButton';
import { LeaveFormContext } from './LeaveFormContext';
import { ModalHeader } from './ModalHeader';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you changed here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** An invalid text input scrolls into view by taking the focus. Other fields can be off screen. */
function hasUnfocusableError(errors: object): boolean {
  return (Object.values(errors) as FieldError[]).some(
    ({ ref }) => ref === undefined || !('focus' in ref),
  );
}

export interface FormScreenProps<Values extends FieldValues, Result> {
  title: string;
  form: UseFormReturn<Values>;
  saveLabel?: string;
  /** Calls the command. If it throws, the form stays open with its input and shows the error. */
  onSave: (values: Values, baseline: Values) => Result | Promise<Result>;
  /** Navigates away after a save. Defaults to going back. */
  onSaved?: (result: Result) => void;
  /** Replaces the question asked before an edited form is left. Resolves to whether to leave. */
  confirmLeave?: () => Promise<boolean>;
  children: ReactNode;
}

/** A modal form with Cancel and Save. Leaving it with unsaved changes asks first. */
export function FormScreen<Values extends FieldValues, Result>({
  title,
  form,
  saveLabel = 'Save',
  onSave,
  onSaved,
  confirmLeave,
  children,
}: FormScreenProps<Values, Result>): React.JSX.Element {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const requestConfirmation = useConfirmation();
  const { errors, isDirty } = useFormState({ control: form.control });
  const isFinishedRef = useRef(false);

  const leaveForm = (navigateAway = goBack): void => {
    isFinishedRef.current = true;
    navigateAway();
  };
  const { submitForm, errorMessage } = useFormSubmit(form, async (values, baseline) => {
    if (isFinishedRef.current) return;
    const result = await onSave(values, baseline);
    leaveForm(onSaved && (() => onSaved(result)));
  });

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isFinishedRef.current) {
      navigation.dispatch(action);
      return;
    }
    void (confirmLeave?.() ?? requestConfirmation(DISCARD_CONFIRMATION)).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  const fieldErrorNotice = hasUnfocusableError(errors) && (
    <Notice kind="warning" message="Not saved yet. Something below needs a change." />
  );

  return (
    <Screen
      header={
        <ModalHeader
          title={title}
          cancelAction={{ label: 'Cancel', onPress: goBack }}
          confirmAction={{ label: saveLabel, onPress: submitForm }}
        />
      }
      toolbar={
        errorMessage === null ? fieldErrorNotice : <Notice kind="error" message={errorMessage} />
      }
    >
      <ScrollContent gap="lg">
        <LeaveFormContext value={leaveForm}>{children}</LeaveFormContext>
      </ScrollContent>
    </Screen>
  );
}
