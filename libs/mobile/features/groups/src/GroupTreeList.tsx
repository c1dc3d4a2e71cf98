import { ListCardItem, spacing, VirtualList } from '@covey/mobile/ui';
import type { GroupOverview } from '@covey/storage';
import { StyleSheet, View } from 'react-native';
import { GroupRow } from './GroupRow';

interface GroupTreeListProps {
  groups: GroupOverview[];
  isIndented: boolean;
}

function getRootId(group: GroupOverview | undefined): string | undefined {
  return group?.ancestorIds[0] ?? group?.id;
}

/** Each top-level group shares one card with its descendants. */
export function GroupTreeList({ groups, isIndented }: GroupTreeListProps): React.JSX.Element {
  return (
    <VirtualList
      data={groups}
      renderItem={({ item: group, index }) => {
        const isFirst = getRootId(groups[index - 1]) !== getRootId(group);
        const isLast = getRootId(groups[index + 1]) !== getRootId(group);
        return (
          <View style={isFirst && styles.firstRow}>
            <ListCardItem isFirst={isFirst} isLast={isLast} dividerInset="text">
              <GroupRow group={group} isIndented={isIndented} />
            </ListCardItem>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ firstRow: { paddingTop: spacing.sm } });
