import { getVoteId, type Poll } from '@covey/domain';
import { getMainMemberId, type MainMemberName } from './sampleMembers';
import { MINUTES_PER_DAY, type SampleWriter } from './SampleWriter';

function addPoll(
  writer: SampleWriter,
  minutesAgo: number,
  values: Partial<Poll>,
  votersByLabel: Record<string, MainMemberName[]>,
): void {
  const options = Object.entries(votersByLabel).map(([label, voterNames]) => ({
    id: writer.generateId(),
    label,
    voterNames,
  }));
  const pollId = writer.addRecord('Poll', minutesAgo, { ...values, options }).id;
  for (const option of options) {
    for (const voterMemberId of option.voterNames.map(getMainMemberId)) {
      const id = getVoteId(pollId, voterMemberId);
      writer.addRecord('Vote', minutesAgo - 10, {
        id,
        pollId,
        voterMemberId,
        optionIds: [option.id],
      });
    }
  }
}

export function addPolls(writer: SampleWriter): void {
  addPoll(
    writer,
    250,
    {
      question: 'What should we do on Saturday?',
      expiresAt: writer.getTimestamp(-2.2 * MINUTES_PER_DAY),
    },
    {
      'Botanical garden': ['Wren', 'Bee', 'Fox', 'Juno'],
      'Stay in and bake': ['Cass', 'Atlas'],
      'See friends': ['Ember'],
    },
  );
  addPoll(
    writer,
    12 * MINUTES_PER_DAY,
    {
      question: 'Should we cut our hair short?',
      anonymous: true,
      closedAt: writer.getTimestamp(9 * MINUTES_PER_DAY),
    },
    { Yes: ['Atlas', 'Ember'], 'Not yet': ['Wren', 'Juno', 'Bee'] },
  );
  addPoll(
    writer,
    40 * MINUTES_PER_DAY,
    {
      question: 'Which colors for the hallway?',
      multi: true,
      expiresAt: writer.getTimestamp(33 * MINUTES_PER_DAY),
    },
    { 'Sage green': ['Wren', 'Juno'], 'Warm white': ['Atlas'], Mustard: ['Bee', 'Fox'] },
  );
}
