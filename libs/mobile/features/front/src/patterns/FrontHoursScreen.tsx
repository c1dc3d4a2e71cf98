import { listFrontDurations } from '@covey/domain';
import { useLiveQuery, useNow, type ScreenProps } from '@covey/mobile/core';
import { listFrontSpans } from '@covey/storage';
import { MemberHoursRow } from './MemberHoursRow';
import { RangeListScreen } from './RangeListScreen';

export function FrontHoursScreen({ route }: ScreenProps<'FrontHours'>): React.JSX.Element {
  const { range } = route.params;
  const now = useNow();
  const durations = listFrontDurations(useLiveQuery(listFrontSpans, range), range, now);
  const maxDurationMs = durations[0]?.durationMs ?? 0;

  return (
    <RangeListScreen
      title="Hours fronted"
      range={range}
      items={durations.map((duration) => ({ ...duration, id: duration.memberId }))}
      renderRow={(duration) => <MemberHoursRow duration={duration} maxDurationMs={maxDurationMs} />}
    />
  );
}
