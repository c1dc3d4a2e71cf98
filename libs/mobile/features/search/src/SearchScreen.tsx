import { useLiveQuery, type ScreenProps } from '@covey/mobile/core';
import { Badge, EmptyState, Row } from '@covey/mobile/ui';
import { listSearchableTypes } from '@covey/storage';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import { ChannelSearch } from './ChannelSearch';
import { GlobalResults } from './GlobalResults';
import { SearchLayout } from './SearchLayout';
import { useResultTypeAppearances } from './useResultTypeAppearances';

function SearchPrompt(): React.JSX.Element {
  const appearances = useResultTypeAppearances();
  const types = useLiveQuery(listSearchableTypes);

  return (
    <EmptyState
      icon={Search}
      sideIcons={[NotebookPen, MessageCircle]}
      title="Find what anyone wrote"
      message="Part of a word is enough."
    >
      <Row isWrapping justify="center" gap="sm">
        {types.map((type) => (
          <Badge key={type} {...appearances[type]} />
        ))}
      </Row>
    </EmptyState>
  );
}

export function SearchScreen({ route }: ScreenProps<'Search'>): React.JSX.Element {
  const channelId = route.params?.channelId;

  if (channelId !== undefined) return <ChannelSearch channelId={channelId} />;
  return (
    <SearchLayout
      label="Search everything"
      prompt={<SearchPrompt />}
      renderResults={(resultsProps) => <GlobalResults {...resultsProps} />}
    />
  );
}
