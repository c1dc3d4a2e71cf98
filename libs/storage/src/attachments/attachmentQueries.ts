import { INCLUDE_DELETED, type RecordReader } from '../records';

/** Returns the names of the files that records reference. */
export function listAttachmentNames(
  reader: RecordReader,
  { includesDeleted }: { includesDeleted: boolean },
): string[] {
  const filter = includesDeleted ? INCLUDE_DELETED : {};
  const members = reader.findRows('Member', {
    where: { avatarPath: { not: null }, ...filter },
    select: ['avatarPath'],
  });
  const messages = reader.findRows('Message', {
    where: { attachmentName: { not: null }, ...filter },
    select: ['attachmentName'],
  });
  const names = [
    ...members.map(({ avatarPath }) => avatarPath),
    ...messages.map(({ attachmentName }) => attachmentName),
  ];
  return [...new Set(names.filter((name) => name !== null))];
}
