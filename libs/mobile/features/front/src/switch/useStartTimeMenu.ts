import { formatDuration, useRecordStore } from '@covey/mobile/core';
import { useDateTimePicker, useMenu } from '@covey/mobile/ui';
import { millisecondsInMinute } from 'date-fns/constants';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subMinutes } from 'date-fns/subMinutes';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

const PRESET_MINUTE_COUNTS = [5, 15, 30, 60];
const TITLE = 'When was the switch?';

/** Returns a function that asks for the time of a switch. `onChange` receives null for "now". */
export function useStartTimeMenu(
  start: string | null,
  onChange: (start: string | null) => void,
): () => void {
  const { getNow } = useRecordStore();
  const openMenu = useMenu();
  const pickDateTime = useDateTimePicker();

  const pickStart = async (): Promise<void> => {
    const now = getNow();
    const value = start === null ? now : new Date(start);
    const pickedTime = await pickDateTime({
      title: TITLE,
      mode: 'datetime',
      value,
      maximumDate: now,
    });
    if (pickedTime !== null) onChange(startOfMinute(pickedTime).toISOString());
  };

  return () =>
    openMenu({
      title: TITLE,
      items: [
        { title: 'Just now', icon: Clock, onPress: () => onChange(null) },
        ...PRESET_MINUTE_COUNTS.map((minuteCount) => ({
          title: `${formatDuration(minuteCount * millisecondsInMinute)} ago`,
          icon: RotateCcw,
          onPress: () => onChange(subMinutes(getNow(), minuteCount).toISOString()),
        })),
        { title: 'Pick a date and time', icon: CalendarClock, onPress: pickStart },
      ],
    });
}
