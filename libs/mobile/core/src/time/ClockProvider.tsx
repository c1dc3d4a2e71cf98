import { getLocalDate } from '@covey/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { createRequiredContext } from '../createRequiredContext';
import { useDeviceServices } from '../services/DeviceServicesContext';
import { useRecordStore } from '../session/AppSessionContext';
import { useQueryResult } from '../session/useQueryResult';
import { useStableValue } from '../session/useStableValue';
import { createDateFormatter, type DateFormatter } from './createDateFormatter';
import { ObservableClock } from './ObservableClock';
import { useForegroundEffect } from './useForegroundEffect';

const [ClockContext, useClock] = createRequiredContext<ObservableClock>('ClockContext');
const [TodayContext, useToday] = createRequiredContext<string>('TodayContext');
const [DateFormatterContext, useDateFormatter] =
  createRequiredContext<DateFormatter>('DateFormatterContext');

export { useDateFormatter, useToday };

/** Like a live query, it does not re-render a screen that is not focused. */
export function useNow(): Date {
  return useQueryResult(useClock());
}

/**
 * One timer for every elapsed-time label. `useNow` changes at each full minute, on return to the
 * foreground and after a switch. `useToday` (YYYY-MM-DD) changes only with the local date.
 */
export function ClockProvider({ children }: PropsWithChildren): React.JSX.Element {
  const { deviceInfo } = useDeviceServices();
  const { database, getNow } = useRecordStore();
  const [clock] = useState(() => new ObservableClock(getNow));
  const now = useQueryResult(clock);
  const localeSettings = useStableValue(deviceInfo.getLocaleSettings());
  const dateFormatter = useMemo(() => createDateFormatter(localeSettings), [localeSettings]);

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timer = setTimeout(clock.updateTime, delayMs);
    return () => clearTimeout(timer);
  }, [now, clock]);

  // Otherwise a session that started in the current minute would start after `now`.
  useEffect(
    () =>
      database.subscribeToChanges((changedTables) => {
        if (changedTables.has('FrontSession')) clock.updateTime();
      }),
    [database, clock],
  );

  useForegroundEffect(clock.updateTime);

  return (
    <DateFormatterContext value={dateFormatter}>
      <TodayContext value={getLocalDate(now)}>
        <ClockContext value={clock}>{children}</ClockContext>
      </TodayContext>
    </DateFormatterContext>
  );
}
