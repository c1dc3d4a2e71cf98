import {
  formatCount,
  formatList,
  formatTimeAgo,
  useAppNavigation,
  useDeviceSetting,
  useLiveQuery,
  useMemberTerm,
  useNow,
} from '@covey/mobile/core';
import { Notice, Text } from '@covey/mobile/ui';
import type { RecordReader } from '@covey/storage';
import Archive from 'lucide-react-native/icons/archive';

function countContent(
  reader: RecordReader,
): Record<'members' | 'sessions' | 'messages' | 'notes', number> {
  return {
    members: reader.countRecords('Member', { isCustomFront: false }),
    sessions: reader.countRecords('FrontSession'),
    messages: reader.countRecords('Message'),
    notes: reader.countRecords('Note'),
  };
}

/** Names what the deletion removes, and whether a backup could bring it back. */
export function DeletionSummary(): React.JSX.Element {
  const navigation = useAppNavigation();
  const memberTerm = useMemberTerm();
  const now = useNow();
  const counts = useLiveQuery(countContent);
  const [lastBackupAt] = useDeviceSetting('lastBackupAt');

  const contentTexts = [
    { count: counts.members, noun: memberTerm },
    { count: counts.sessions, noun: 'front session' },
    { count: counts.messages, noun: 'message' },
    { count: counts.notes, noun: 'note' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun));

  return (
    <>
      <Text>
        This removes everything in Covey from this device, for all of you. It can’t be undone.
      </Text>
      {contentTexts.length > 0 && (
        <Text weight="semibold">
          That includes {formatList(contentTexts, contentTexts.length)}.
        </Text>
      )}
      <Notice
        kind={lastBackupAt === null ? 'warning' : 'info'}
        icon={Archive}
        message={
          lastBackupAt === null
            ? 'No backup has been made on this device.'
            : `Your last backup was ${formatTimeAgo(lastBackupAt, now)}.`
        }
        action={{ label: 'Back up first', onPress: () => navigation.navigate('Backup') }}
      />
    </>
  );
}
