import type { TimeRange } from '@covey/domain';
import { useDateFormatter } from '@covey/mobile/core';
import { ListCardItem, Screen, SectionHeading, VirtualList } from '@covey/mobile/ui';
import type { ReactElement } from 'react';
import { NoPatternsState } from './NoPatternsState';

interface RangeListScreenProps<Item> {
  title: string;
  range: TimeRange;
  items: Item[];
  renderRow: (item: Item) => ReactElement;
}

/** The full list behind a "See all" of the patterns. */
export function RangeListScreen<Item extends { id: string }>({
  title,
  range,
  items,
  renderRow,
}: RangeListScreenProps<Item>): React.JSX.Element {
  const { formatDate } = useDateFormatter();
  const dateTexts = new Set([range.start, range.end - 1].map((time) => formatDate(time, 'medium')));

  return (
    <Screen title={title}>
      {items.length === 0 ? (
        <NoPatternsState />
      ) : (
        <VirtualList
          tabIndex={0}
          data={items}
          ListHeaderComponent={<SectionHeading title={[...dateTexts].join(' to ')} />}
          renderItem={({ item, index }) => (
            <ListCardItem
              dividerInset="text"
              isFirst={index === 0}
              isLast={index === items.length - 1}
            >
              {renderRow(item)}
            </ListCardItem>
          )}
        />
      )}
    </Screen>
  );
}
