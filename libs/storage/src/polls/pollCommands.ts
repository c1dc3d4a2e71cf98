import {
  assertBallotIsValid,
  assertPollExpiryIsFuture,
  getVoteId,
  isPollClosed,
  parseInput,
  pollInputSchema,
  ValidationError,
  type FieldsOf,
  type Poll,
  type PollInput,
  type PollOption,
} from '@covey/domain';
import isEqual from 'fast-deep-equal';
import { getMemberSummary } from '../members';
import type { RecordStore } from '../records';
import { getPollWithResults, type PollWithResults } from './pollQueries';

function requirePoll(store: RecordStore, pollId: string): PollWithResults {
  const poll = getPollWithResults(store, pollId);
  if (poll === null) throw new ValidationError('This poll was deleted.');
  return poll;
}

/** An option takes the id of the one in `reusableOptions` with the same label, or else a new id. */
function assignOptionIds(
  store: RecordStore,
  options: PollInput['options'],
  reusableOptions: readonly PollOption[] = [],
): PollOption[] {
  return options.map(({ label }) => ({
    id: reusableOptions.find((option) => option.label === label)?.id ?? store.generateId(),
    label,
  }));
}

/**
 * Another device can hold a vote that has not synced yet. New option ids keep that vote from
 * counting for a reworded option or under other voting rules, where an anonymous vote would appear
 * with its voter's name.
 */
function buildEditedOptions(
  store: RecordStore,
  poll: Poll,
  values: PollInput,
  baseline: PollInput,
): PollOption[] {
  const areRulesChanged =
    values.anonymous !== baseline.anonymous || values.multi !== baseline.multi;
  if (areRulesChanged) return assignOptionIds(store, values.options);
  if (isEqual(values.options, baseline.options)) return poll.options;
  return assignOptionIds(store, values.options, poll.options);
}

export function createPoll(store: RecordStore, input: PollInput): Poll {
  const values = parseInput(pollInputSchema, input);
  assertPollExpiryIsFuture(values.expiresAt, store.getNow());
  const options = assignOptionIds(store, values.options);
  return store.createRecord('Poll', { ...values, options, closedAt: null });
}

export function updatePoll(
  store: RecordStore,
  pollId: string,
  input: PollInput,
  baseline: PollInput,
): Poll {
  const poll = requirePoll(store, pollId);
  if (poll.results.voterCount > 0) {
    throw new ValidationError('Someone has voted, so this poll can’t be edited any more.');
  }
  const values = parseInput(pollInputSchema, input);
  if (values.expiresAt !== baseline.expiresAt) {
    assertPollExpiryIsFuture(values.expiresAt, store.getNow());
  }
  const options = buildEditedOptions(store, poll, values, baseline);
  return store.updateRecord(
    'Poll',
    pollId,
    { ...values, options },
    { ...baseline, options: poll.options },
  );
}

export function closePoll(store: RecordStore, pollId: string): void {
  const now = store.getNow();
  if (isPollClosed(requirePoll(store, pollId), now)) return;
  store.updateRecord('Poll', pollId, { closedAt: now.toISOString() });
}

/** Stores a member's vote. It replaces their earlier vote, also one from another device. */
export function castVote(store: RecordStore, vote: FieldsOf<'Vote'>): void {
  const { pollId, voterMemberId, optionIds } = vote;
  const voter = getMemberSummary(store, voterMemberId);
  assertBallotIsValid(requirePoll(store, pollId), { voter, optionIds }, store.getNow());
  store.createRecord('Vote', vote, getVoteId(pollId, voterMemberId));
}
