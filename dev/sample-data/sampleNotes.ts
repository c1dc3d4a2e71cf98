import type { Note } from '@covey/domain';
import { getMainMemberId } from './sampleMembers';
import { MINUTES_PER_DAY, type SampleWriter } from './SampleWriter';

const OLDER_NOTES: Partial<Note>[] = [
  {
    kind: 'journal',
    title: 'Canal walk',
    body: 'Went as far as the second lock. Cold hands, clear head. Bought bread on the way home.',
  },
  {
    kind: 'thought',
    title: 'Books to borrow',
    body: '- The one about mosses\n- Anything with maps\n- A short one, for once',
  },
  {
    kind: 'journal',
    title: 'A good ordinary day',
    body: 'Nothing happened, and everyone knew where the keys were.',
  },
  {
    kind: 'reminder',
    title: 'Renew the prescription',
    body: 'The pharmacy needs **three working days**. Their number is on the fridge.',
  },
  {
    kind: 'thought',
    title: 'Lentil soup',
    body: '1. Onion, carrot, garlic\n2. Red lentils and stock\n3. Lemon at the end, *not* before',
  },
  {
    kind: 'journal',
    title: 'After the phone call',
    body: 'It went better than we expected. Atlas did the talking and Juno made tea afterwards.',
  },
  {
    kind: 'thought',
    title: 'Where things live',
    body: 'Passport: top drawer. Spare key: blue bowl. Charger: wherever Bee left it.',
  },
];

export function addNotes(
  writer: SampleWriter,
  memberIds: string[],
  noteCount: number,
  dayCount: number,
): void {
  const latestNotes = [
    writer.addRecord('Note', 274, {
      kind: 'reminder',
      title: 'Dentist moved to Thursday',
      body: 'They called at 10. It’s at 15:30 now, same place.',
      memberId: getMainMemberId('Juno'),
      authorMemberId: getMainMemberId('Atlas'),
      remindAt: writer.getTimestamp(10 - 6 * MINUTES_PER_DAY),
    }),
    writer.addRecord('Note', 140, {
      kind: 'journal',
      title: 'Studio morning',
      body: 'The light was good, so I stayed out longer than planned and finally got the heron’s neck right.',
      memberId: getMainMemberId('Bee'),
      authorMemberId: getMainMemberId('Bee'),
    }),
    writer.addRecord('Note', 1046, {
      kind: 'thought',
      title: 'Things that help on loud days',
      body: 'Headphones, the green blanket, no errands.',
    }),
    writer.addRecord('Note', 2 * MINUTES_PER_DAY, {
      kind: 'thought',
      title: 'Birthday plans',
      body: 'The new paintbrushes for Bee are hidden behind the flour.',
      memberId: getMainMemberId('Cass'),
      authorMemberId: getMainMemberId('Cass'),
      isPreviewHidden: true,
    }),
  ];

  for (let index = latestNotes.length; index < noteCount; index++) {
    const authorMemberId = writer.pickMember(memberIds);
    const minutesAgo = Math.round(
      (3 + (dayCount * (index - latestNotes.length)) / noteCount) * MINUTES_PER_DAY,
    );
    const memberId = writer.pickBoolean(60) ? authorMemberId : null;
    writer.addRecord('Note', minutesAgo, {
      ...writer.pickItem(OLDER_NOTES),
      authorMemberId,
      memberId,
    });
  }
}
