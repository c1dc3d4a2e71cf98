import { buildNewPollInput, getVoteId } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore, TestClock } from '@covey/test/storage/createTestStore';
import { deleteRecord } from '../records';
import { castVote, closePoll, createPoll, updatePoll } from './pollCommands';
import { getPollInput, getPollWithResults } from './pollQueries';

const NOON = '2027-01-08T12:00:00.000Z';
const EVENING = '2027-01-08T18:00:00.000Z';

let clock, store, atlas;

beforeEach(() => {
  clock = new TestClock(NOON);
  store = createTestStore(clock);
  atlas = insertTestRecord(store, 'Member');
});

function createLunchPoll(values = {}) {
  const options = [{ label: 'Soup' }, { label: 'Rice' }];
  return createPoll(store, { ...buildNewPollInput(), question: 'Lunch?', options, ...values });
}

function editPoll(poll, values) {
  const baseline = getPollInput(store, poll.id);
  return updatePoll(store, poll.id, { ...baseline, ...values }, baseline);
}

function buildVote(poll, labels, voter = atlas) {
  const optionIds = poll.options.filter(({ label }) => labels.includes(label)).map(({ id }) => id);
  return { pollId: poll.id, voterMemberId: voter.id, optionIds };
}

function getVoteCounts(poll) {
  const { options } = getPollWithResults(store, poll.id).results;
  return Object.fromEntries(options.map(({ label, voteCount }) => [label, voteCount]));
}

describe('createPoll', () => {
  it('rejects an expiry that is not in the future', () => {
    expect(() => createLunchPoll({ expiresAt: NOON })).toThrow('already passed');
  });
});

describe('castVote', () => {
  it('replaces the earlier vote of the same member', () => {
    const poll = createLunchPoll();
    castVote(store, buildVote(poll, ['Soup']));

    castVote(store, buildVote(poll, ['Rice']));

    expect(getVoteCounts(poll)).toEqual({ Soup: 0, Rice: 1 });
  });

  it('derives the id from the poll and the voter', () => {
    const poll = createLunchPoll();

    castVote(store, buildVote(poll, ['Soup']));

    expect(store.findRecords('Vote')).toMatchObject([{ id: getVoteId(poll.id, atlas.id) }]);
  });

  it('accepts two options on a multiple-choice poll', () => {
    const poll = createLunchPoll({ multi: true });

    castVote(store, buildVote(poll, ['Soup', 'Rice']));

    expect(getVoteCounts(poll)).toEqual({ Soup: 1, Rice: 1 });
  });

  it('rejects two options on a single-choice poll', () => {
    expect(() => castVote(store, buildVote(createLunchPoll(), ['Soup', 'Rice']))).toThrow(
      'only one option',
    );
  });

  it('rejects a vote without options', () => {
    expect(() => castVote(store, buildVote(createLunchPoll(), []))).toThrow('Choose an option');
  });

  it('rejects an option that the poll does not have', () => {
    const vote = { ...buildVote(createLunchPoll(), []), optionIds: [store.generateId()] };

    expect(() => castVote(store, vote)).toThrow('The options have changed');
  });

  it.each(['isCustomFront', 'archived', 'deleted'])('rejects a voter with %s', (flag) => {
    const voter = insertTestRecord(store, 'Member', { [flag]: true });

    expect(() => castVote(store, buildVote(createLunchPoll(), ['Soup'], voter))).toThrow(
      'can’t vote',
    );
  });

  it('rejects a vote at the time of expiry', () => {
    const poll = createLunchPoll({ expiresAt: EVENING });
    clock.setTime(EVENING);

    expect(() => castVote(store, buildVote(poll, ['Soup']))).toThrow('This poll has closed.');
  });

  it('keeps counting a vote after its voter is deleted', () => {
    const poll = createLunchPoll();
    castVote(store, buildVote(poll, ['Soup']));

    deleteRecord(store, 'Member', atlas.id);

    expect(getVoteCounts(poll)).toEqual({ Soup: 1, Rice: 0 });
  });
});

describe('closePoll', () => {
  it('ends voting before the expiry', () => {
    const poll = createLunchPoll({ expiresAt: EVENING });

    closePoll(store, poll.id);

    expect(() => castVote(store, buildVote(poll, ['Soup']))).toThrow('This poll has closed.');
  });

  it('keeps the time of the first closing', () => {
    const poll = createLunchPoll();
    closePoll(store, poll.id);
    clock.setTime(EVENING);

    closePoll(store, poll.id);

    expect(getPollWithResults(store, poll.id).closedAt).toBe(NOON);
  });
});

describe('updatePoll', () => {
  it('edits a poll without votes', () => {
    expect(editPoll(createLunchPoll(), { question: 'Dinner?' }).question).toBe('Dinner?');
  });

  it('rejects an edit once there is a vote', () => {
    const poll = createLunchPoll();
    castVote(store, buildVote(poll, ['Soup']));

    expect(() => editPoll(poll, { question: 'Dinner?' })).toThrow('can’t be edited');
  });

  it('rejects a new expiry that is not in the future', () => {
    expect(() => editPoll(createLunchPoll(), { expiresAt: NOON })).toThrow('already passed');
  });

  it('reopens a closed poll that gets a new expiry', () => {
    const poll = createLunchPoll();
    closePoll(store, poll.id);

    expect(editPoll(poll, { expiresAt: EVENING }).closedAt).toBeNull();
  });

  it('keeps a closed poll closed when its question is edited', () => {
    const poll = createLunchPoll();
    closePoll(store, poll.id);

    expect(editPoll(poll, { question: 'Dinner?' }).closedAt).toBe(NOON);
  });
});
