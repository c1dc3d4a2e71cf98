import {
  buildActivityNote,
  isNoteNewToMember,
  type ActivityNote,
  type AwayPeriod,
  type Member,
  type TruncatedList,
} from '@covey/domain';
import type { RecordReader } from '../records';
import { findLatestInPeriod } from './periodQueries';

const MAX_NOTE_FOR_MEMBER_COUNT = 10;
const MAX_OTHER_NOTE_COUNT = 5;

export function summarizeNotesForMember(
  reader: RecordReader,
  member: Member,
  period: AwayPeriod,
): TruncatedList<ActivityNote> {
  const readTime = member.summaryReadAt === null ? 0 : Date.parse(member.summaryReadAt);
  const rows = reader
    .findRows('Note', {
      where: { memberId: member.id, createdAt: { gte: Math.min(period.start, readTime) } },
      orderBy: { createdAt: 'desc' },
      select: ['id', 'createdAt', 'authorMemberId'],
    })
    .filter((row) => isNoteNewToMember(row, member, period));
  const notes = rows
    .slice(0, MAX_NOTE_FOR_MEMBER_COUNT)
    .flatMap(({ id }) => reader.getRecord('Note', id) ?? []);
  return { totalCount: rows.length, records: notes.map(buildActivityNote) };
}

export function summarizeOtherNotes(
  reader: RecordReader,
  memberId: string,
  period: AwayPeriod,
): TruncatedList<ActivityNote> {
  const { totalCount, records } = findLatestInPeriod(
    reader,
    'Note',
    {
      timeColumn: 'createdAt',
      where: { memberId: { not: memberId } },
      limit: MAX_OTHER_NOTE_COUNT,
    },
    period,
  );
  return { totalCount, records: records.map(buildActivityNote) };
}
