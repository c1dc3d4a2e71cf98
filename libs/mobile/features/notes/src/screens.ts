import type { ScreenDefinitions } from '@covey/mobile/core';
import { NoteFormScreen } from './editor/NoteFormScreen';
import { NotesScreen } from './list/NotesScreen';
import { NoteDetailScreen } from './NoteDetailScreen';

export const noteScreens = {
  Notes: { component: NotesScreen, presentation: 'tab', backLabel: 'Notes' },
  NoteDetail: { component: NoteDetailScreen, presentation: 'tab' },
  NoteForm: { component: NoteFormScreen, presentation: 'modal' },
} satisfies ScreenDefinitions;
