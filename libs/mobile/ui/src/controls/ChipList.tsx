import { size, spacing } from '@covey/design-tokens';
import { FlatList, StyleSheet } from 'react-native';
import { Chip, type ChipProps } from './Chip';

export type ChipListItem = ChipProps & { id: string };

/** One virtualized line of chips. It scrolls from edge to edge inside a parent with gutters. */
export function ChipList({ chips }: { chips: readonly ChipListItem[] }): React.JSX.Element {
  return (
    <FlatList
      horizontal
      data={chips}
      renderItem={({ item: { id, ...chipProps } }) => <Chip {...chipProps} />}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: {
    minHeight: size.touchTarget,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
