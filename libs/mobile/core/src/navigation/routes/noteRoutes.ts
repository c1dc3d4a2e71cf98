export interface NoteRouteParams {
  Notes: undefined;
  NoteDetail: { noteId: string };
  /** `memberId` is the member whom a new note is for. */
  NoteForm: { noteId?: string; memberId?: string } | undefined;
}
