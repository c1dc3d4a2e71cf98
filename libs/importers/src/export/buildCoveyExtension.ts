import type { Habit, Poll, SleepLog } from '@covey/domain';
import type { RecordReader } from '@covey/storage';
import { StreamedArray } from './iterateJsonText';
import { iterateRows } from './iterateRows';

function convertHabit(reader: RecordReader, habit: Habit): object {
  const completions = reader.findRecords('HabitCompletion', { where: { habitId: habit.id } });
  return {
    id: habit.id,
    name: habit.name,
    color: habit.color,
    schedule: habit.schedule,
    member_ids: habit.assignedMemberIds,
    created_at: habit.createdAt,
    completions: completions.map(({ date, memberId, completedAt, createdAt }) => ({
      date,
      member_id: memberId,
      completed_at: completedAt,
      created_at: createdAt,
    })),
  };
}

function convertSleepLog(sleepLog: SleepLog): object {
  return {
    id: sleepLog.id,
    started_at: sleepLog.start,
    ended_at: sleepLog.end,
    quality: sleepLog.quality,
    member_id: sleepLog.memberId,
    note: sleepLog.note,
    created_at: sleepLog.createdAt,
  };
}

function convertPoll(reader: RecordReader, poll: Poll): object {
  // A vote for earlier options may have been cast while the poll was anonymous.
  const votes = reader
    .findRecords('Vote', { where: { pollId: poll.id } })
    .filter(({ optionIds }) => poll.options.some(({ id }) => optionIds.includes(id)));
  // Even without a name, a vote's id or time would identify an anonymous voter.
  const namedVotes = poll.anonymous ? [] : votes;
  return {
    id: poll.id,
    question: poll.question,
    multiple_choice: poll.multi,
    anonymous: poll.anonymous,
    expires_at: poll.expiresAt,
    closed_at: poll.closedAt,
    created_at: poll.createdAt,
    voter_count: votes.length,
    options: poll.options.map(({ id, label }) => ({
      id,
      label,
      vote_count: votes.filter(({ optionIds }) => optionIds.includes(id)).length,
    })),
    votes: namedVotes.map((vote) => ({
      member_id: vote.voterMemberId,
      option_ids: vote.optionIds,
      created_at: vote.createdAt,
    })),
  };
}

/** Returns what PluralPort has no shape for. */
export function buildCoveyExtension(reader: RecordReader): object {
  return {
    habits: new StreamedArray(iterateRows(reader, 'Habit', (habit) => convertHabit(reader, habit))),
    sleep_logs: new StreamedArray(iterateRows(reader, 'SleepLog', convertSleepLog)),
    polls: new StreamedArray(iterateRows(reader, 'Poll', (poll) => convertPoll(reader, poll))),
  };
}
