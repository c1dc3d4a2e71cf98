import { getActivityCounts, listDistinctMemberIds, type ActivitySummary } from '@covey/domain';
import { useAppNavigation, useLiveQuery, useNow } from '@covey/mobile/core';
import { useMember, useMembers } from '@covey/mobile/member-ui';
import { accentColors, ListCard, ListRow } from '@covey/mobile/ui';
import { listUnreadActivitySummaries } from '@covey/storage';
import History from 'lucide-react-native/icons/history';
import { describeActivity } from './describeActivity';

const MAX_ROW_COUNT = 3;

function UnreadSummaryRow({ summary }: { summary: ActivitySummary }): React.JSX.Element {
  const navigation = useAppNavigation();
  const { memberId, period, frontSpans } = summary;
  const member = useMember(memberId);
  const fronterNames = useMembers(listDistinctMemberIds(frontSpans)).map(({ name }) => name);

  return (
    <ListRow
      hasChevron
      variant="strong"
      icon={History}
      iconColor={accentColors.violet}
      title={`${period.hasFrontedBefore ? 'Welcome back' : 'Welcome'}, ${member.name}`}
      subtitle={describeActivity(getActivityCounts(summary), fronterNames)}
      numberOfLines={2}
      onPress={() => navigation.navigate('ActivitySummary', { memberId })}
    />
  );
}

/** Links to the activity summary of each fronter who has not marked theirs as read. */
export function UnreadSummariesCard(): React.JSX.Element | null {
  const summaries = useLiveQuery(listUnreadActivitySummaries, MAX_ROW_COUNT, useNow());
  if (summaries.length === 0) return null;

  return (
    <ListCard>
      {summaries.map((summary) => (
        <UnreadSummaryRow key={summary.memberId} summary={summary} />
      ))}
    </ListCard>
  );
}
