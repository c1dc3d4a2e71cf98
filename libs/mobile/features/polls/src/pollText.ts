import { getPollClosingTime, isPollClosed, type Poll, type PollResults } from '@covey/domain';
import {
  formatApproximateDuration,
  formatCount,
  formatList,
  formatTimeAgo,
} from '@covey/mobile/core';
import { millisecondsInMinute } from 'date-fns/constants';

/** "Open", "Closes in 2 days", "Closed yesterday". */
export function formatPollStatus(poll: Poll, now: Date): string {
  const closingTime = getPollClosingTime(poll);
  if (closingTime === null) return 'Open';
  if (isPollClosed(poll, now)) return `Closed ${formatTimeAgo(closingTime, now)}`;

  const remainingMs = Date.parse(closingTime) - now.getTime();
  if (remainingMs <= millisecondsInMinute) return 'Closes within a minute';
  // Without rounding, a poll that was just set to close in 1 day would show 23 h.
  const roundedMs = Math.ceil(remainingMs / millisecondsInMinute) * millisecondsInMinute;
  return `Closes in ${formatApproximateDuration(roundedMs)}`;
}

export function formatVoterCount({ voterCount }: PollResults): string {
  return voterCount === 0 ? 'No votes' : formatCount(voterCount, 'vote');
}

/** Names the option with the most votes or the tied options, or returns null without votes. */
export function formatOutcome({ options }: PollResults): string | null {
  const labels = options.filter(({ isLeading }) => isLeading).map(({ label }) => label);
  return labels.length > 1 ? `Tie: ${formatList(labels)}` : (labels[0] ?? null);
}
