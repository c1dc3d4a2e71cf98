import { getMessagePreview, type ActivitySummary, type ChannelActivity } from '@covey/domain';
import { formatCount, useAppNavigation, useLiveQuery } from '@covey/mobile/core';
import { useOptionalMember } from '@covey/mobile/member-ui';
import { getMissedMessageBounds } from '@covey/storage';
import { ActivityRow } from './ActivityRow';

interface ChannelRowProps {
  channel: ChannelActivity;
  summary: ActivitySummary;
}

/** Previews the last missed message and opens the thread at the first. */
export function ChannelRow({ channel, summary }: ChannelRowProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const { firstMessage, lastMessage } = useLiveQuery(
    getMissedMessageBounds,
    channel.id,
    summary.memberId,
    summary.period,
  );
  const author = useOptionalMember(lastMessage?.authorMemberId ?? null);

  return (
    <ActivityRow
      kind="channel"
      title={`${formatCount(channel.messageCount, 'message')} in ${channel.name}`}
      subtitle={lastMessage && author && `${author.name}: ${getMessagePreview(lastMessage)}`}
      onPress={() =>
        navigation.navigate('ChatThread', { channelId: channel.id, messageId: firstMessage?.id })
      }
    />
  );
}
