import {
  buildNewPollInput,
  buildPollInput,
  tallyVotes,
  type Poll,
  type PollInput,
  type PollResults,
} from '@covey/domain';
import type { RecordReader } from '../records';

export interface PollWithResults extends Poll {
  results: PollResults;
}

function getPoll(reader: RecordReader, pollId: string): Poll | null {
  return reader.getRecord('Poll', pollId);
}

/** Returns the values that the form opens with: the poll's, or else those of a new poll. */
export function getPollInput(reader: RecordReader, pollId: string | undefined): PollInput {
  const poll = pollId === undefined ? null : getPoll(reader, pollId);
  return poll === null ? buildNewPollInput() : buildPollInput(poll);
}

export function countPolls(reader: RecordReader): number {
  return reader.countRecords('Poll');
}

/** Screens read votes only through this query, which omits the voters of an anonymous poll. */
export function getPollWithResults(reader: RecordReader, pollId: string): PollWithResults | null {
  const poll = getPoll(reader, pollId);
  if (poll === null) return null;
  const votes = reader.findRecords('Vote', {
    where: { pollId },
    orderBy: { createdAt: 'asc', id: 'asc' },
  });
  return { ...poll, results: tallyVotes(poll, votes) };
}

/** Returns the polls that have an expiry, soonest first, then the others, newest first. */
export function listOpenPollIds(reader: RecordReader, now: Date): string[] {
  const expiringRows = reader.findRows('Poll', {
    where: { closedAt: null, expiresAt: { gt: now.getTime() } },
    orderBy: { expiresAt: 'asc', id: 'asc' },
    select: ['id'],
  });
  const otherRows = reader.findRows('Poll', {
    where: { closedAt: null, expiresAt: null },
    orderBy: { createdAt: 'desc', id: 'asc' },
    select: ['id'],
  });
  return [...expiringRows, ...otherRows].map(({ id }) => id);
}

/** Returns the most recently closed poll first. */
export function listClosedPollIds(reader: RecordReader, now: Date): string[] {
  const openPollIds = new Set(listOpenPollIds(reader, now));
  return reader
    .findRows('Poll', { select: ['id', 'closedAt', 'expiresAt'] })
    .filter(({ id }) => !openPollIds.has(id))
    .map(({ id, closedAt, expiresAt }) => ({
      id,
      closingTime: Math.min(closedAt ?? Infinity, expiresAt ?? Infinity),
    }))
    .sort((first, second) => second.closingTime - first.closingTime)
    .map(({ id }) => id);
}

export function findFirstOpenPoll(reader: RecordReader, now: Date): Poll | null {
  const [pollId] = listOpenPollIds(reader, now);
  return pollId === undefined ? null : getPoll(reader, pollId);
}

/** Returns when the next open poll expires, or null if none will. */
export function getNextPollExpiry(reader: RecordReader, now: Date): string | null {
  return findFirstOpenPoll(reader, now)?.expiresAt ?? null;
}
