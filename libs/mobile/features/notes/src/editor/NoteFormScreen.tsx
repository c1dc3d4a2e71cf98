import {
  buildNewNoteInput,
  getNoteInput,
  noteInputSchema,
  type Note,
  type NoteInput,
} from '@covey/domain';
import { useDraftSaver, useRecordStore, type ScreenProps } from '@covey/mobile/core';
import { FormScreen, useSchemaForm, useSheetResult } from '@covey/mobile/ui';
import { getNoteDraftKey, listFronterIds, saveNote, type RecordReader } from '@covey/storage';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { LeaveEditorSheet, type DraftChoice } from './LeaveEditorSheet';
import { NoteFields } from './NoteFields';
import { RestoredDraftNotice } from './RestoredDraftNotice';

function buildBaseline(
  reader: RecordReader,
  note: Note | null,
  memberId: string | null,
): NoteInput {
  if (note !== null) return getNoteInput(note);
  return buildNewNoteInput({ memberId, authorMemberId: listFronterIds(reader)[0] ?? null });
}

export function NoteFormScreen({ route }: ScreenProps<'NoteForm'>): React.JSX.Element {
  const store = useRecordStore();
  const requestResult = useSheetResult();
  const [noteId] = useState(() => route.params?.noteId ?? store.generateId());
  const [initialNote] = useState(() => store.getRecordOrTombstone('Note', noteId));
  const isNew = initialNote === null;
  const { initialDraft, saveDraft, clearDraft } = useDraftSaver(getNoteDraftKey(noteId));
  const [baseline] = useState(
    () =>
      initialDraft?.baseline ?? buildBaseline(store, initialNote, route.params?.memberId ?? null),
  );
  const form = useSchemaForm(noteInputSchema, initialDraft?.values ?? baseline);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          saveDraft(isEqual(values, baseline) ? null : { noteId, values, baseline });
          // The error for an empty note is on `title`, and a body also resolves it.
          if (name === 'body' && form.getFieldState('title').invalid) void form.trigger('title');
        },
      }),
    [form, saveDraft, noteId, baseline],
  );

  const saveValues = (values: NoteInput): void => {
    saveNote(store, { noteId, values, baseline });
    clearDraft();
  };
  const confirmLeave = async (): Promise<boolean> => {
    const choice = await requestResult<DraftChoice>((onSelect) => (
      <LeaveEditorSheet onSelect={onSelect} />
    ));
    if (choice === 'discard') saveDraft(initialDraft);
    return choice !== null;
  };

  return (
    <FormScreen
      title={isNew ? 'New note' : 'Edit note'}
      form={form}
      onSave={saveValues}
      confirmLeave={confirmLeave}
    >
      {initialDraft !== null && (
        <RestoredDraftNotice isNoteDeleted={initialNote?.deleted === true} onDelete={clearDraft} />
      )}
      <NoteFields
        control={form.control}
        autoFocus={isNew && initialDraft === null}
        onSubmitTitle={() => form.setFocus('body')}
      />
    </FormScreen>
  );
}
