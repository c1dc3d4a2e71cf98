import type { FrontSession } from '@covey/domain';
import { formatTimeAgo, useLiveQuery, useNow } from '@covey/mobile/core';
import { useMember } from '@covey/mobile/member-ui';
import { accentColors, IconTile, Row, Stack, Text } from '@covey/mobile/ui';
import { getLastEndedSession } from '@covey/storage';
import UsersRound from 'lucide-react-native/icons/users-round';

function EmptyFrontMessage({
  title,
  detail,
}: {
  title: string;
  detail: string;
}): React.JSX.Element {
  return (
    <Row gap="md">
      <IconTile icon={UsersRound} color={accentColors.violet} size={48} />
      <Stack isFlexible>
        <Text variant="title">{title}</Text>
        <Text variant="bodySmall" tone="textSecondary">
          {detail}
        </Text>
      </Stack>
    </Row>
  );
}

function LastFronterMessage({ session }: { session: FrontSession }): React.JSX.Element {
  const now = useNow();
  const { name } = useMember(session.memberId);
  return (
    <EmptyFrontMessage
      title="Nobody is fronting"
      detail={`${name} left ${formatTimeAgo(session.end ?? session.start, now)}.`}
    />
  );
}

/** The content of the front card while no session is open. */
export function EmptyFront({ hasMembers }: { hasMembers: boolean }): React.JSX.Element {
  const lastSession = useLiveQuery(getLastEndedSession);
  if (lastSession !== null) return <LastFronterMessage session={lastSession} />;

  const detail = hasMembers
    ? 'Choose who’s fronting to start your timeline.'
    : 'Add someone, and this card shows who’s out.';
  return <EmptyFrontMessage title="Who’s here?" detail={detail} />;
}
