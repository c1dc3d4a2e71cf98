import type { GroupSummary, Member } from '@covey/domain';
import { useAppNavigation } from '@covey/mobile/core';
import { accentColors, ListCard, ListRow, Section } from '@covey/mobile/ui';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Folder from 'lucide-react-native/icons/folder';
import History from 'lucide-react-native/icons/rotate-ccw-clock';

export function HistorySection({ member }: { member: Member }): React.JSX.Element {
  const navigation = useAppNavigation();
  const routeParams = { memberId: member.id };

  return (
    <Section title="History">
      <ListCard>
        <ListRow
          hasChevron
          title="Front history"
          icon={ArrowLeftRight}
          iconColor={member.color}
          onPress={() => navigation.navigate('MemberFrontHistory', routeParams)}
        />
        {!member.isCustomFront && (
          <ListRow
            hasChevron
            title="While you were away"
            subtitle="Catch up since the last front"
            icon={History}
            iconColor={accentColors.violet}
            onPress={() => navigation.navigate('ActivitySummary', routeParams)}
          />
        )}
      </ListCard>
    </Section>
  );
}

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
