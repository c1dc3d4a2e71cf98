import { typography } from '@covey/design-tokens';
import { useDeviceServices } from '@covey/mobile/core';
import type { Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useIsInSheet } from '../sheets/sheetContexts';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input without a frame. In a sheet it keeps the sheet above the keyboard. */
export function TextInput({ style, ...inputProps }: TextInputProps): React.JSX.Element {
  const styles = useStyles();
  const { isDark, colors } = useTheme();
  const { SheetTextInput } = useDeviceServices().components;
  const Input = useIsInSheet() ? SheetTextInput : NativeTextInput;

  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      // Android draws this color opaque over selected text, and takes the cursor's from its theme.
      selectionColor={Platform.select({ ios: colors.brand })}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  // A line height on a single-line input shifts its text down on iOS.
  multiline: { lineHeight: typography.body.lineHeight, verticalAlign: 'top' },
}));
