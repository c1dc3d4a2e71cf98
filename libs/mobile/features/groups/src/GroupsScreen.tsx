import { containsSearchTerms, parseSearchTerms } from '@covey/domain';
import { useAppNavigation, useLiveQuery, useMemberTerm } from '@covey/mobile/core';
import { EmptyState, IconButton, NoResultsState, Screen, SearchField } from '@covey/mobile/ui';
import { listGroupOverviews } from '@covey/storage';
import Folder from 'lucide-react-native/icons/folder';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { GroupTreeList } from './GroupTreeList';

export function GroupsScreen(): React.JSX.Element {
  const navigation = useAppNavigation();
  const memberTerm = useMemberTerm();
  const groups = useLiveQuery(listGroupOverviews);
  const [searchInput, setSearchInput] = useState('');
  const terms = parseSearchTerms(searchInput);
  const matchingGroups = groups.filter(({ name }) => containsSearchTerms(name, terms));
  const openGroupForm = (): void => navigation.navigate('GroupForm');

  if (groups.length === 0) {
    return (
      <Screen title="Groups">
        <EmptyState
          icon={FolderTree}
          sideIcons={[UsersRound, Folder]}
          title="Add your first group"
          message={`Arrange ${memberTerm.plural} into subsystems, clusters or whatever fits.`}
          action={{ label: 'Add group', icon: Plus, onPress: openGroupForm }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Groups"
      titleActions={
        <IconButton icon={Plus} variant="primary" label="New group" onPress={openGroupForm} />
      }
      toolbar={
        <SearchField label="Search groups" value={searchInput} onChangeText={setSearchInput} />
      }
    >
      {matchingGroups.length === 0 ? (
        <NoResultsState onClear={() => setSearchInput('')} />
      ) : (
        <GroupTreeList key={searchInput} groups={matchingGroups} isIndented={terms.length === 0} />
      )}
    </Screen>
  );
}
