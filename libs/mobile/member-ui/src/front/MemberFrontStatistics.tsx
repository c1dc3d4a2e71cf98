import {
  addLocalDays,
  getLocalDatesRange,
  getMedianSpanDuration,
  listFrontDurations,
} from '@covey/domain';
import {
  formatApproximateDuration,
  useDateFormatter,
  useLiveQuery,
  useNow,
  useToday,
} from '@covey/mobile/core';
import { StatCard } from '@covey/mobile/ui';
import {
  getLastFrontedAt,
  listFronterIds,
  listFrontSpans,
  listLatestMemberSpans,
} from '@covey/storage';
import { daysInYear, millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { formatHours } from './formatHours';

const RECENT_DAY_COUNT = 30;
const MEDIAN_SAMPLE_SIZE = 50;
const MISSING_VALUE = 'Not yet';

/** The text has to fit a third of the card on one line. */
function useLastFrontedText(memberId: string): string {
  const now = useNow();
  const { formatDate, formatTime } = useDateFormatter();
  const isFronting = useLiveQuery(listFronterIds).includes(memberId);
  const lastFrontedAt = useLiveQuery(getLastFrontedAt, memberId);
  if (isFronting) return 'Now';
  if (lastFrontedAt === null) return MISSING_VALUE;

  const elapsedMs = now.getTime() - Date.parse(lastFrontedAt);
  if (elapsedMs < millisecondsInHour) return formatTime(lastFrontedAt);
  if (elapsedMs < millisecondsInDay) return `${formatApproximateDuration(elapsedMs)} ago`;
  if (elapsedMs < daysInYear * millisecondsInDay) return formatDate(lastFrontedAt, 'dayMonth');
  return String(new Date(lastFrontedAt).getFullYear());
}

export function MemberFrontStatistics({ memberId }: { memberId: string }): React.JSX.Element {
  const now = useNow();
  const today = useToday();
  const lastFrontedText = useLastFrontedText(memberId);
  const range = getLocalDatesRange(addLocalDays(today, 1 - RECENT_DAY_COUNT), today);
  const [recentDuration] = listFrontDurations(
    useLiveQuery(listFrontSpans, range, { memberId }),
    range,
    now,
  );
  const medianDurationMs = getMedianSpanDuration(
    useLiveQuery(listLatestMemberSpans, memberId, MEDIAN_SAMPLE_SIZE),
  );

  return (
    <StatCard
      statistics={[
        { label: 'Last fronted', value: lastFrontedText },
        {
          label: `Last ${RECENT_DAY_COUNT} days`,
          value: formatHours(recentDuration?.durationMs ?? 0),
        },
        {
          label: 'Usual length',
          value: medianDurationMs === null ? MISSING_VALUE : formatHours(medianDurationMs),
        },
      ]}
    />
  );
}
