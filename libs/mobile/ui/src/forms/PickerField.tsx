import { spacing } from '@covey/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable, type PressHandler } from '../primitives/Touchable';
import { Field, type FieldProps } from './Field';
import { useInputFrameStyles } from './useInputFrameStyles';

export interface PickerFieldProps extends Omit<FieldProps, 'children'> {
  /** Null shows the placeholder. */
  valueText: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  onPress: PressHandler;
  /** Adds a button that clears an optional value. */
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet or a picker. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon,
  leading,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): React.JSX.Element {
  const frameStyles = useInputFrameStyles();
  const { label, error } = fieldProps;
  const text = valueText ?? placeholder;

  return (
    <Field {...fieldProps}>
      <Row gap="sm">
        <Touchable
          role="button"
          aria-label={`${label}: ${text}`}
          onPress={onPress}
          style={[frameStyles.frame, error !== undefined && frameStyles.invalid, styles.picker]}
        >
          {icon && <Icon icon={icon} size={18} tone="textSecondary" />}
          {leading}
          <Text
            tone={valueText === null ? 'textSecondary' : 'text'}
            numberOfLines={2}
            style={styles.value}
          >
            {text}
          </Text>
          <Icon icon={ChevronDown} size={18} tone="textSecondary" />
        </Touchable>
        {onClear && valueText !== null && (
          <IconButton icon={X} label={`Clear ${label.toLowerCase()}`} onPress={onClear} />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, paddingVertical: spacing.xs },
  value: { flex: 1 },
});
