import { EmptyState, type ButtonProps } from '@covey/mobile/ui';
import SearchX from 'lucide-react-native/icons/search-x';

interface NoMatchingMembersStateProps {
  onClearFilter: () => void;
  /** Replaces the button that clears the filter. */
  action?: ButtonProps;
}

export function NoMatchingMembersState({
  onClearFilter,
  action,
}: NoMatchingMembersStateProps): React.JSX.Element {
  return (
    <EmptyState
      isTopAligned
      icon={SearchX}
      title="No matches"
      message="No one fits this search or group."
      action={{ label: 'Show everyone', variant: 'tonal', onPress: onClearFilter, ...action }}
    />
  );
}
