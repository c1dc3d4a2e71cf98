import { parseSearchTerms, type Note } from '@covey/domain';
import { findPage, type Page, type PageRequest } from '../queries';
import type { RecordReader } from '../records';

export interface NoteFilter {
  /** Null selects the notes for the whole system, and undefined selects all notes. */
  memberId?: string | null;
  searchInput?: string;
}

export function getNote(reader: RecordReader, noteId: string): Note | null {
  return reader.getRecord('Note', noteId);
}

export function listNotes(
  reader: RecordReader,
  request: PageRequest,
  { memberId, searchInput = '' }: NoteFilter,
): Page<Note> {
  const where = { memberId, searchText: { containsAll: parseSearchTerms(searchInput) } };
  return findPage(reader, 'Note', { timeColumn: 'createdAt', where }, request);
}

export function listRecentNotes(reader: RecordReader, limit: number): Note[] {
  return listNotes(reader, { cursor: null, limit }, {}).records.slice(0, limit);
}

export function getNoteCounts(
  reader: RecordReader,
  now: Date,
): { noteCount: number; upcomingReminderCount: number } {
  return {
    noteCount: reader.countRecords('Note'),
    upcomingReminderCount: reader.countRecords('Note', { remindAt: { gt: now.getTime() } }),
  };
}
