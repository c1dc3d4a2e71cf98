import { useLiveQuery, useNow, useRecordStore } from '@covey/mobile/core';
import { getNextPollExpiry } from '@covey/storage';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

interface ExpiryTick {
  /** The value of `useNow` that this tick follows. The next value supersedes the tick. */
  minuteNow: Date;
  now: Date;
}

/** Like `useNow`, but the time also changes at the moment when a poll expires. */
export function usePollClock(): Date {
  const minuteNow = useNow();
  const { getNow } = useRecordStore();
  const [expiryTick, setExpiryTick] = useState<ExpiryTick>(() => ({ minuteNow, now: getNow() }));
  const now = expiryTick.minuteNow === minuteNow ? expiryTick.now : minuteNow;
  const nextExpiry = useLiveQuery(getNextPollExpiry, now);

  useEffect(() => {
    if (nextExpiry === null) return;
    const delayMs = Date.parse(nextExpiry) - getNow().getTime();
    // The effect runs again every minute, and a delay of over 24 days would overflow the timer.
    if (delayMs > millisecondsInMinute) return;
    const timer = setTimeout(
      () => setExpiryTick({ minuteNow, now: getNow() }),
      Math.max(0, delayMs),
    );
    return () => clearTimeout(timer);
  }, [nextExpiry, now, minuteNow, getNow]);

  return now;
}
