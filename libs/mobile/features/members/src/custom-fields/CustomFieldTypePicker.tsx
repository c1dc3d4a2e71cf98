import { CUSTOM_FIELD_TYPES, type CustomFieldType } from '@covey/domain';
import {
  createStyles,
  Field,
  Icon,
  size,
  typography,
  useInputFrameStyles,
  useTheme,
} from '@covey/mobile/ui';
import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { CUSTOM_FIELD_TYPE_APPEARANCES } from './customFieldTypes';

const IOS_WHEEL_HEIGHT = 120;

interface CustomFieldTypePickerProps {
  value: CustomFieldType;
  onChange: (type: CustomFieldType) => void;
}

export function CustomFieldTypePicker({
  value,
  onChange,
}: CustomFieldTypePickerProps): React.JSX.Element {
  const styles = useStyles();
  const frameStyles = useInputFrameStyles();
  const { colors } = useTheme();

  return (
    <Field label="Type" hint="The type can’t be changed later.">
      <View style={frameStyles.frame}>
        <Icon icon={CUSTOM_FIELD_TYPE_APPEARANCES[value].icon} size={18} tone="textSecondary" />
        <Picker
          accessibilityLabel="Type"
          mode="dropdown"
          selectedValue={value}
          onValueChange={(type) => onChange(type)}
          dropdownIconColor={colors.textSecondary}
          style={[styles.option, styles.picker]}
          itemStyle={[styles.option, styles.wheel]}
        >
          {CUSTOM_FIELD_TYPES.map((type) => (
            <Picker.Item
              key={type}
              value={type}
              label={CUSTOM_FIELD_TYPE_APPEARANCES[type].label}
              style={styles.option}
            />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    backgroundColor: colors.surface,
  },
  picker: { flex: 1, minHeight: size.control - 2 * size.hairline, borderWidth: 0 },
  wheel: { height: IOS_WHEEL_HEIGHT },
}));
