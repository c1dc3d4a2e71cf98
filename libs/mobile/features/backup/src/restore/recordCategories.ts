import type { RecordCounts } from '@covey/backup';
import type { MemberTerm, RecordType } from '@covey/domain';

export interface CategoryCount {
  noun: { singular: string; plural: string };
  count: number;
}

const CATEGORY_NAMES: [RecordType, string][] = [
  ['FrontSession', 'front session'],
  ['Message', 'message'],
  ['Note', 'note'],
  ['Group', 'group'],
  ['Habit', 'habit'],
  ['SleepLog', 'sleep log'],
  ['Poll', 'poll'],
];

/** Returns the non-zero counts of what users think of as separate things. */
export function listCategoryCounts(
  counts: RecordCounts,
  memberTerm: MemberTerm,
  attachmentCount = 0,
): CategoryCount[] {
  return [
    { noun: memberTerm, count: counts.Member ?? 0 },
    ...CATEGORY_NAMES.map(([type, singular]) => ({
      noun: { singular, plural: `${singular}s` },
      count: counts[type] ?? 0,
    })),
    { noun: { singular: 'media file', plural: 'media files' }, count: attachmentCount },
  ].filter(({ count }) => count > 0);
}
