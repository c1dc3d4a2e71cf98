import { isPollClosed } from '@covey/domain';
import { useLiveQuery, type ScreenProps } from '@covey/mobile/core';
import { DeletedRecordScreen, Screen, ScrollContent } from '@covey/mobile/ui';
import { getPollWithResults, type PollWithResults } from '@covey/storage';
import { usePollClock } from '../usePollClock';
import { PollDates } from './PollDates';
import { PollHeading } from './PollHeading';
import { PollMenuButton } from './PollMenuButton';
import { ResultsSection } from './ResultsSection';
import { useVoting } from './useVoting';
import { VoteButtons } from './VoteButtons';
import { VotingSections } from './VotingSections';

function PollDetail({ poll }: { poll: PollWithResults }): React.JSX.Element {
  const now = usePollClock();
  const voting = useVoting(poll);
  const isClosed = isPollClosed(poll, now);

  return (
    <Screen
      navigationActions={<PollMenuButton poll={poll} isClosed={isClosed} />}
      footer={!isClosed && <VoteButtons voting={voting} />}
    >
      <ScrollContent>
        <PollHeading poll={poll} now={now} />
        {isClosed ? (
          <ResultsSection results={poll.results} />
        ) : (
          <VotingSections poll={poll} voting={voting} />
        )}
        <PollDates poll={poll} now={now} />
      </ScrollContent>
    </Screen>
  );
}

export function PollDetailScreen({ route }: ScreenProps<'PollDetail'>): React.JSX.Element {
  const poll = useLiveQuery(getPollWithResults, route.params.pollId);
  if (poll === null) return <DeletedRecordScreen title="This poll was deleted" />;
  return <PollDetail key={poll.id} poll={poll} />;
}
