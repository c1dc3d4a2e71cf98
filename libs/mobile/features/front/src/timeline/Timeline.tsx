import { usePagedQuery, useToday } from '@covey/mobile/core';
import { VirtualList } from '@covey/mobile/ui';
import { listTimelineItems } from '@covey/storage';
import type { ReactElement } from 'react';
import { TimelineDayHeader } from './TimelineDayHeader';
import { TimelineSessionRow } from './TimelineSessionRow';

interface TimelineProps {
  header: ReactElement;
  /** Lists only this member's sessions. */
  memberId?: string;
  /** Starts the list at this local date instead of at the newest session. */
  lastDate?: string;
}

export function Timeline({ header, memberId, lastDate }: TimelineProps): React.JSX.Element {
  const today = useToday();
  const { records: items, loadNextPage } = usePagedQuery(listTimelineItems, {
    today,
    memberId,
    lastDate,
  });

  return (
    <VirtualList
      key={lastDate}
      data={items}
      getItemType={({ type }) => type}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <TimelineDayHeader day={item} isForMember={memberId !== undefined} />
        ) : (
          <TimelineSessionRow item={item} />
        )
      }
      onEndReached={loadNextPage}
    />
  );
}
