import { isChannelVisible } from '@covey/domain';
import { useLiveQuery, usePagedQuery } from '@covey/mobile/core';
import { DeletedRecordScreen, EmptyState, NoResultsState, Screen } from '@covey/mobile/ui';
import { getChannel, listFronterIds, searchChannelMessages } from '@covey/storage';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { PagedResultList } from './PagedResultList';
import { SearchLayout, type SearchResultsProps } from './SearchLayout';

function ChannelResults({
  channelId,
  terms,
  onClear,
}: SearchResultsProps & { channelId: string }): React.JSX.Element {
  const pagedResult = usePagedQuery(searchChannelMessages, channelId, terms);

  if (pagedResult.records.length === 0) return <NoResultsState onClear={onClear} />;
  return <PagedResultList title="Messages" pagedResult={pagedResult} terms={terms} />;
}

export function ChannelSearch({ channelId }: { channelId: string }): React.JSX.Element {
  const channel = useLiveQuery(getChannel, channelId);
  const fronterIds = useLiveQuery(listFronterIds);
  const [isConfirmed, setIsConfirmed] = useState(false);

  if (channel === null) return <DeletedRecordScreen title="This channel was deleted" />;
  if (!isConfirmed && !isChannelVisible(channel, fronterIds)) {
    return (
      <Screen>
        <EmptyState
          icon={Lock}
          title="This channel is for others"
          message={`No one who is fronting belongs to ${channel.name}, so it’s left out of search.`}
          action={{ label: 'Search anyway', variant: 'tonal', onPress: () => setIsConfirmed(true) }}
        />
      </Screen>
    );
  }
  return (
    <SearchLayout
      label="Search this channel"
      prompt={
        <EmptyState
          icon={Search}
          sideIcons={[MessageCircle, MessageCircle]}
          title={`Find a message in ${channel.name}`}
          message="Part of a word is enough."
        />
      }
      renderResults={(resultsProps) => <ChannelResults channelId={channelId} {...resultsProps} />}
    />
  );
}
