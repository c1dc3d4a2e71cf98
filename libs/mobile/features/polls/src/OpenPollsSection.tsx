import { useAppNavigation, useLiveQuery } from '@covey/mobile/core';
import { accentColors, ListCard, ListRow, Section } from '@covey/mobile/ui';
import { countPolls, getPollWithResults, listOpenPollIds } from '@covey/storage';
import Vote from 'lucide-react-native/icons/vote';
import { formatPollStatus, formatVoterCount } from './pollText';
import { usePollClock } from './usePollClock';

const MAX_ROW_COUNT = 3;
const ROW_APPEARANCE = { icon: Vote, iconColor: accentColors.rose, hasChevron: true };

function OpenPollRow({ pollId, now }: { pollId: string; now: Date }): React.JSX.Element | null {
  const navigation = useAppNavigation();
  const poll = useLiveQuery(getPollWithResults, pollId);
  if (poll === null) return null;

  return (
    <ListRow
      {...ROW_APPEARANCE}
      title={poll.question}
      subtitle={`${formatPollStatus(poll, now)} · ${formatVoterCount(poll.results)}`}
      numberOfLines={2}
      onPress={() => navigation.navigate('PollDetail', { pollId })}
    />
  );
}

export function OpenPollsSection(): React.JSX.Element {
  const navigation = useAppNavigation();
  const now = usePollClock();
  const pollIds = useLiveQuery(listOpenPollIds, now);
  const hasPolls = useLiveQuery(countPolls) > 0;
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all polls',
    onPress: () => navigation.navigate('Polls'),
  };

  return (
    <Section
      title="Open polls"
      detail={pollIds.length > 0 ? pollIds.length : undefined}
      action={hasPolls ? seeAllAction : undefined}
    >
      <ListCard>
        {pollIds.length === 0 && (
          <ListRow
            {...ROW_APPEARANCE}
            title="Start a poll"
            subtitle="Decide things together"
            onPress={() => navigation.navigate('PollForm')}
          />
        )}
        {pollIds.slice(0, MAX_ROW_COUNT).map((pollId) => (
          <OpenPollRow key={pollId} pollId={pollId} now={now} />
        ))}
      </ListCard>
    </Section>
  );
}
