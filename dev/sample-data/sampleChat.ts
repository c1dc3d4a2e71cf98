import { DEFAULT_CHANNEL_ID, deriveId, type Message, type Reaction } from '@covey/domain';
import { getMainMemberId, type MainMemberName } from './sampleMembers';
import { MINUTES_PER_DAY, type SampleWriter } from './SampleWriter';

export const SAMPLE_VOICE_ATTACHMENT = {
  kind: 'voice' as const,
  path: `${deriveId('sampleVoiceMessage')}.m4a`,
  durationSec: 42,
  waveform: Array.from({ length: 24 }, (_, index) => 0.2 + 0.8 * Math.abs(Math.sin(index * 1.1))),
};

const EXCHANGES = [
  ['Has anyone seen the library card?', 'Green coat, inside pocket.', 'Found it, thank you.'],
  ['We’re nearly out of oat milk.', 'Added it to the list.'],
  ['Who said yes to drinks on Friday?', 'That was me. We can leave early.', 'Deal.'],
  ['Laundry is in the machine. It finishes at six.', 'Hung it up.'],
  ['Today was a lot. Early night?', 'Yes please.', 'I’ll put the kettle on.'],
  ['Rent is paid for this month.', 'Thank you for keeping track of that.'],
  ['I started a new book. Please don’t move the bookmark.', 'No promises if it’s good.'],
  ['The parcel is with the neighbor at number 12.', 'I’ll get it on the way back.'],
  ['Saw a kingfisher by the canal!', 'I can’t believe I missed it.', 'Same spot tomorrow?'],
  ['Did we eat lunch?', 'Soup and toast at one.'],
  ['I replied to the email about the lease.', 'One less thing. Well done.'],
  ['Whoever bought the yellow socks: good choice.', 'They were on sale.'],
];

const LATEST_MESSAGE_COUNT = 5;

function addLatestMessages(writer: SampleWriter): void {
  const addMessage = (
    name: MainMemberName,
    minutesAgo: number,
    values: Partial<Message>,
  ): Message =>
    writer.addRecord('Message', minutesAgo, {
      channelId: DEFAULT_CHANNEL_ID,
      authorMemberId: getMainMemberId(name),
      ...values,
    });
  const listReactions = (emoji: string, ...names: MainMemberName[]): Reaction[] =>
    names.map((name) => ({ emoji, memberId: getMainMemberId(name) }));

  const dentistMessage = addMessage('Atlas', 276, {
    text: 'Dentist called. They moved us to Thursday at 15:30.',
    reactions: [...listReactions('👍', 'Bee', 'Juno', 'Ember'), ...listReactions('💜', 'Wren')],
  });
  addMessage('Bee', 180, { attachment: SAMPLE_VOICE_ATTACHMENT });
  addMessage('Wren', 129, { text: 'Lunch is in the fridge for whoever’s out next.' });
  addMessage('Juno', 45, {
    text: 'I can take that one. Thanks for picking up the phone.',
    replyToId: dentistMessage.id,
    reactions: listReactions('🙏', 'Atlas'),
  });
  addMessage('Wren', 2, { text: 'Thank you. I’ll set a reminder.' });
}

export function addChat(
  writer: SampleWriter,
  memberIds: string[],
  messageCount: number,
  dayCount: number,
): void {
  const historyMinutes = dayCount * MINUTES_PER_DAY;
  const channels = [
    { id: DEFAULT_CHANNEL_ID, memberIds: [] },
    ...['Errands', 'Good things', 'Recipes'].map((name) =>
      writer.addRecord('Channel', historyMinutes, { name }),
    ),
    writer.addRecord('Channel', historyMinutes, {
      name: 'Night owls',
      memberIds: [getMainMemberId('Juno'), getMainMemberId('Cass')],
    }),
  ];
  addLatestMessages(writer);

  let remainingCount = messageCount - LATEST_MESSAGE_COUNT;
  while (remainingCount > 0) {
    const channel = writer.pickItem(channels, 2);
    const minutesAgo =
      MINUTES_PER_DAY / 2 + Math.round((historyMinutes * remainingCount) / messageCount);
    const texts = writer.pickItem(EXCHANGES).slice(0, remainingCount);
    for (const [index, text] of texts.entries()) {
      const authorMemberId = writer.pickMember(
        channel.memberIds.length > 0 ? channel.memberIds : memberIds,
      );
      const reactions = writer.pickBoolean(10)
        ? [{ emoji: '💜', memberId: getMainMemberId('Juno') }]
        : [];
      writer.addRecord('Message', minutesAgo - index * 7, {
        channelId: channel.id,
        authorMemberId,
        text,
        reactions,
      });
    }
    remainingCount -= texts.length;
  }
}
