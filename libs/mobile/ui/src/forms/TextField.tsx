import { size, spacing } from '@covey/design-tokens';
import { countCharacters } from '@covey/domain';
import { formatNumber } from '@covey/mobile/core';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/Text';
import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';
import { useInputFrameStyles } from './useInputFrameStyles';

export interface TextFieldProps
  extends Omit<FieldProps, 'children'>, Omit<TextInputProps, 'maxLength' | 'onFocus' | 'onBlur'> {
  value: string;
  /** Shown as a counter. Longer text is kept, and the form's schema refuses it. */
  characterLimit?: number;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const frameStyles = useInputFrameStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { value, multiline } = inputProps;
  const characterCount = countCharacters(value);
  const isOverLimit = characterCount > (characterLimit ?? Infinity);
  const isInvalid = error !== undefined || isOverLimit;

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          frameStyles.frame,
          multiline && styles.multilineFrame,
          isFocused && frameStyles.focused,
          isInvalid && frameStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[multiline ? styles.multilineInput : styles.input, style]}
        />
        {characterLimit !== undefined && (isFocused || isOverLimit) && (
          <Text
            variant="caption"
            tone={isOverLimit ? 'error' : 'textSecondary'}
            style={multiline && styles.multilineCounter}
          >
            {formatNumber(characterCount)}/{formatNumber(characterLimit)}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}

export interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a form value. A null value shows as empty text. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values>): React.JSX.Element {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const text = (value as string | null) ?? '';
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={text}
      error={fieldState.error?.message}
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: size.control - 2 * size.hairline },
  multilineFrame: { paddingBottom: spacing.xl },
  multilineInput: { flex: 1, minHeight: 88, paddingTop: spacing.md },
  multilineCounter: { position: 'absolute', right: spacing.md, bottom: spacing.xs },
});
