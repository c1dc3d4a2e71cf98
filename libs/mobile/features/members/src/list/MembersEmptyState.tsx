import { useAppNavigation, useMemberTerm } from '@covey/mobile/core';
import { EmptyState } from '@covey/mobile/ui';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';

export function MembersEmptyState({
  hasArchivedMembers,
}: {
  hasArchivedMembers: boolean;
}): React.JSX.Element {
  const navigation = useAppNavigation();
  const memberTerm = useMemberTerm();
  const addAction = {
    label: `Add ${memberTerm.singular}`,
    icon: Plus,
    onPress: () => navigation.navigate('MemberForm'),
  };

  if (hasArchivedMembers) {
    return (
      <EmptyState
        icon={Archive}
        sideIcons={[UserRound, UserRound]}
        title="Everyone is archived"
        message="Their profiles and history are all still here."
        action={addAction}
        secondaryAction={{
          label: 'See archived',
          onPress: () => navigation.navigate('ArchivedMembers'),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={UserRoundPlus}
      sideIcons={[UserRound, UserRound]}
      title={`Add your first ${memberTerm.singular}`}
      message="A name is all you need. You can fill in the rest whenever you like."
      action={addAction}
      secondaryAction={{
        label: 'Import from another app',
        onPress: () => navigation.navigate('Import'),
      }}
    />
  );
}
