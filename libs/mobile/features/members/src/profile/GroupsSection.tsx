import type { GroupSummary } from '@covey/domain';
import { useAppNavigation } from '@covey/mobile/core';
import { ListCard, ListRow, Section } from '@covey/mobile/ui';
import Folder from 'lucide-react-native/icons/folder';

export function GroupsSection({ groups }: { groups: GroupSummary[] }): React.JSX.Element {
  const navigation = useAppNavigation();

  return (
    <Section title="Groups" detail={groups.length}>
      <ListCard>
        {groups.map(({ id, name, color }) => (
          <ListRow
            key={id}
            hasChevron
            title={name}
            icon={Folder}
            iconColor={color}
            onPress={() => navigation.navigate('GroupDetail', { groupId: id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
