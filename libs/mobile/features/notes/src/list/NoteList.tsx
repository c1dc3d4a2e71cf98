import { getLocalDate, type Note } from '@covey/domain';
import { useDateFormatter, useToday, type PagedResult } from '@covey/mobile/core';
import { SectionHeading, SectionList, spacing } from '@covey/mobile/ui';
import type { NoteDraftPreview } from '@covey/storage';
import { StyleSheet, View } from 'react-native';
import { NoteCard } from './NoteCard';
import { NoteDraftSection } from './NoteDraftSection';

interface NoteListProps {
  notes: PagedResult<Note>;
  drafts: NoteDraftPreview[];
}

export function NoteList({ notes, drafts }: NoteListProps): React.JSX.Element {
  const today = useToday();
  const { formatDay, formatTime } = useDateFormatter();
  const isDayComplete = (dayNotes: Note[]): boolean =>
    !notes.hasNextPage || dayNotes.at(-1) !== notes.records.at(-1);

  return (
    <SectionList
      items={notes.records}
      onEndReached={notes.loadNextPage}
      getSectionKey={({ createdAt }) => getLocalDate(createdAt)}
      ListHeaderComponent={
        drafts.length > 0 ? (
          <View style={styles.drafts}>
            <NoteDraftSection drafts={drafts} />
          </View>
        ) : null
      }
      renderHeading={(date, dayNotes) => (
        <SectionHeading
          title={formatDay(date, today)}
          detail={isDayComplete(dayNotes) ? dayNotes.length : undefined}
        />
      )}
      renderRow={(note, { isLast }) => (
        <View style={!isLast && styles.spacedCard}>
          <NoteCard note={note} timeText={formatTime(note.createdAt)} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  drafts: { paddingBottom: spacing.md },
  spacedCard: { paddingBottom: spacing.sm },
});
