import { z } from 'zod';
import { isJsonObject, listSortedEntries, type JsonObject } from '../../parsing/jsonValues';
import { listYesNoOptions } from '../../parsing/listYesNoOptions';
import { readRows } from '../../parsing/readRows';
import {
  optionalFlag,
  optionalText,
  optionalTime,
  rawList,
  rawValue,
  requiredText,
} from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import type { SourcePoll } from '../../source/SourceData';

const LEGACY_VOTE_KEYS = ['yes', 'no', 'abstain', 'veto'] as const;

const pollSchema = z.object({
  _id: requiredText,
  name: optionalText,
  question: optionalText,
  desc: optionalText,
  endTime: optionalTime,
  lastOperationTime: optionalTime,
  custom: optionalFlag,
  allowAbstain: optionalFlag,
  allowVeto: optionalFlag,
  options: rawValue,
  votes: rawValue,
  yes: rawList,
  no: rawList,
  abstain: rawList,
  veto: rawList,
});

const optionSchema = z.object({ name: requiredText });

/** `id` is the member, and `vote` is the label of an option. */
const voteSchema = z.object({ id: requiredText, vote: optionalText, comment: optionalText });

type PollRow = z.output<typeof pollSchema>;

/** Returns the votes as current rows, whichever of the three historical shapes holds them. */
function listVoteRows(row: PollRow): unknown[] {
  if (Array.isArray(row.votes)) return row.votes;
  if (isJsonObject(row.votes)) {
    return listSortedEntries(row.votes).map(([id, vote]) =>
      isJsonObject(vote) ? { ...vote, id } : { id, vote },
    );
  }
  return LEGACY_VOTE_KEYS.flatMap((vote) =>
    row[vote].map((voter) => (isJsonObject(voter) ? { ...voter, vote } : { id: voter, vote })),
  );
}

function findOptionId(options: SourcePoll['options'], label: string): string {
  const option =
    options.find(({ id }) => id === label) ??
    options.find(({ id }) => id.trim().toLowerCase() === label.trim().toLowerCase());
  return option?.id ?? label;
}

function convertPoll(row: PollRow, warnings: WarningCounter): SourcePoll {
  const votes = readRows(listVoteRows(row), voteSchema, warnings);
  const votedLabels = new Set(votes.map(({ vote }) => vote?.toLowerCase()));
  const options = row.custom
    ? readRows(row.options, optionSchema, warnings).map(({ name }) => ({ id: name, label: name }))
    : listYesNoOptions({
        allowsAbstain: row.allowAbstain || votedLabels.has('abstain'),
        allowsVeto: row.allowVeto || votedLabels.has('veto'),
      });
  return {
    id: row._id,
    question: row.name ?? row.question,
    description: row.desc,
    options,
    votes: votes.map(({ id, vote, comment }) => ({
      memberId: id,
      optionIds: [findOptionId(options, vote ?? '')],
      comment,
    })),
    expiresAt: row.endTime,
    time: row.lastOperationTime,
  };
}

export function readPolls(file: JsonObject, warnings: WarningCounter): SourcePoll[] {
  return readRows(file.polls, pollSchema, warnings).map((row) => convertPoll(row, warnings));
}
