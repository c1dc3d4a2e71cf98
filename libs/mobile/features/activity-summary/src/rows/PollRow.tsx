import type { ActivityPoll } from '@covey/domain';
import { formatApproximateDuration, useAppNavigation, useNow } from '@covey/mobile/core';
import { ActivityRow } from './ActivityRow';

export function PollRow({
  poll: { id, question, expiresAt },
}: {
  poll: ActivityPoll;
}): React.JSX.Element {
  const navigation = useAppNavigation();
  const now = useNow();
  const status =
    expiresAt === null
      ? 'open'
      : `closes in ${formatApproximateDuration(Date.parse(expiresAt) - now.getTime())}`;

  return (
    <ActivityRow
      kind="poll"
      title={question}
      subtitle={`Poll · ${status}`}
      onPress={() => navigation.navigate('PollDetail', { pollId: id })}
    />
  );
}
