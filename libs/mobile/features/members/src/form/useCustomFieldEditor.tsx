import {
  customFieldTextSchema,
  getLocalDate,
  isCustomFieldValueOfType,
  MAX_CUSTOM_FIELD_TEXT_LENGTH,
  parseInput,
  parseLocalDate,
  parseNumberInput,
  type CustomFieldContent,
  type CustomFieldDef,
} from '@covey/domain';
import { useToday } from '@covey/mobile/core';
import {
  TextInputSheet,
  useDateTimePicker,
  useMenu,
  useOpenSheet,
  type PressHandler,
} from '@covey/mobile/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { Platform } from 'react-native';

// The numeric keypads of iOS have no minus key.
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface CustomFieldValueProps {
  definition: CustomFieldDef;
  value: CustomFieldContent | null;
  onChange: (value: CustomFieldContent | null) => void;
}

/** Returns the function that edits one value, in the way that suits the type of its field. */
export function useCustomFieldEditor({
  definition: { label, type },
  value,
  onChange,
}: CustomFieldValueProps): PressHandler {
  const today = useToday();
  const openSheet = useOpenSheet();
  const showMenu = useMenu();
  const pickDateTime = useDateTimePicker();
  const valueText = String(value ?? '');
  const sheetProps = { title: label, initialValue: valueText, submitLabel: 'Done' };

  const editText = (): Promise<void> =>
    openSheet(
      <TextInputSheet
        {...sheetProps}
        multiline
        label="Text"
        characterLimit={MAX_CUSTOM_FIELD_TEXT_LENGTH}
        onSubmit={(text) => onChange(parseInput(customFieldTextSchema, text))}
      />,
    );
  const editNumber = (): Promise<void> =>
    openSheet(
      <TextInputSheet
        {...sheetProps}
        label="Number"
        keyboardType={SIGNED_NUMBER_KEYBOARD}
        enterKeyHint="done"
        autoCorrect={false}
        onSubmit={(text) => onChange(parseNumberInput(text))}
      />,
    );
  const pickDate = async (): Promise<void> => {
    const localDate = isCustomFieldValueOfType(valueText, 'date') ? valueText : today;
    const date = await pickDateTime({
      title: label,
      mode: 'date',
      value: parseLocalDate(localDate),
    });
    if (date !== null) onChange(getLocalDate(date));
  };
  const showDateMenu = (): void =>
    showMenu({
      title: label,
      items: [
        { title: 'Change date', icon: Calendar, onPress: pickDate },
        { title: 'Clear date', icon: X, onPress: () => onChange(null) },
      ],
    });

  switch (type) {
    case 'text':
      return editText;
    case 'number':
      return editNumber;
    case 'date':
      return value === null ? pickDate : showDateMenu;
    case 'toggle':
      return () => onChange(value !== true);
  }
}
