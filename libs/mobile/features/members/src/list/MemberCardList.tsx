import { useLiveQuery } from '@covey/mobile/core';
import { MemberCard } from '@covey/mobile/member-ui';
import { spacing, Text, VirtualList } from '@covey/mobile/ui';
import { listFronterIds } from '@covey/storage';
import { StyleSheet } from 'react-native';

interface MemberCardListProps {
  description: string;
  memberIds: string[];
}

export function MemberCardList({ description, memberIds }: MemberCardListProps): React.JSX.Element {
  const fronterIds = useLiveQuery(listFronterIds);

  return (
    <VirtualList
      data={memberIds.map((id) => ({ id }))}
      renderItem={({ item: { id } }) => (
        <MemberCard memberId={id} isFronting={fronterIds.includes(id)} />
      )}
      ListHeaderComponent={
        <Text variant="bodySmall" tone="textSecondary" style={styles.description}>
          {description}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ description: { paddingBottom: spacing.lg } });
