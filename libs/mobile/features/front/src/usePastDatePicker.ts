import { getLocalDate, parseLocalDate } from '@covey/domain';
import { useRecordStore } from '@covey/mobile/core';
import { useDateTimePicker } from '@covey/mobile/ui';

/** Returns a function that asks for a local date up to today. It resolves to null on cancel. */
export function usePastDatePicker(): (
  title: string,
  initialDate: string,
) => Promise<string | null> {
  const { getNow } = useRecordStore();
  const pickDateTime = useDateTimePicker();

  return async (title, initialDate) => {
    const pickedTime = await pickDateTime({
      title,
      mode: 'date',
      value: parseLocalDate(initialDate),
      maximumDate: getNow(),
    });
    return pickedTime && getLocalDate(pickedTime);
  };
}
