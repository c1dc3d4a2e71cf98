import type { NoteInput } from '@covey/domain';
import { useDeviceServices, useNow } from '@covey/mobile/core';
import { DateTimeField, useAction } from '@covey/mobile/ui';
import { addHours } from 'date-fns/addHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import Bell from 'lucide-react-native/icons/bell';
import { useController, type Control } from 'react-hook-form';
import { NotificationNotice } from '../reminders/NotificationNotice';

export function ReminderField({ control }: { control: Control<NoteInput> }): React.JSX.Element {
  const now = useNow();
  const { permissions } = useDeviceServices();
  const { field, fieldState } = useController({ control, name: 'remindAt' });
  const [requestPermission, isRequesting] = useAction(() =>
    permissions.requestPermission('notifications'),
  );

  const setReminder = (remindAt: string): void => {
    field.onChange(remindAt);
    requestPermission();
  };

  return (
    <>
      <DateTimeField
        label="Reminder time"
        placeholder="None"
        icon={Bell}
        value={field.value}
        suggestedValue={roundToNearestMinutes(addHours(now, 1), { nearestTo: 15 })}
        minimumDate={now}
        error={fieldState.error?.message}
        onChange={setReminder}
        onClear={() => field.onChange(null)}
      />
      {field.value !== null && !isRequesting && <NotificationNotice />}
    </>
  );
}
