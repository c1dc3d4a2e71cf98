import type { ActivityCounts } from '@covey/domain';
import { formatCount, formatList } from '@covey/mobile/core';

const MAX_PHRASE_COUNT = 3;

/** "14 messages, 2 notes and a poll" or, if nothing was written, "Atlas and Bee were out". */
export function describeActivity(counts: ActivityCounts, fronterNames: readonly string[]): string {
  const countsByNoun = {
    message: counts.messageCount,
    note: counts.noteCount,
    poll: counts.pollCount,
    'checked habit': counts.habitCount,
    'sleep log': counts.sleepLogCount,
  };
  const phrases = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => (count === 1 ? `a ${noun}` : formatCount(count, noun)));
  if (phrases.length === 0)
    return `${formatList(fronterNames)} ${fronterNames.length === 1 ? 'was' : 'were'} out`;
  return formatList(phrases.slice(0, MAX_PHRASE_COUNT)).replace(/^a /, 'A ');
}
