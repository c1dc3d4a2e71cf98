import { buildNewPollInput } from '@covey/domain';
import { createTestGroup, runCycles } from '@covey/test/sync/createTestGroup';
import { deleteRecord } from '../records';
import { castVote, closePoll, createPoll, updatePoll } from './pollCommands';
import { getPollInput, getPollWithResults } from './pollQueries';

const SOUP = { label: 'Soup' };
const RICE = { label: 'Rice' };
const STEW = { label: 'Stew' };

let deviceA, deviceB, pollId, voterMemberId;

function syncDevices() {
  return runCycles(deviceA, deviceB, deviceA);
}

function editPoll({ store }, values) {
  const baseline = getPollInput(store, pollId);
  updatePoll(store, pollId, { ...baseline, ...values }, baseline);
}

function castVoteFor({ store }, { label }) {
  const { id } = getPollWithResults(store, pollId).options.find((option) => option.label === label);
  castVote(store, { pollId, voterMemberId, optionIds: [id] });
}

function getVoteCounts({ store }) {
  const { options } = getPollWithResults(store, pollId).results;
  return Object.fromEntries(options.map(({ label, voteCount }) => [label, voteCount]));
}

beforeEach(async () => {
  ({ deviceA, deviceB } = await createTestGroup());
  const values = { question: 'Lunch?', options: [SOUP, RICE], anonymous: true };
  pollId = createPoll(deviceA.store, { ...buildNewPollInput(), ...values }).id;
  voterMemberId = deviceA.createRecord('Member').id;
  await syncDevices();
  // Every write of deviceB is newer than the concurrent write of deviceA.
  deviceB.clock.advanceTime(1000);
});

describe('a poll on two devices', () => {
  it('counts only the later of concurrent votes by one member', async () => {
    castVoteFor(deviceA, SOUP);
    castVoteFor(deviceB, RICE);

    await syncDevices();

    expect(getVoteCounts(deviceA)).toEqual({ Soup: 0, Rice: 1 });
  });

  it('counts a vote that is concurrent with closing', async () => {
    closePoll(deviceA.store, pollId);
    castVoteFor(deviceB, RICE);

    await syncDevices();

    expect(getVoteCounts(deviceA)).toEqual({ Soup: 0, Rice: 1 });
  });

  it('counts a concurrent vote for an option that an edit kept', async () => {
    editPoll(deviceA, { options: [STEW, RICE] });
    castVoteFor(deviceB, RICE);

    await syncDevices();

    expect(getVoteCounts(deviceA)).toEqual({ Stew: 0, Rice: 1 });
  });

  it.each([
    { options: [STEW, RICE] },
    { question: 'What should we avoid?' },
    { multi: true },
    { anonymous: false },
  ])('does not count a vote for Soup that is concurrent with the edit %j', async (values) => {
    editPoll(deviceA, values);
    castVoteFor(deviceB, SOUP);

    await syncDevices();

    expect(getPollWithResults(deviceA.store, pollId).results.voterCount).toBe(0);
  });

  it('does not reveal an anonymous voter when two edits are merged', async () => {
    editPoll(deviceA, { anonymous: false });
    editPoll(deviceB, { options: [SOUP, RICE, STEW] });
    castVoteFor(deviceB, SOUP);

    await syncDevices();

    expect(JSON.stringify(getPollWithResults(deviceA.store, pollId))).not.toContain(voterMemberId);
  });

  it('merges an edit of the question with a newer edit of the expiry', async () => {
    const expiresAt = '2027-01-09T12:00:00.000Z';
    editPoll(deviceA, { question: 'Dinner?' });
    editPoll(deviceB, { expiresAt });

    await syncDevices();

    expect(getPollInput(deviceA.store, pollId)).toMatchObject({ question: 'Dinner?', expiresAt });
  });

  it('keeps its votes when a newer closing overrides its deletion', async () => {
    castVoteFor(deviceA, SOUP);
    await syncDevices();
    deleteRecord(deviceA.store, 'Poll', pollId);
    closePoll(deviceB.store, pollId);

    await syncDevices();

    expect(getVoteCounts(deviceA)).toEqual({ Soup: 1, Rice: 0 });
  });
});
