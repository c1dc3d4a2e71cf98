import type { MemberTerm, RecordType } from '@covey/domain';

type CountKey = RecordType | 'CustomFront' | 'Attachment';

const COUNT_NOUNS: [CountKey, singular: string][] = [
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
export function listRecordCounts(
  counts: Partial<Record<CountKey, number>>,
  memberTerm: MemberTerm,
): { count: number; noun: { singular: string; plural: string } }[] {
  return [
    { count: counts.Member ?? 0, noun: memberTerm },
    ...COUNT_NOUNS.map(([key, singular]) => ({
      count: counts[key] ?? 0,
      noun: { singular, plural: `${singular}s` },
    })),
  ].filter(({ count }) => count > 0);
}
