import type { Poll, PollOption, Vote } from '../records';

export interface PollOptionResult extends PollOption {
  voteCount: number;
  /** The share of voters, from 0 to 1. On a multiple-choice poll the shares can exceed 1 in sum. */
  fraction: number;
  /** Whether the option has votes and no other has more. */
  isLeading: boolean;
  /** Always empty on an anonymous poll. */
  voterIds: string[];
}

export interface PollResults {
  voterCount: number;
  options: PollOptionResult[];
}

/** A vote that names only removed options is not counted. */
export function tallyVotes(
  poll: Pick<Poll, 'options' | 'anonymous'>,
  votes: readonly Pick<Vote, 'optionIds' | 'voterMemberId'>[],
): PollResults {
  const tallies = poll.options.map((option) => ({
    option,
    voterIds: votes
      .filter(({ optionIds }) => optionIds.includes(option.id))
      .map(({ voterMemberId }) => voterMemberId),
  }));
  const voterCount = new Set(tallies.flatMap(({ voterIds }) => voterIds)).size;
  const maxVoteCount = Math.max(...tallies.map(({ voterIds }) => voterIds.length));

  return {
    voterCount,
    options: tallies.map(({ option, voterIds }) => ({
      ...option,
      voteCount: voterIds.length,
      fraction: voterCount === 0 ? 0 : voterIds.length / voterCount,
      isLeading: voterCount > 0 && voterIds.length === maxVoteCount,
      voterIds: poll.anonymous ? [] : voterIds,
    })),
  };
}

/** Returns what `voterId` chose. The results of an anonymous poll always give an empty list. */
export function listVotedOptionIds({ options }: PollResults, voterId: string): string[] {
  return options.filter(({ voterIds }) => voterIds.includes(voterId)).map(({ id }) => id);
}
