import type { DateTimePickerProps, DeviceComponents, QrScannerProps } from '@covey/mobile/core';
import { Button, font, Sheet, Stack, useTheme } from '@covey/mobile/ui';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useRef } from 'react';
import { TextInput } from 'react-native';
import { CLIPBOARD_STORAGE_KEY } from '../previewTypes';

function DateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): React.JSX.Element {
  const { isDark, colors } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const formatValue = (date?: Date): string | undefined =>
    date && lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm");
  const confirmValue = (): void => {
    if (inputRef.current?.reportValidity()) onConfirm(parseISO(inputRef.current.value));
  };

  return (
    <Sheet
      title={title}
      onDismiss={onCancel}
      footer={<Button label="Done" onPress={confirmValue} />}
    >
      <input
        ref={inputRef}
        required
        aria-label="Date and time"
        type={mode === 'date' ? 'date' : 'datetime-local'}
        defaultValue={formatValue(value)}
        min={formatValue(minimumDate)}
        max={formatValue(maximumDate)}
        style={{
          padding: 12,
          border: `1px solid ${colors.outline}`,
          borderRadius: 12,
          font: `17px ${font.regular}`,
          color: colors.text,
          background: colors.surface,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </Sheet>
  );
}

/** Has no camera: it "scans" the pairing code that another preview device copied. */
function QrScanner({ onScan }: QrScannerProps): React.JSX.Element {
  return (
    <Stack isFlexible align="center" justify="center">
      <Button
        label="Scan the copied code"
        variant="tonal"
        onPress={() => onScan(localStorage.getItem(CLIPBOARD_STORAGE_KEY) ?? '')}
      />
    </Stack>
  );
}

export const previewComponents: DeviceComponents = {
  DatabaseProvider: ({ children }) => children,
  DateTimePicker,
  QrScanner,
  SheetTextInput: TextInput,
};
