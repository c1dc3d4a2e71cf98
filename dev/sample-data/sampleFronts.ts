import { NOT_SURE_MEMBER_ID } from '@covey/domain';
import { getMainMemberId, type MainMemberName } from './sampleMembers';
import { MINUTES_PER_DAY, type SampleWriter } from './SampleWriter';

const FRONT_NOTES = [
  'Did the grocery run.',
  'Quiet afternoon, mostly reading.',
  'Switched on the bus. Got off at the right stop.',
  'Work meeting went fine. Notes are in the blue notebook.',
  'Made soup. There are two portions in the freezer.',
  'A bit foggy at first.',
  'Long walk by the canal.',
];

interface SessionTimes {
  startMinutesAgo: number;
  endMinutesAgo: number | null;
  isCofront?: boolean;
  note?: string | null;
}

function addSession(
  writer: SampleWriter,
  memberId: string,
  { startMinutesAgo, endMinutesAgo, isCofront = false, note = null }: SessionTimes,
): string {
  const start = writer.getTimestamp(startMinutesAgo);
  const end = endMinutesAgo === null ? null : writer.getTimestamp(endMinutesAgo);
  return writer.addRecord('FrontSession', startMinutesAgo, {
    memberId,
    start,
    end,
    isCofront,
    note,
  }).id;
}

export function addOpenCofront(
  writer: SampleWriter,
  memberId: string,
  startMinutesAgo: number,
): void {
  addSession(writer, memberId, { startMinutesAgo, endMinutesAgo: null, isCofront: true });
}

const LATEST_DAY_START_MINUTES_AGO = 1000;
const LATEST_SESSIONS: (SessionTimes & { name: MainMemberName })[] = [
  { name: 'Juno', startMinutesAgo: LATEST_DAY_START_MINUTES_AGO, endMinutesAgo: 390 },
  { name: 'Atlas', startMinutesAgo: 390, endMinutesAgo: 218 },
  { name: 'Ember', startMinutesAgo: 315, endMinutesAgo: 232, isCofront: true },
  { name: 'Bee', startMinutesAgo: 218, endMinutesAgo: 134, note: 'Finished the heron sketch.' },
  { name: 'Wren', startMinutesAgo: 134, endMinutesAgo: null },
  { name: 'Juno', startMinutesAgo: 48, endMinutesAgo: null, isCofront: true },
];

function addLatestSessions(writer: SampleWriter): void {
  for (const { name, ...times } of LATEST_SESSIONS) {
    const sessionId = addSession(writer, getMainMemberId(name), times);
    if (name !== 'Bee') continue;
    writer.addRecord('FrontComment', 125, {
      sessionId,
      authorMemberId: getMainMemberId('Wren'),
      text: 'It’s lovely. I put it on the shelf to dry.',
    });
    writer.addRecord('FrontComment', 40, {
      sessionId,
      authorMemberId: getMainMemberId('Juno'),
      text: 'Can we frame this one?',
    });
  }
}

export function addFrontHistory(
  writer: SampleWriter,
  memberIds: string[],
  sessionCount: number,
  dayCount: number,
): void {
  addLatestSessions(writer);

  const cofrontPercentage = 20;
  const meanMinutes = (dayCount * MINUTES_PER_DAY) / (sessionCount / (1 + cofrontPercentage / 100));
  let endMinutesAgo = LATEST_DAY_START_MINUTES_AGO;
  let nextMemberId = getMainMemberId('Juno');
  let remainingCount = sessionCount - LATEST_SESSIONS.length;
  while (remainingCount > 0) {
    const memberId = writer.pickBoolean(2) ? NOT_SURE_MEMBER_ID : writer.pickMember(memberIds);
    if (memberId === nextMemberId) continue;

    const minuteCount = Math.ceil((meanMinutes * writer.pickInteger(20, 180)) / 100);
    const startMinutesAgo = endMinutesAgo + minuteCount;
    const note = writer.pickBoolean(12) ? writer.pickItem(FRONT_NOTES) : null;
    addSession(writer, memberId, { startMinutesAgo, endMinutesAgo, note });
    remainingCount--;

    const cofronterId = writer.pickMember(memberIds);
    if (remainingCount > 0 && cofronterId !== memberId && writer.pickBoolean(cofrontPercentage)) {
      addSession(writer, cofronterId, {
        startMinutesAgo: endMinutesAgo + writer.pickInteger(1, minuteCount),
        endMinutesAgo,
        isCofront: true,
      });
      remainingCount--;
    }
    endMinutesAgo = startMinutesAgo;
    nextMemberId = memberId;
  }
}
