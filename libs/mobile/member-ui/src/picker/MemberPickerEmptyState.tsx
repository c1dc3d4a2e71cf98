import { useMemberTerm } from '@covey/mobile/core';
import { EmptyState, type PressHandler } from '@covey/mobile/ui';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { NoMatchingMembersState } from '../filter/NoMatchingMembersState';

interface MemberPickerEmptyStateProps {
  isFiltered: boolean;
  onClearFilter: () => void;
  /** Undefined where a new member could not be chosen. */
  onAddMember: PressHandler | undefined;
}

export function MemberPickerEmptyState({
  isFiltered,
  onClearFilter,
  onAddMember,
}: MemberPickerEmptyStateProps): React.JSX.Element {
  const memberTerm = useMemberTerm();
  const addAction = onAddMember && {
    label: `Add ${memberTerm.singular}`,
    icon: Plus,
    onPress: onAddMember,
  };

  if (isFiltered) {
    return <NoMatchingMembersState onClearFilter={onClearFilter} action={addAction} />;
  }
  return (
    <EmptyState
      icon={UserRoundPlus}
      title="No one to choose yet"
      message={
        addAction
          ? 'A name is all it takes to add someone.'
          : 'Everyone who belongs here is archived or deleted.'
      }
      action={addAction}
    />
  );
}
