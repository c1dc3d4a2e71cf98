import { useDateFormatter, useNow } from '@covey/mobile/core';
import { startOfMinute } from 'date-fns/startOfMinute';
import Clock from 'lucide-react-native/icons/clock';
import { useDateTimePicker } from '../device/useDateTimePicker';
import { PickerField, type PickerFieldProps } from './PickerField';

export interface DateTimeFieldProps extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  /** An ISO timestamp. */
  value: string | null;
  onChange: (value: string) => void;
  /** Where the picker starts while `value` is null. Defaults to now. */
  suggestedValue?: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function DateTimeField({
  value,
  onChange,
  suggestedValue,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateTimeFieldProps): React.JSX.Element {
  const now = useNow();
  const { formatDayAndTime } = useDateFormatter();
  const pickDateTime = useDateTimePicker();

  const pickValue = async (): Promise<void> => {
    const pickedTime = await pickDateTime({
      title: fieldProps.label,
      mode: 'datetime',
      value: value === null ? (suggestedValue ?? now) : new Date(value),
      minimumDate,
      maximumDate,
    });
    if (pickedTime !== null) onChange(startOfMinute(pickedTime).toISOString());
  };

  return (
    <PickerField
      icon={Clock}
      {...fieldProps}
      valueText={value && formatDayAndTime(value, now)}
      onPress={pickValue}
    />
  );
}
