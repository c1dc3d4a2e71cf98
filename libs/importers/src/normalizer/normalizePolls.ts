import {
  deriveId,
  getVoteId,
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_POLL_OPTION_COUNT,
} from '@covey/domain';
import { joinParagraphs } from '../parsing/collections';
import type { SourcePoll, SourceVote } from '../source/SourceData';
import { fitName } from './fitText';
import { formatOptionalTime, type ImportRecord } from './ImportRecord';
import { FALLBACK_NAME } from './MemberResolver';
import type { NormalizerContext } from './NormalizerContext';

function describeVote(context: NormalizerContext, poll: SourcePoll, vote: SourceVote): string {
  const labels = vote.optionIds.map(
    (optionId) => poll.options.find(({ id }) => id === optionId)?.label ?? optionId,
  );
  const choice = `${context.members.getName(vote.memberId)} voted “${labels.join('”, “')}”`;
  return vote.comment ? `${choice}: ${vote.comment}` : choice;
}

function preservePollInNote(context: NormalizerContext, poll: SourcePoll): void {
  const optionLines = poll.options.map(({ label }) => `- ${label ?? FALLBACK_NAME}`);
  const voteLines = poll.isAnonymous
    ? []
    : poll.votes.map((vote) => describeVote(context, poll, vote));
  context.overflowNotes.push({
    id: `poll/${poll.id}`,
    kind: 'thought',
    title: `Poll: ${poll.question ?? FALLBACK_NAME}`,
    body: joinParagraphs(poll.description, optionLines.join('\n'), voteLines.join('\n\n')),
    time: poll.time,
  });
}

/** Returns each member's last vote, if it names an option. A note preserves what a poll cannot. */
function listCountedVotes(context: NormalizerContext, poll: SourcePoll): SourceVote[] {
  const optionIds = new Set(poll.options.map(({ id }) => id));
  const lastVotes = [...new Map(poll.votes.map((vote) => [vote.memberId, vote])).values()];
  const countedVotes = lastVotes
    .map((vote) => ({
      ...vote,
      optionIds: [...new Set(vote.optionIds)].filter((id) => optionIds.has(id)),
    }))
    .filter((vote) => vote.optionIds.length > 0);
  context.warnings.addWarning('repeatedVote', poll.votes.length - lastVotes.length);
  context.warnings.addWarning('unmatchedVote', lastVotes.length - countedVotes.length);

  const hasDetails = Boolean(poll.description) || poll.votes.some(({ comment }) => comment);
  if (hasDetails) context.warnings.addWarning('pollDetails');
  if (hasDetails || countedVotes.length < lastVotes.length) preservePollInNote(context, poll);
  return countedVotes;
}

/** Distributes an anonymous poll's totals over its voters. Returns each voter's option ids. */
function listAnonymousChoices({ options, anonymousVoterCount }: SourcePoll): string[][] {
  const choices = Array.from({ length: anonymousVoterCount ?? 0 }, (): string[] => []);
  const optionIds = options.flatMap(({ id, voteCount }) =>
    Array<string>(Math.min(voteCount ?? 0, choices.length)).fill(id),
  );
  for (const [index, optionId] of optionIds.entries())
    choices[index % choices.length]?.push(optionId);
  return choices.filter((choice) => choice.length > 0);
}

function normalizePoll(context: NormalizerContext, poll: SourcePoll): ImportRecord[] {
  const pollId = context.getRecordId('Poll', poll.id);
  const getOptionId = (sourceId: string): string => context.getRecordId('PollOption', sourceId);
  const buildVote = (
    voterMemberId: string,
    optionIds: string[],
    time = poll.time,
  ): ImportRecord => ({
    type: 'Vote',
    id: getVoteId(pollId, voterMemberId),
    time,
    fields: { pollId, voterMemberId, optionIds: optionIds.map(getOptionId) },
  });
  // A stored poll has its real votes, which the totals would double.
  const needsTotals =
    poll.isAnonymous &&
    poll.votes.length === 0 &&
    context.reader.getRow('Poll', pollId, []) === null;

  return [
    {
      type: 'Poll',
      id: pollId,
      time: poll.time,
      fields: {
        question: fitName(context, poll.question, {
          maxLength: MAX_TITLE_LENGTH,
          label: 'Poll question',
          rowId: poll.id,
        }),
        options: poll.options.map(({ id, label }) => ({
          id: getOptionId(id),
          label: fitName(context, label, {
            maxLength: MAX_POLL_OPTION_LENGTH,
            label: 'Poll option',
            rowId: `${poll.id}/${id}`,
          }),
        })),
        multi: poll.isMultipleChoice ?? false,
        anonymous: poll.isAnonymous ?? false,
        expiresAt: formatOptionalTime(poll.expiresAt),
        closedAt: formatOptionalTime(poll.closedAt),
      },
    },
    ...listCountedVotes(context, poll).map((vote) =>
      buildVote(context.members.resolveId(vote.memberId), vote.optionIds, vote.time),
    ),
    ...(needsTotals ? listAnonymousChoices(poll) : []).map((optionIds, index) =>
      buildVote(deriveId('anonymousVoter', pollId, index), optionIds),
    ),
  ];
}

export function* normalizePolls(context: NormalizerContext): Generator<ImportRecord> {
  for (const sourcePoll of context.dropDuplicates(context.data.polls)) {
    const poll = { ...sourcePoll, options: context.dropDuplicates(sourcePoll.options) };
    if (
      poll.options.length >= MIN_POLL_OPTION_COUNT &&
      poll.options.length <= MAX_POLL_OPTION_COUNT
    ) {
      yield* normalizePoll(context, poll);
    } else {
      context.warnings.addWarning('pollAsNote');
      preservePollInNote(context, poll);
    }
  }
}
