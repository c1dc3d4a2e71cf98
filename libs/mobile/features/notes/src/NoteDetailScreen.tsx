import { getNoteTitle, type Note } from '@covey/domain';
import { useDateFormatter, useLiveQuery, useNow, type ScreenProps } from '@covey/mobile/core';
import { useOptionalMember } from '@covey/mobile/member-ui';
import {
  Card,
  DeletedRecordScreen,
  IconButton,
  Markdown,
  Screen,
  ScrollContent,
  Stack,
  Text,
  TextButton,
  useCommand,
  useGoBack,
} from '@covey/mobile/ui';
import { deleteRecord, getNote } from '@covey/storage';
import Trash from 'lucide-react-native/icons/trash';
import { NoteBadges } from './NoteBadges';
import { NotificationNotice } from './reminders/NotificationNotice';

function NoteContent({ note }: { note: Note }): React.JSX.Element {
  const now = useNow();
  const author = useOptionalMember(note.authorMemberId);
  const { formatDayAndTime } = useDateFormatter();
  const createdText = formatDayAndTime(note.createdAt, now);
  const hasUpcomingReminder = note.remindAt !== null && new Date(note.remindAt) > now;

  return (
    <ScrollContent>
      <Stack gap="xs">
        <Text role="heading" variant="headline">
          {getNoteTitle(note)}
        </Text>
        <Text variant="bodySmall" tone="textSecondary">
          {author === null ? createdText : `From ${author.name} · ${createdText}`}
        </Text>
        {note.updatedAt > note.createdAt && (
          <Text variant="bodySmall" tone="textSecondary">
            {`Edited · ${formatDayAndTime(note.updatedAt, now)}`}
          </Text>
        )}
      </Stack>
      <NoteBadges note={note} />
      {hasUpcomingReminder && <NotificationNotice />}
      {note.body !== '' && (
        <Card>
          <Markdown source={note.body} />
        </Card>
      )}
    </ScrollContent>
  );
}

export function NoteDetailScreen({
  route,
  navigation,
}: ScreenProps<'NoteDetail'>): React.JSX.Element {
  const { noteId } = route.params;
  const note = useLiveQuery(getNote, noteId);
  const runCommand = useCommand();
  const goBack = useGoBack();
  if (note === null) return <DeletedRecordScreen title="This note was deleted" />;

  const deleteNote = (): void => {
    if (runCommand((store) => deleteRecord(store, 'Note', noteId), { undoMessage: 'Note deleted' }))
      goBack();
  };

  return (
    <Screen
      navigationActions={
        <>
          <IconButton icon={Trash} label="Delete note" variant="plain" onPress={deleteNote} />
          <TextButton
            label="Edit"
            tone="text"
            onPress={() => navigation.navigate('NoteForm', { noteId })}
          />
        </>
      }
    >
      <NoteContent note={note} />
    </Screen>
  );
}
