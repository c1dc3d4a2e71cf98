import { useLiveQuery, usePagedQuery } from '@covey/mobile/core';
import { DeletedRecordScreen, EmptyState, NoResultsState } from '@covey/mobile/ui';
import { getChannel, searchChannelMessages } from '@covey/storage';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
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

  if (channel === null) return <DeletedRecordScreen title="This channel was deleted" />;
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
