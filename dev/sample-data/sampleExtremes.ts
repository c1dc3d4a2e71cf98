import {
  DEFAULT_CHANNEL_ID,
  getHabitCompletionId,
  getVoteId,
  getLocalDate,
  type Member,
} from '@covey/domain';
import { addOpenCofront } from './sampleFronts';
import { MINUTES_PER_DAY, type SampleWriter } from './SampleWriter';

export const LONG_NAME = 'Alexandrina Wilhelmina of the Long Corridor Behind the Attic';
const UNBROKEN_NAME = 'Abracadabra'.repeat(6).slice(0, 60);
const LONG_TEXT = `${LONG_NAME}, and then a good deal more to say about it. `.repeat(3).trim();

const COFRONTERS: Partial<Member>[] = [
  {
    name: LONG_NAME,
    pronouns: 'she/her/hers, they/them/theirs, or just ask on the day',
    roles: ['Keeper of the very long lists', 'Historian', 'Translator'],
    color: '#ffff00',
    description: LONG_TEXT,
  },
  { name: UNBROKEN_NAME, color: '#ffffff' },
  { name: '𝓐𝓾𝓻𝓸𝓻𝓪', color: '#000000' },
  { name: 'نور', color: '#14b8a6' },
  { name: 'さくら', color: '#ec4899', emoji: '🌸' },
  { name: 'Ярослав', color: '#84cc16' },
];

function addAuthoredRecords(writer: SampleWriter, memberId: string, minutesAgo: number): void {
  writer.addRecord('Message', minutesAgo, {
    channelId: DEFAULT_CHANNEL_ID,
    authorMemberId: memberId,
    text: UNBROKEN_NAME,
  });
  writer.addRecord('Note', minutesAgo, {
    title: LONG_NAME,
    body: LONG_TEXT,
    memberId,
    authorMemberId: memberId,
  });

  const start = writer.getTimestamp(minutesAgo + 70);
  const end = writer.getTimestamp(minutesAgo + 60);
  writer.addRecord('FrontSession', minutesAgo, {
    memberId,
    start,
    end,
    isCofront: true,
    note: LONG_TEXT,
  });
  writer.addRecord('SleepLog', minutesAgo, { memberId, start, end, note: LONG_TEXT });

  const habitId = writer.addRecord('Habit', minutesAgo, {
    name: LONG_NAME,
    color: '#ffff00',
    assignedMemberIds: [memberId],
  }).id;
  const date = getLocalDate(writer.now);
  writer.addRecord('HabitCompletion', minutesAgo, {
    id: getHabitCompletionId(habitId, date, memberId),
    habitId,
    date,
    completedAt: writer.getTimestamp(minutesAgo),
    memberId,
  });

  const chosenOption = { id: writer.generateId(), label: LONG_NAME };
  const options = [chosenOption, { id: writer.generateId(), label: UNBROKEN_NAME }];
  const pollId = writer.addRecord('Poll', minutesAgo, {
    question: LONG_TEXT.slice(0, 150),
    options,
  }).id;
  writer.addRecord('Vote', minutesAgo, {
    id: getVoteId(pollId, memberId),
    pollId,
    voterMemberId: memberId,
    optionIds: [chosenOption.id],
  });
}

/** Adds what strains a layout: long text, hard colors, eight fronters and members who are gone. */
export function addExtremes(writer: SampleWriter): void {
  const addMember = (values: Partial<Member>): string =>
    writer.addRecord('Member', MINUTES_PER_DAY, values).id;

  const cofronterIds = COFRONTERS.map(addMember);
  for (const [index, memberId] of cofronterIds.entries())
    addOpenCofront(writer, memberId, 40 - index * 5);
  writer.addRecord('Group', MINUTES_PER_DAY, {
    name: LONG_NAME,
    color: '#000000',
    memberIds: cofronterIds,
  });
  writer.addRecord('Channel', MINUTES_PER_DAY, { name: LONG_NAME, memberIds: cofronterIds });

  const authorIds = [
    ...cofronterIds.slice(0, 1),
    addMember({ name: 'Dormouse', archived: true }),
    addMember({ name: 'Echo', deleted: true, purgeAt: writer.getTimestamp(-20 * MINUTES_PER_DAY) }),
  ];
  for (const [index, memberId] of authorIds.entries())
    addAuthoredRecords(writer, memberId, 1 + index * 12);
}
