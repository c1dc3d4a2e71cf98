import { useAppNavigation, useMemberTerm } from '@covey/mobile/core';
import { MemberFilterBar, NoMatchingMembersState, useMemberFilter } from '@covey/mobile/member-ui';
import { IconButton, Screen, useMenu } from '@covey/mobile/ui';
import type { MemberListEntry } from '@covey/storage';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import Plus from 'lucide-react-native/icons/plus';
import { MemberList } from './MemberList';
import { MembersEmptyState } from './MembersEmptyState';
import { useMemberListEntries } from './useMemberListEntries';
import { useOrganizeItems } from './useOrganizeItems';

function isActiveMember({ section }: MemberListEntry): boolean {
  return section === 'fronting' || section === 'others';
}

export function MembersScreen(): React.JSX.Element {
  const navigation = useAppNavigation();
  const memberTerm = useMemberTerm();
  const showMenu = useMenu();
  const organizeItems = useOrganizeItems();
  const entries = useMemberListEntries();
  const { filter, setFilter, clearFilter, isFiltered, listKey, matchingEntries } =
    useMemberFilter(entries);
  const hasMembers = entries.some(isActiveMember);
  // Only a search shows archived members and custom fronts.
  const visibleEntries =
    filter.searchInput.trim() === '' ? matchingEntries.filter(isActiveMember) : matchingEntries;

  const titleActions = (
    <>
      <IconButton
        icon={FolderTree}
        label="Organize"
        onPress={() => showMenu({ title: 'Organize', items: organizeItems })}
      />
      <IconButton
        icon={Plus}
        variant="primary"
        label={`New ${memberTerm.singular}`}
        onPress={() => navigation.navigate('MemberForm', { groupId: filter.groupId ?? undefined })}
      />
    </>
  );

  if (!hasMembers) {
    return (
      <Screen title={memberTerm.capitalizedPlural} titleActions={titleActions}>
        <MembersEmptyState
          hasArchivedMembers={entries.some(({ section }) => section === 'archived')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={memberTerm.capitalizedPlural}
      titleActions={titleActions}
      toolbar={<MemberFilterBar filter={filter} onChange={setFilter} />}
    >
      {visibleEntries.length === 0 ? (
        <NoMatchingMembersState onClearFilter={clearFilter} />
      ) : (
        <MemberList key={listKey} entries={visibleEntries} isFiltered={isFiltered} />
      )}
    </Screen>
  );
}
