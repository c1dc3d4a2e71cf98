import { EmptyState, type ButtonProps } from '@covey/mobile/ui';
import SearchX from 'lucide-react-native/icons/search-x';

interface NoMatchingMembersStateProps {
  onClearFilter: () => void;
  secondaryAction?: ButtonProps;
}

export function NoMatchingMembersState({
  onClearFilter,
  secondaryAction,
}: NoMatchingMembersStateProps): React.JSX.Element {
  return (
    <EmptyState
      isTopAligned
      icon={SearchX}
      title="No matches"
      message="No one fits this search or group."
      action={{ label: 'Show everyone', variant: 'tonal', onPress: onClearFilter }}
      secondaryAction={secondaryAction}
    />
  );
}
