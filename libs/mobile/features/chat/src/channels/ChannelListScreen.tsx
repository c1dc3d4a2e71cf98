import { DEFAULT_CHANNEL_ID } from '@covey/domain';
import { useAppNavigation, useLiveQuery } from '@covey/mobile/core';
import {
  EmptyState,
  IconButton,
  ListCard,
  ListCardItem,
  Screen,
  SectionHeading,
  VirtualList,
} from '@covey/mobile/ui';
import { listChannelSummaries } from '@covey/storage';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import { ChannelRow } from './ChannelRow';

export function ChannelListScreen(): React.JSX.Element {
  const navigation = useAppNavigation();
  const channels = useLiveQuery(listChannelSummaries);
  const isChatEmpty = channels.every(
    ({ id, lastMessage }) => id === DEFAULT_CHANNEL_ID && lastMessage === null,
  );
  const newChannelButton = (
    <IconButton
      icon={Plus}
      label="New channel"
      variant="primary"
      onPress={() => navigation.navigate('ChannelForm')}
    />
  );

  if (isChatEmpty) {
    return (
      <Screen
        title="Chat"
        titleActions={newChannelButton}
        toolbar={
          <ListCard>
            {channels.map((channel) => (
              <ChannelRow key={channel.id} channel={channel} />
            ))}
          </ListCard>
        }
      >
        <EmptyState
          icon={MessageCircle}
          sideIcons={[Mic, Heart]}
          title="Talk to each other"
          message="Leave a message for whoever is out next, or say hello to everyone."
          action={{
            label: 'Write a message',
            onPress: () => navigation.navigate('ChatThread', { channelId: DEFAULT_CHANNEL_ID }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen title="Chat" titleActions={newChannelButton}>
      <VirtualList
        data={channels}
        ListHeaderComponent={<SectionHeading title="Channels" detail={channels.length} />}
        renderItem={({ item, index }) => (
          <ListCardItem
            dividerInset="avatar"
            isFirst={index === 0}
            isLast={index === channels.length - 1}
          >
            <ChannelRow channel={item} />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}
