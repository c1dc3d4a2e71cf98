import { useLiveQuery, useMemberTerm } from '@covey/mobile/core';
import { ChipList, ColorDot, SearchField, Stack, type ChipListItem } from '@covey/mobile/ui';
import { getGroupTree, type MemberFilter } from '@covey/storage';

interface MemberFilterBarProps {
  filter: MemberFilter;
  onChange: (filter: MemberFilter) => void;
}

export function MemberFilterBar({ filter, onChange }: MemberFilterBarProps): React.JSX.Element {
  const memberTerm = useMemberTerm();
  const groupsByLevel = [...useLiveQuery(getGroupTree)].sort(
    (first, second) => first.ancestorIds.length - second.ancestorIds.length,
  );
  const groupChips = groupsByLevel.map(({ id, name, color }): ChipListItem => ({
    id,
    label: name,
    leading: <ColorDot color={color} />,
    isSelected: id === filter.groupId,
    onPress: () => onChange({ ...filter, groupId: id }),
  }));
  const allChip: ChipListItem = {
    id: 'all',
    label: 'All',
    isSelected: !groupChips.some(({ isSelected }) => isSelected),
    onPress: () => onChange({ ...filter, groupId: null }),
  };

  return (
    <Stack gap="xs">
      <SearchField
        label={`Search ${memberTerm.plural}`}
        value={filter.searchInput}
        onChangeText={(searchInput) => onChange({ ...filter, searchInput })}
      />
      {groupChips.length > 0 && <ChipList chips={[allChip, ...groupChips]} />}
    </Stack>
  );
}
