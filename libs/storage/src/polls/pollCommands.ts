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

/** Returns the fields that, together with an option's label, determine what a vote means. */
function getVotingTerms({ question, multi, anonymous }: PollInput): Partial<FieldsOf<'Poll'>> {
  return { question, multi, anonymous };
}

/**
 * Another device can hold a vote that has not synced yet. An option therefore keeps its id only if
 * its label and the voting terms are unchanged. The terms are written with the options, under one
 * clock, so that no merge pairs the options of an anonymous poll with `anonymous: false`.
 */
function updateBallotFields(
  store: RecordStore,
  poll: Poll,
  values: PollInput,
  baseline: PollInput,
): void {
  const terms = getVotingTerms(values);
  if (isEqual(terms, getVotingTerms(baseline)) && isEqual(values.options, baseline.options)) return;

  const reusableOptions = isEqual(terms, getVotingTerms(poll)) ? poll.options : [];
  const options = assignOptionIds(store, values.options, reusableOptions);
  // With an empty baseline, the unchanged fields also get the new clock.
  store.updateRecord('Poll', poll.id, { ...terms, options }, {});
}

export function createPoll(store: RecordStore, input: PollInput): Poll {
  const values = parseInput(pollInputSchema, input);
  assertPollExpiryIsFuture(values.expiresAt, store.getNow());
  const options = assignOptionIds(store, values.options);
  return store.createRecord('Poll', { ...values, options, closedAt: null });
}

/** A change to the expiry also reopens a poll that was closed early. */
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
  const isExpiryChanged = values.expiresAt !== baseline.expiresAt;
  if (isExpiryChanged) assertPollExpiryIsFuture(values.expiresAt, store.getNow());
  const closingFields = isExpiryChanged ? { expiresAt: values.expiresAt, closedAt: null } : {};

  return store.runTransaction(() => {
    updateBallotFields(store, poll, values, baseline);
    return store.updateRecord('Poll', pollId, closingFields);
  });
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
