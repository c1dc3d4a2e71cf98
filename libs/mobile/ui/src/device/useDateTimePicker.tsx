import { useDeviceServices, type DateTimePickerProps } from '@covey/mobile/core';
import { useCloseSheet } from '../sheets/sheetContexts';
import { useSheetResult } from '../sheets/useSheetResult';

export type DateTimeRequest = Omit<DateTimePickerProps, 'onConfirm' | 'onCancel'>;

function DateTimePrompt({
  onConfirm,
  ...request
}: Omit<DateTimePickerProps, 'onCancel'>): React.JSX.Element {
  const { DateTimePicker } = useDeviceServices().components;
  const closeSheet = useCloseSheet();
  const confirmValue = (value: Date): void => {
    onConfirm(value);
    closeSheet();
  };
  return <DateTimePicker {...request} onConfirm={confirmValue} onCancel={() => closeSheet()} />;
}

/** Returns a function that opens the phone's picker. It resolves to null if the user cancels. */
export function useDateTimePicker(): (request: DateTimeRequest) => Promise<Date | null> {
  const requestResult = useSheetResult();
  return (request) =>
    requestResult<Date>((onConfirm) => <DateTimePrompt {...request} onConfirm={onConfirm} />);
}
