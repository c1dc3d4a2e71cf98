import { getNoteTitle } from '@covey/domain';
import { formatCount, useAppNavigation, useLiveQuery, useNow } from '@covey/mobile/core';
import { accentColors, FeatureTile, Text } from '@covey/mobile/ui';
import { getNoteCounts, listRecentNotes } from '@covey/storage';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

export function NotesTile(): React.JSX.Element {
  const navigation = useAppNavigation();
  const [latestNote] = useLiveQuery(listRecentNotes, 1);
  const { noteCount, upcomingReminderCount } = useLiveQuery(getNoteCounts, useNow());
  const reminderText =
    upcomingReminderCount > 0
      ? ` · ${formatCount(upcomingReminderCount, 'reminder').replace(' ', '\u00a0')}`
      : '';

  return (
    <FeatureTile
      title="Notes"
      icon={NotebookPen}
      color={accentColors.amber}
      caption={noteCount === 0 ? 'No notes yet' : formatCount(noteCount, 'note') + reminderText}
      onPress={() => navigation.navigate('Notes')}
    >
      <Text variant="bodySmall" numberOfLines={2}>
        {latestNote === undefined ? 'Journal and reminders' : getNoteTitle(latestNote)}
      </Text>
    </FeatureTile>
  );
}
