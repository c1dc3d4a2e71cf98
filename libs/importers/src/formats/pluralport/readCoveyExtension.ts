import { localDateSchema, RECORD_SCHEMAS } from '@covey/domain';
import { z } from 'zod';
import type { JsonObject } from '../../parsing/jsonValues';
import { readRows } from '../../parsing/readRows';
import {
  optionalFlag,
  optionalText,
  optionalTime,
  rawList,
  rawObject,
  requiredText,
  requiredTime,
  textList,
} from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import { COVEY_APP_ID } from '../../source/appIds';
import type { SourceData, SourcePoll } from '../../source/SourceData';
import { createExtensionSchema, recordSchema } from './sharedSchemas';

// Each counted vote becomes a record, so a count in a file needs a bound.
const voteCountSchema = z.int().min(0).max(10_000).optional();

const habitSchema = recordSchema.extend({
  name: optionalText,
  color: optionalText,
  schedule: RECORD_SCHEMAS.Habit.shape.schedule,
  member_ids: textList,
  completions: rawList,
});

const completionSchema = z
  .object({
    date: localDateSchema,
    member_id: optionalText,
    completed_at: optionalTime,
    created_at: optionalTime,
  })
  .transform((row) => ({
    date: row.date,
    completedAt: row.completed_at,
    memberId: row.member_id,
    time: row.created_at,
  }));

const sleepLogSchema = recordSchema.extend({
  started_at: requiredTime,
  ended_at: requiredTime,
  quality: RECORD_SCHEMAS.SleepLog.shape.quality,
  member_id: optionalText,
  note: optionalText,
});

const pollSchema = recordSchema.extend({
  question: optionalText,
  multiple_choice: optionalFlag,
  anonymous: optionalFlag,
  expires_at: optionalTime,
  closed_at: optionalTime,
  voter_count: voteCountSchema,
  options: rawList,
  votes: rawList,
});

const optionSchema = z
  .object({ id: requiredText, label: optionalText, vote_count: voteCountSchema })
  .transform((row) => ({ id: row.id, label: row.label, voteCount: row.vote_count }));

const voteSchema = z
  .object({ member_id: requiredText, option_ids: textList, created_at: optionalTime })
  .transform((row) => ({
    memberId: row.member_id,
    optionIds: row.option_ids,
    time: row.created_at,
  }));

function convertPoll(row: z.output<typeof pollSchema>, warnings: WarningCounter): SourcePoll {
  return {
    id: row.id,
    question: row.question,
    options: readRows(row.options, optionSchema, warnings),
    votes: readRows(row.votes, voteSchema, warnings),
    isMultipleChoice: row.multiple_choice,
    isAnonymous: row.anonymous,
    anonymousVoterCount: row.voter_count,
    expiresAt: row.expires_at,
    closedAt: row.closed_at,
    time: row.created_at,
  };
}

/** Reads what Covey's own export adds, because PluralPort has no shape for it. */
export function readCoveyExtension(
  file: JsonObject,
  warnings: WarningCounter,
): Pick<SourceData, 'habits' | 'sleepLogs' | 'polls'> {
  const extension = createExtensionSchema(COVEY_APP_ID, rawObject).parse(file.extensions);
  return {
    habits: readRows(extension.habits, habitSchema, warnings).map((row) => ({
      id: row.id,
      name: row.name,
      color: row.color,
      schedule: row.schedule,
      memberIds: row.member_ids,
      completions: readRows(row.completions, completionSchema, warnings),
      time: row.created_at,
    })),
    sleepLogs: readRows(extension.sleep_logs, sleepLogSchema, warnings).map((row) => ({
      id: row.id,
      start: row.started_at,
      end: row.ended_at,
      quality: row.quality,
      memberId: row.member_id,
      note: row.note,
      time: row.created_at,
    })),
    polls: readRows(extension.polls, pollSchema, warnings).map((row) => convertPoll(row, warnings)),
  };
}
