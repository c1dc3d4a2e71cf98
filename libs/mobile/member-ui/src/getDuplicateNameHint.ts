import { findMemberByName, type RecordReader } from '@covey/storage';

/** Names need not be unique, but two profiles cannot be merged later. */
export function getDuplicateNameHint(reader: RecordReader, name: string): string | undefined {
  const member = findMemberByName(reader, name);
  if (member === null) return undefined;
  return `You already have ${member.archived ? 'an archived' : 'a'} profile named ${member.name}.`;
}
