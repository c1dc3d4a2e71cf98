import { MemberStrip } from '@covey/mobile/member-ui';
import { Notice, Section } from '@covey/mobile/ui';
import type { PollWithResults } from '@covey/storage';
import { BallotSection } from './BallotSection';
import { ResultsSection } from './ResultsSection';
import type { Voting } from './useVoting';
import { VOTER_PICKER_TITLE } from './VoteButtons';

interface VotingSectionsProps {
  poll: PollWithResults;
  voting: Voting;
}

export function VotingSections({ poll, voting }: VotingSectionsProps): React.JSX.Element {
  const { showsResults } = voting;

  return (
    <>
      {poll.anonymous && showsResults ? (
        <Notice kind="success" message="Your vote is counted. No names are shown." />
      ) : (
        <Section title={showsResults ? 'You voted as' : VOTER_PICKER_TITLE}>
          <MemberStrip
            label={VOTER_PICKER_TITLE}
            selectedId={voting.voterId}
            onChange={voting.selectVoter}
          />
        </Section>
      )}
      {showsResults ? (
        <ResultsSection results={poll.results} votedOptionIds={voting.votedOptionIds} />
      ) : (
        <BallotSection poll={poll} voting={voting} />
      )}
    </>
  );
}
