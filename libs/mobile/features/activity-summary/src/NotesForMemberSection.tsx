import { getNoteTitle, type ActivityNote, type TruncatedList } from '@covey/domain';
import { useAppNavigation, useDateFormatter, useNow } from '@covey/mobile/core';
import { useOptionalMember } from '@covey/mobile/member-ui';
import { Card, getPlainText, Section, Stack, Text } from '@covey/mobile/ui';

const PREVIEW_LENGTH = 300;

function NoteCard({ note }: { note: ActivityNote }): React.JSX.Element {
  const navigation = useAppNavigation();
  const now = useNow();
  const author = useOptionalMember(note.authorMemberId);
  const timeText = useDateFormatter().formatDayAndTime(note.createdAt, now);
  const preview = note.body === null ? 'Preview hidden' : getPlainText(note.body, PREVIEW_LENGTH);

  return (
    <Card gap="xs" onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}>
      <Text weight="semibold" numberOfLines={2}>
        {getNoteTitle(note)}
      </Text>
      {preview !== '' && (
        <Text variant="bodySmall" tone="textSecondary" numberOfLines={3}>
          {preview}
        </Text>
      )}
      <Text variant="caption" tone="textSecondary">
        {author === null ? timeText : `From ${author.name} · ${timeText}`}
      </Text>
    </Card>
  );
}

interface NotesForMemberSectionProps {
  title: string;
  notes: TruncatedList<ActivityNote>;
}

export function NotesForMemberSection({
  title,
  notes: { totalCount, records },
}: NotesForMemberSectionProps): React.JSX.Element | null {
  const navigation = useAppNavigation();
  if (totalCount === 0) return null;

  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all notes',
    onPress: () => navigation.navigate('Notes'),
  };
  return (
    <Section
      title={title}
      detail={totalCount}
      action={totalCount > records.length ? seeAllAction : undefined}
    >
      <Stack gap="sm">
        {records.map((note) => (
          <NoteCard key={note.id} note={note} />
        ))}
      </Stack>
    </Section>
  );
}
