import { formatTimeAgo, useAppNavigation, useLiveQuery, useNow } from '@covey/mobile/core';
import { accentColors, ListCard, ListRow, Section, Stack } from '@covey/mobile/ui';
import { listNoteDrafts, listRecentNotes } from '@covey/storage';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { NoteCard } from './list/NoteCard';
import { NoteDraftSection } from './list/NoteDraftSection';

const RECENT_NOTE_COUNT = 3;

export function RecentNotesSection(): React.JSX.Element {
  const navigation = useAppNavigation();
  const now = useNow();
  const notes = useLiveQuery(listRecentNotes, RECENT_NOTE_COUNT);
  const drafts = useLiveQuery(listNoteDrafts);
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all notes',
    onPress: () => navigation.navigate('Notes'),
  };

  return (
    <>
      {drafts.length > 0 && <NoteDraftSection drafts={drafts} />}
      <Section title="Recent notes" action={notes.length > 0 ? seeAllAction : undefined}>
        <Stack gap="sm">
          {notes.map((note) => (
            <NoteCard key={note.id} note={note} timeText={formatTimeAgo(note.createdAt, now)} />
          ))}
        </Stack>
        {notes.length === 0 && (
          <ListCard>
            <ListRow
              title="Write a note"
              subtitle="For one of you, or for everyone"
              icon={NotebookPen}
              iconColor={accentColors.amber}
              hasChevron
              onPress={() => navigation.navigate('NoteForm')}
            />
          </ListCard>
        )}
      </Section>
    </>
  );
}
