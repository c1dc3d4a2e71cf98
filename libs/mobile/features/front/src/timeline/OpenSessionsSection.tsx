import { getLocalDate, type FrontSession } from '@covey/domain';
import {
  formatDuration,
  useAppNavigation,
  useDateFormatter,
  useLiveQuery,
  useNow,
  useToday,
} from '@covey/mobile/core';
import { appendDuration, MemberAvatar, useMember } from '@covey/mobile/member-ui';
import { Chip, ListCard, ListRow, Section, Text, useCommand } from '@covey/mobile/ui';
import { clearFront, countFrontComments, listOpenSessions } from '@covey/storage';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useWindowDimensions } from 'react-native';
import { useEndFront } from '../switch/useEndFront';
import { SessionAnnotations } from './SessionAnnotations';

const MIN_FULL_LABEL_WINDOW_WIDTH = 380;

interface OpenSessionRowProps {
  session: FrontSession;
  isCofronting: boolean;
  onEnd: (memberId: string) => void;
}

function OpenSessionRow({ session, isCofronting, onEnd }: OpenSessionRowProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();
  const today = useToday();
  const { formatTime, formatDate } = useDateFormatter();
  const member = useMember(session.memberId);
  const commentCount = useLiveQuery(countFrontComments, session.id);
  const { start } = session;
  const dateText = getLocalDate(start) === today ? '' : `${formatDate(start, 'dayMonth')}, `;
  const status = isCofronting ? 'Co-fronting' : `Since ${dateText}${formatTime(start)}`;

  return (
    <ListRow
      testID="open-session"
      variant="strong"
      title={member.name}
      numberOfLines={2}
      leading={<MemberAvatar member={member} hasRing />}
      trailingControl={
        <Chip
          label={width / fontScale < MIN_FULL_LABEL_WINDOW_WIDTH ? 'End' : 'End front'}
          accessibilityLabel={`End front for ${member.name}`}
          onPress={() => onEnd(member.id)}
        />
      }
      onPress={() => navigation.navigate('FrontSessionDetail', { sessionId: session.id })}
    >
      <Text variant="caption" tone="textSecondary">
        {appendDuration(status, formatDuration(now.getTime() - Date.parse(start)))}
      </Text>
      <SessionAnnotations note={session.note} commentCount={commentCount} />
    </ListRow>
  );
}

export function OpenSessionsSection(): React.JSX.Element {
  const runCommand = useCommand();
  const sessions = useLiveQuery(listOpenSessions);
  const endFront = useEndFront();

  if (sessions.length === 0) {
    return (
      <Section title="Now">
        <ListCard>
          <ListRow
            icon={UsersRound}
            title="Nobody is fronting"
            subtitle="Tap Switch to say who’s here."
          />
        </ListCard>
      </Section>
    );
  }
  return (
    <Section
      title="Now"
      detail={sessions.length}
      action={{
        label: 'Clear front',
        onPress: () => runCommand(clearFront, { undoMessage: 'Front cleared' }),
      }}
    >
      <ListCard dividerInset="avatar">
        {sessions.map((session, index) => (
          <OpenSessionRow
            key={session.id}
            session={session}
            isCofronting={index > 0}
            onEnd={endFront}
          />
        ))}
      </ListCard>
    </Section>
  );
}
