import { useLiveQuery, useMemberTerm } from '@covey/mobile/core';
import { MemberCard } from '@covey/mobile/member-ui';
import { EmptyState, ListCardItem, SectionHeading, SectionList } from '@covey/mobile/ui';
import { listFronterIds, listGroupMembers, type GroupOverview } from '@covey/storage';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { GroupDetailHeader, type GroupDetailProps } from './GroupDetailHeader';
import { GroupRow } from './GroupRow';

interface ContentItem {
  id: string;
  sectionTitle: string;
  /** Undefined for a member. */
  subgroup?: GroupOverview;
}

export function GroupContentList({ group, tree }: GroupDetailProps): React.JSX.Element {
  const memberTerm = useMemberTerm();
  const fronterIds = useLiveQuery(listFronterIds);
  const members = useLiveQuery(listGroupMembers, group.id);
  const subgroups = tree.filter(({ parentId }) => parentId === group.id);
  const items: ContentItem[] = [
    ...subgroups.map((subgroup) => ({ id: subgroup.id, sectionTitle: 'Subgroups', subgroup })),
    ...members.map(({ id, archived }) => ({
      id,
      sectionTitle: archived ? 'Archived' : memberTerm.capitalizedPlural,
    })),
  ];

  return (
    <SectionList
      items={items}
      getSectionKey={({ sectionTitle }) => sectionTitle}
      renderHeading={(title, sectionItems) => (
        <SectionHeading title={title} detail={sectionItems.length} />
      )}
      renderRow={({ id, subgroup }, position) =>
        subgroup === undefined ? (
          <MemberCard memberId={id} isFronting={fronterIds.includes(id)} />
        ) : (
          <ListCardItem {...position}>
            <GroupRow group={subgroup} isIndented={false} />
          </ListCardItem>
        )
      }
      ListHeaderComponent={<GroupDetailHeader group={group} tree={tree} />}
      ListEmptyComponent={
        <EmptyState
          icon={UsersRound}
          sideIcons={[UserRound, UserRound]}
          color={group.color}
          title="No one here yet"
          message="Choose who belongs in this group. Anyone can be in several."
        />
      }
    />
  );
}
