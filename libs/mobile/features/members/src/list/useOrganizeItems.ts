import { formatCount, useAppNavigation, useLiveQuery } from '@covey/mobile/core';
import type { MenuItem } from '@covey/mobile/ui';
import { countArchivedMembers } from '@covey/storage';
import Archive from 'lucide-react-native/icons/archive';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import ListPlus from 'lucide-react-native/icons/list-plus';

/** The screens under the members list, for its header menu and for the end of the list. */
export function useOrganizeItems(): MenuItem[] {
  const navigation = useAppNavigation();
  const archivedCount = useLiveQuery(countArchivedMembers);

  return [
    {
      title: 'Groups',
      subtitle: 'Subsystems, clusters and more',
      icon: FolderTree,
      onPress: () => navigation.navigate('Groups'),
    },
    {
      title: 'Custom fronts',
      subtitle: 'States such as “Blurry”',
      icon: CloudFog,
      onPress: () => navigation.navigate('CustomFronts'),
    },
    {
      title: 'Custom fields',
      subtitle: 'Extra details on every profile',
      icon: ListPlus,
      onPress: () => navigation.navigate('CustomFields'),
    },
    {
      title: 'Archived',
      subtitle: archivedCount === 0 ? 'No one' : formatCount(archivedCount, 'profile'),
      icon: Archive,
      onPress: () => navigation.navigate('ArchivedMembers'),
    },
  ];
}
