import { spacing } from '@covey/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupIntoSections, type SectionListItem } from './groupIntoSections';
import { VirtualList, type VirtualListProps } from './VirtualList';

export interface SectionListProps<Item> extends Omit<
  VirtualListProps<SectionListItem<Item>>,
  'data' | 'renderItem'
> {
  items: readonly Item[];
  getSectionKey: (item: Item) => string;
  renderHeading: (sectionKey: string, sectionItems: Item[]) => ReactElement;
  renderRow: (item: Item, position: { isFirst: boolean; isLast: boolean }) => ReactElement;
}

/** A `VirtualList` whose items are grouped under headings. */
export function SectionList<Item extends { id: string }>({
  items,
  getSectionKey,
  renderHeading,
  renderRow,
  ...listProps
}: SectionListProps<Item>): React.JSX.Element {
  return (
    <VirtualList
      {...listProps}
      data={groupIntoSections(items, getSectionKey)}
      getItemType={({ type }) => type}
      renderItem={({ item: entry, index }) =>
        entry.type === 'row' ? (
          renderRow(entry.item, { isFirst: entry.isFirst, isLast: entry.isLast })
        ) : (
          <View style={index > 0 && styles.laterHeading}>
            {renderHeading(entry.sectionKey, entry.sectionItems)}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ laterHeading: { paddingTop: spacing.md } });
