import { spacing } from '@covey/design-tokens';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

export interface VirtualListProps<Item> extends FlashListProps<Item> {
  hasGutter?: boolean;
}

/** The list for anything that can grow. Rows are recycled, so they must keep no state. */
export function VirtualList<Item extends { id: string }>({
  hasGutter = true,
  ...listProps
}: VirtualListProps<Item>): React.JSX.Element {
  return (
    <FlashList
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      // Otherwise a record added at the top appears above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={hasGutter ? styles.contentWithGutter : styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  contentWithGutter: { paddingBottom: spacing.xl, paddingHorizontal: spacing.gutter },
});
