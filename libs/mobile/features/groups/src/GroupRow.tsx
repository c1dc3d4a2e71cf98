import { formatCount, useAppNavigation, useMemberTerm } from '@covey/mobile/core';
import { GroupTile } from '@covey/mobile/member-ui';
import { ListRow } from '@covey/mobile/ui';
import type { GroupOverview } from '@covey/storage';

interface GroupRowProps {
  group: GroupOverview;
  isIndented: boolean;
}

export function GroupRow({ group, isIndented }: GroupRowProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const memberTerm = useMemberTerm();
  const counts = [formatCount(group.memberCount, memberTerm)];
  if (group.subgroupCount > 0) counts.push(formatCount(group.subgroupCount, 'subgroup'));

  // `navigate` would reuse the detail screen of the parent. The focus check ignores a second tap.
  const openGroup = (): void => {
    if (navigation.isFocused()) navigation.push('GroupDetail', { groupId: group.id });
  };

  return (
    <ListRow
      hasChevron
      variant="strong"
      testID="group-row"
      title={group.name}
      subtitle={counts.join(' · ')}
      numberOfLines={2}
      leading={<GroupTile group={group} isIndented={isIndented} />}
      onPress={openGroup}
    />
  );
}
