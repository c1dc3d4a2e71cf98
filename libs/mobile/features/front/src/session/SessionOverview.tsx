import type { FrontSession } from '@covey/domain';
import {
  formatDuration,
  useAppNavigation,
  useDateFormatter,
  useNow,
  useRecordStore,
} from '@covey/mobile/core';
import { appendDuration, MemberChipGroup, MemberHeading, useMember } from '@covey/mobile/member-ui';
import {
  Card,
  ListCard,
  ListRow,
  Row,
  Section,
  spacing,
  Text,
  useOpenSheet,
} from '@covey/mobile/ui';
import { setFrontSessionNote } from '@covey/storage';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { StyleSheet } from 'react-native';
import { FrontNoteSheet } from './FrontNoteSheet';
import { useOverlappingMemberIds } from './useOverlappingMemberIds';

function getSessionStatus({ end, isCofront }: FrontSession): string {
  if (end === null) return 'Fronting now';
  return isCofront ? 'Co-fronted' : 'Fronted';
}

/** Unlike the value of a `ListRow`, `timeText` wraps under the label and is never truncated. */
function TimeRow({ label, timeText }: { label: string; timeText: string }): React.JSX.Element {
  return (
    <Row
      accessible
      testID="session-time"
      isWrapping
      justify="space-between"
      gap="xs"
      style={styles.timeRow}
    >
      <Text>{label}</Text>
      <Text variant="bodySmall" tone="textSecondary">
        {timeText}
      </Text>
    </Row>
  );
}

function SessionNote({ session: { id, note } }: { session: FrontSession }): React.JSX.Element {
  const store = useRecordStore();
  const openSheet = useOpenSheet();
  const editNote = (): Promise<void> =>
    openSheet(
      <FrontNoteSheet
        note={note}
        onSubmit={(newNote) => setFrontSessionNote(store, id, newNote, note)}
      />,
    );

  if (note === null) {
    return (
      <ListCard>
        <ListRow variant="action" icon={PencilLine} title="Add a note" onPress={editNote} />
      </ListCard>
    );
  }
  return (
    <Section title="Note" action={{ label: 'Edit note', onPress: editNote }}>
      <Card>
        <Text selectable>{note}</Text>
      </Card>
    </Section>
  );
}

export function SessionOverview({ session }: { session: FrontSession }): React.JSX.Element {
  const navigation = useAppNavigation();
  const now = useNow();
  const { formatDayAndTime } = useDateFormatter();
  const { memberId, start, end } = session;
  const member = useMember(memberId);
  const otherMemberIds = useOverlappingMemberIds(session, session.id).filter(
    (id) => id !== memberId,
  );
  const durationMs = (end === null ? now.getTime() : Date.parse(end)) - Date.parse(start);

  return (
    <>
      <MemberHeading
        member={member}
        title={member.name}
        subtitle={appendDuration(getSessionStatus(session), formatDuration(durationMs))}
      />
      <ListCard dividerInset="text">
        <TimeRow label="Start" timeText={formatDayAndTime(start, now)} />
        <TimeRow
          label="End"
          timeText={end === null ? 'Still fronting' : formatDayAndTime(end, now)}
        />
        {!member.deleted && (
          <ListRow
            hasChevron
            title="Open profile"
            onPress={() => navigation.navigate('MemberProfile', { memberId })}
          />
        )}
      </ListCard>
      <SessionNote session={session} />
      {otherMemberIds.length > 0 && (
        <Section title="Also out">
          <MemberChipGroup memberIds={otherMemberIds} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ timeRow: { padding: spacing.lg } });
