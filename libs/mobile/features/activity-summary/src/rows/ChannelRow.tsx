import { getMessagePreview, type AwayPeriod, type ChannelActivity } from '@covey/domain';
import { formatCount, useAppNavigation, useLiveQuery, useRecordStore } from '@covey/mobile/core';
import { useOptionalMember } from '@covey/mobile/member-ui';
import { findMessageInPeriod } from '@covey/storage';
import { ActivityRow } from './ActivityRow';

interface ChannelRowProps {
  channel: ChannelActivity;
  period: AwayPeriod;
}

export function ChannelRow({ channel, period }: ChannelRowProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const lastMessage = useLiveQuery(findMessageInPeriod, channel.id, period, 'last');
  const author = useOptionalMember(lastMessage?.authorMemberId ?? null);

  const openFirstMessage = (): void => {
    const messageId = findMessageInPeriod(store, channel.id, period, 'first')?.id;
    navigation.navigate('ChatThread', { channelId: channel.id, messageId });
  };

  return (
    <ActivityRow
      kind="channel"
      title={`${formatCount(channel.messageCount, 'message')} in ${channel.name}`}
      subtitle={lastMessage && author && `${author.name}: ${getMessagePreview(lastMessage)}`}
      onPress={openFirstMessage}
    />
  );
}
