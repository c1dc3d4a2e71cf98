import { useState } from 'react';
import { Button } from '../controls/Button';
import { getErrorMessage } from '../feedback/useAction';
import { TextField, type TextFieldProps } from '../forms/TextField';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheetContexts';

export interface TextInputSheetProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  title: string;
  message?: string;
  initialValue?: string;
  submitLabel?: string;
  /** If it throws, the sheet stays open and shows the error under the field. */
  onSubmit: (text: string) => void;
}

export function TextInputSheet({
  title,
  message,
  initialValue = '',
  submitLabel = 'Save',
  onSubmit,
  ...fieldProps
}: TextInputSheetProps): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const [text, setText] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string>();

  const submitText = (): void => {
    try {
      onSubmit(text);
      closeSheet();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  };

  return (
    <Sheet
      title={title}
      message={message}
      hasUnsavedInput={text !== initialValue}
      footer={<Button label={submitLabel} onPress={submitText} />}
    >
      <TextField
        autoFocus
        {...fieldProps}
        value={text}
        error={errorMessage}
        onChangeText={setText}
        onSubmitEditing={fieldProps.multiline ? undefined : submitText}
      />
    </Sheet>
  );
}
