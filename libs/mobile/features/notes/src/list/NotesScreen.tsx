import { useAppNavigation, useLiveQuery, usePagedQuery } from '@covey/mobile/core';
import { IconButton, NoResultsState, Screen, SearchField } from '@covey/mobile/ui';
import { listNoteDrafts, listNotes, type NoteFilter } from '@covey/storage';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState } from 'react';
import { NoteFilterChips } from './NoteFilterChips';
import { NoteList } from './NoteList';
import { NotesEmptyState } from './NotesEmptyState';

export function NotesScreen(): React.JSX.Element {
  const navigation = useAppNavigation();
  const [typedText, setTypedText] = useState('');
  const [memberId, setMemberId] = useState<NoteFilter['memberId']>();
  const searchInput = useDeferredValue(typedText);
  const notes = usePagedQuery(listNotes, { memberId, searchInput });
  const allDrafts = useLiveQuery(listNoteDrafts);

  const isFiltered = memberId !== undefined || searchInput !== '';
  const drafts = isFiltered ? [] : allDrafts;
  const isEmpty = notes.records.length === 0 && drafts.length === 0;
  const openNoteForm = (): void =>
    navigation.navigate('NoteForm', { memberId: memberId ?? undefined });

  return (
    <Screen
      title="Notes"
      titleActions={
        <IconButton icon={Plus} label="Add note" variant="primary" onPress={openNoteForm} />
      }
      toolbar={
        (isFiltered || !isEmpty) && (
          <>
            <SearchField label="Search notes" value={typedText} onChangeText={setTypedText} />
            <NoteFilterChips memberId={memberId} onChange={setMemberId} />
          </>
        )
      }
    >
      {!isEmpty && (
        <NoteList key={`${String(memberId)}/${searchInput}`} notes={notes} drafts={drafts} />
      )}
      {isEmpty && searchInput !== '' && <NoResultsState onClear={() => setTypedText('')} />}
      {isEmpty && searchInput === '' && (
        <NotesEmptyState isFiltered={isFiltered} onAdd={openNoteForm} />
      )}
    </Screen>
  );
}
