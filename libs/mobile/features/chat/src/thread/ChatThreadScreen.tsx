import { isChannelVisible, type Channel } from '@covey/domain';
import { useLiveQuery, type ScreenProps } from '@covey/mobile/core';
import { DeletedRecordScreen, EmptyState, Screen, useGoBack } from '@covey/mobile/ui';
import { getChannel, listFronterIds } from '@covey/storage';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useChannelAudience } from '../channels/useChannelAudience';
import { ThreadView } from './ThreadView';

/** Asks before it shows a channel that no current fronter belongs to. */
function MembershipGate({ channel, children }: PropsWithChildren<{ channel: Channel }>): ReactNode {
  const goBack = useGoBack();
  const audience = useChannelAudience(channel);
  const fronterIds = useLiveQuery(listFronterIds);
  const [isConfirmed, setIsConfirmed] = useState(false);

  if (isConfirmed || isChannelVisible(channel, fronterIds)) return children;
  return (
    <Screen>
      <EmptyState
        icon={EyeOff}
        title={channel.name}
        message={`This channel is for ${audience}. Nobody in it is fronting right now.`}
        action={{ label: 'Go back', onPress: goBack }}
        secondaryAction={{ label: 'Open anyway', onPress: () => setIsConfirmed(true) }}
      />
    </Screen>
  );
}

export function ChatThreadScreen({
  route: { params },
}: ScreenProps<'ChatThread'>): React.JSX.Element {
  const channel = useLiveQuery(getChannel, params.channelId);
  if (channel === null) return <DeletedRecordScreen title="This channel was deleted" />;

  return (
    <MembershipGate key={channel.id} channel={channel}>
      <ThreadView channel={channel} routeParams={params} />
    </MembershipGate>
  );
}
