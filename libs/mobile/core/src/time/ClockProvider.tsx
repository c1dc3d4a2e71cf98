import { getLocalDate } from '@covey/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { createRequiredContext } from '../createRequiredContext';
import { useDeviceServices } from '../services/DeviceServicesContext';
import { useRecordStore } from '../session/AppSessionContext';
import { useStableValue } from '../session/useStableValue';
import { createDateFormatter, type DateFormatter } from './createDateFormatter';
import { useForegroundEffect } from './useForegroundEffect';

const [NowContext, useNow] = createRequiredContext<Date>('NowContext');
const [TodayContext, useToday] = createRequiredContext<string>('TodayContext');
const [DateFormatterContext, useDateFormatter] =
  createRequiredContext<DateFormatter>('DateFormatterContext');

export { useDateFormatter, useNow, useToday };

/**
 * One timer for every elapsed-time label. `useNow` changes at each full minute, on return to the
 * foreground and after a switch. `useToday` (YYYY-MM-DD) changes only with the local date.
 */
export function ClockProvider({ children }: PropsWithChildren): React.JSX.Element {
  const { deviceInfo } = useDeviceServices();
  const { database, getNow } = useRecordStore();
  const [now, setNow] = useState(getNow);
  const localeSettings = useStableValue(deviceInfo.getLocaleSettings());
  const dateFormatter = useMemo(() => createDateFormatter(localeSettings), [localeSettings]);

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timer = setTimeout(() => setNow(getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [now, getNow]);

  // Otherwise a session that started in the current minute would start after `now`.
  useEffect(
    () =>
      database.subscribeToChanges((changedTables) => {
        if (changedTables.has('FrontSession')) setNow(getNow());
      }),
    [database, getNow],
  );

  useForegroundEffect(() => setNow(getNow()));

  return (
    <DateFormatterContext value={dateFormatter}>
      <TodayContext value={getLocalDate(now)}>
        <NowContext value={now}>{children}</NowContext>
      </TodayContext>
    </DateFormatterContext>
  );
}
