import type { Note, NoteKind } from '../records';

export const NOTE_KIND_LABELS: Record<NoteKind, string> = {
  journal: 'Journal',
  thought: 'Thought',
  reminder: 'Reminder',
};

/** Never falls back to the body, which may be hidden. */
export function getNoteTitle({ title }: Pick<Note, 'title'>): string {
  return title.trim() || 'Untitled note';
}
