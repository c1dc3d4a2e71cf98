import type { PagedResult } from '@covey/mobile/core';
import { SectionHeading, VirtualList } from '@covey/mobile/ui';
import type { SearchResult } from '@covey/storage';
import { SearchResultRow } from './SearchResultRow';

interface PagedResultListProps {
  title: string;
  pagedResult: PagedResult<SearchResult>;
  terms: string[];
}

export function PagedResultList({
  title,
  pagedResult: { records, loadNextPage },
  terms,
}: PagedResultListProps): React.JSX.Element {
  return (
    <VirtualList
      key={terms.join(' ')}
      data={records}
      renderItem={({ item, index }) => (
        <SearchResultRow
          result={item}
          terms={terms}
          isFirst={index === 0}
          isLast={index === records.length - 1}
        />
      )}
      ListHeaderComponent={<SectionHeading title={title} />}
      onEndReached={loadNextPage}
    />
  );
}
