import { clipSpans, getLocalDatesRange } from '@covey/domain';
import { useLiveQuery, useNow, useToday } from '@covey/mobile/core';
import { FrontBar } from '@covey/mobile/member-ui';
import { Stack } from '@covey/mobile/ui';
import { listFrontSpans } from '@covey/storage';
import { startOfHour } from 'date-fns/startOfHour';
import { HourAxis } from '../HourAxis';

/** Today's fronting, from the hour of the first session until now. */
export function TodayBar(): React.JSX.Element | null {
  const now = useNow();
  const todayRange = getLocalDatesRange(useToday());
  const spans = useLiveQuery(listFrontSpans, todayRange);
  const [firstSpan] = clipSpans(spans, todayRange, now);
  if (firstSpan === undefined) return null;

  const range = {
    start: startOfHour(firstSpan.start).getTime(),
    end: Math.max(now.getTime() + 1, firstSpan.end),
  };
  return (
    <Stack gap="xs">
      <FrontBar spans={spans} range={range} height={10} />
      <HourAxis range={range} endLabel="Now" />
    </Stack>
  );
}
