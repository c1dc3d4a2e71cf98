import type { MemberTerm } from '@covey/domain';
import type { ImportCountKey, ImportReport } from '@covey/importers';

const COUNT_NOUNS: [ImportCountKey, singular: string][] = [
  ['FrontSession', 'front session'],
  ['Message', 'message'],
  ['Note', 'note'],
  ['Group', 'group'],
  ['Attachment', 'media file'],
  ['CustomFront', 'custom front'],
  ['CustomFieldDef', 'custom field'],
  ['FrontComment', 'comment'],
  ['Channel', 'channel'],
  ['Poll', 'poll'],
  ['Vote', 'vote'],
  ['Habit', 'habit'],
  ['HabitCompletion', 'habit check'],
  ['SleepLog', 'sleep log'],
];

/** Returns the counts that are not zero, each with the noun that users know. */
export function listAddedCounts(
  { addedCounts }: ImportReport,
  memberTerm: MemberTerm,
): { count: number; noun: { singular: string; plural: string } }[] {
  return [
    { count: addedCounts.Member ?? 0, noun: memberTerm },
    ...COUNT_NOUNS.map(([key, singular]) => ({
      count: addedCounts[key] ?? 0,
      noun: { singular, plural: `${singular}s` },
    })),
  ].filter(({ count }) => count > 0);
}
