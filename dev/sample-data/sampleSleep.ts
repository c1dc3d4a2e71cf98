import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { getMainMemberId } from './sampleMembers';
import { MINUTES_PER_DAY, type SampleWriter } from './SampleWriter';

const WAKE_MINUTE_OF_DAY = 7 * 60;
const SLEEP_NOTES = ['Woke up twice', 'Read too late', 'Rain on the window all night'];

export function addSleepLogs(writer: SampleWriter, dayCount: number): void {
  const minuteOfDay = differenceInMinutes(writer.now, startOfDay(writer.now));
  for (let daysAgo = 0; daysAgo < dayCount; daysAgo++) {
    const endMinutesAgo =
      daysAgo * MINUTES_PER_DAY + minuteOfDay - WAKE_MINUTE_OF_DAY - writer.pickInteger(0, 30);
    if (endMinutesAgo < 0) continue;

    const minuteCount = writer.pickInteger(340, 520);
    writer.addRecord('SleepLog', endMinutesAgo, {
      start: writer.getTimestamp(endMinutesAgo + minuteCount),
      end: writer.getTimestamp(endMinutesAgo),
      quality: Math.round((minuteCount - 220) / 60),
      memberId: writer.pickItem([getMainMemberId('Juno'), getMainMemberId('Wren'), null]),
      note: writer.pickBoolean(20) ? writer.pickItem(SLEEP_NOTES) : null,
    });
  }
}
