import type { DateTimePickerProps } from '@covey/mobile/core';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useEffectEvent, useState } from 'react';
import { normalizePickedDate } from './normalizePickedDate';

function getFirstDialogMode({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): 'date' | 'time' {
  const isDayFixed = [minimumDate, maximumDate].every(
    (limit) => limit !== undefined && isSameDay(limit, value),
  );
  return mode === 'datetime' && isDayFixed ? 'time' : 'date';
}

/** Android has no combined dialog, so `datetime` opens a date dialog and then a time dialog. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  // Opening a dialog again with newer props would reset the user's selection.
  const [initialProps] = useState(props);
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(normalizePickedDate(date, props)),
  );
  const cancelPicker = useEffectEvent(() => props.onCancel());

  useEffect(() => {
    const { mode, value, minimumDate, maximumDate } = initialProps;
    let openDialogMode: 'date' | 'time' | null = null;

    function openDialog(dialogMode: 'date' | 'time', initialDate: Date): void {
      openDialogMode = dialogMode;
      DateTimePickerAndroid.open({
        mode: dialogMode,
        value: initialDate,
        minimumDate,
        maximumDate,
        onValueChange: (_event, date) => handleResult(date),
        onDismiss: () => handleResult(null),
        onError: () => handleResult(null),
      });
    }

    function handleResult(date: Date | null): void {
      const closedDialogMode = openDialogMode;
      if (closedDialogMode === null) return;
      openDialogMode = null;

      if (date === null) cancelPicker();
      else if (mode === 'datetime' && closedDialogMode === 'date') openDialog('time', date);
      else confirmDate(date);
    }

    openDialog(getFirstDialogMode(initialProps), value);
    return () => {
      if (openDialogMode !== null) void DateTimePickerAndroid.dismiss(openDialogMode);
      openDialogMode = null;
    };
  }, [initialProps]);

  return null;
}
