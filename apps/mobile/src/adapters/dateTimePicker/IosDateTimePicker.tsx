import type { DateTimePickerProps } from '@covey/mobile/core';
import { Button, Sheet, Stack, useTheme } from '@covey/mobile/ui';
import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { normalizePickedDate } from './normalizePickedDate';

export function IosDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
  ...range
}: DateTimePickerProps): React.JSX.Element {
  const { isDark } = useTheme();
  const [pickedDate, setPickedDate] = useState(value);
  const confirmDate = (): void => onConfirm(normalizePickedDate(pickedDate, range));

  return (
    <Sheet
      title={title}
      onDismiss={onCancel}
      footer={<Button label="Done" onPress={confirmDate} />}
    >
      <Stack align="center">
        <NativeDateTimePicker
          {...range}
          display="spinner"
          mode={mode}
          themeVariant={isDark ? 'dark' : 'light'}
          value={pickedDate}
          onValueChange={(_event, date) => setPickedDate(date)}
        />
      </Stack>
    </Sheet>
  );
}
