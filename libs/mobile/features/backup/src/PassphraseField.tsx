import { FormTextField, IconButton, type FormTextFieldProps } from '@covey/mobile/ui';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, type KeyboardTypeOptions } from 'react-native';

// The default keyboards substitute typographic quotes and learn words once the text is visible.
const VISIBLE_KEYBOARD_TYPE = Platform.select<KeyboardTypeOptions>({
  android: 'visible-password',
  ios: 'ascii-capable',
});

export function PassphraseField<Values extends FieldValues>(
  fieldProps: FormTextFieldProps<Values>,
): React.JSX.Element {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      {...fieldProps}
      secureTextEntry={!isVisible}
      keyboardType={isVisible ? VISIBLE_KEYBOARD_TYPE : 'default'}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide passphrase' : 'Show passphrase'}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
