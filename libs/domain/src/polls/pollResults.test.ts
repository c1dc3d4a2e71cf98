import { listVotedOptionIds, tallyVotes } from './pollResults';

const NAMED_POLL = {
  anonymous: false,
  options: [
    { id: 'soup', label: 'Soup' },
    { id: 'rice', label: 'Rice' },
  ],
};
const ANONYMOUS_POLL = { ...NAMED_POLL, anonymous: true };
const VOTES = [
  { voterMemberId: 'atlas', optionIds: ['soup', 'rice'] },
  { voterMemberId: 'bee', optionIds: ['soup'] },
];

describe('tallyVotes', () => {
  it('counts each option as a share of the voters', () => {
    expect(tallyVotes(NAMED_POLL, VOTES)).toMatchObject({
      voterCount: 2,
      options: [
        { voteCount: 2, fraction: 1 },
        { voteCount: 1, fraction: 0.5 },
      ],
    });
  });

  it('lists the voters of a named poll', () => {
    expect(tallyVotes(NAMED_POLL, VOTES).options.map(({ voterIds }) => voterIds)).toEqual([
      ['atlas', 'bee'],
      ['atlas'],
    ]);
  });

  it('contains no voter of an anonymous poll', () => {
    expect(JSON.stringify(tallyVotes(ANONYMOUS_POLL, VOTES))).not.toMatch(/atlas|bee/);
  });

  it('marks only the option with the most votes as leading', () => {
    expect(tallyVotes(NAMED_POLL, VOTES).options.map(({ isLeading }) => isLeading)).toEqual([
      true,
      false,
    ]);
  });

  it('has no leading option without votes', () => {
    expect(tallyVotes(NAMED_POLL, []).options[0]).toMatchObject({ fraction: 0, isLeading: false });
  });

  it('does not count a vote for a removed option', () => {
    const votes = [...VOTES, { voterMemberId: 'cass', optionIds: ['removed'] }];

    expect(tallyVotes(NAMED_POLL, votes)).toEqual(tallyVotes(NAMED_POLL, VOTES));
  });
});

describe('listVotedOptionIds', () => {
  it('returns the choice of a voter on a named poll', () => {
    expect(listVotedOptionIds(tallyVotes(NAMED_POLL, VOTES), 'bee')).toEqual(['soup']);
  });

  it('returns nothing on an anonymous poll', () => {
    expect(listVotedOptionIds(tallyVotes(ANONYMOUS_POLL, VOTES), 'bee')).toEqual([]);
  });
});
