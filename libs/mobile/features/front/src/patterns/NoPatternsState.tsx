import { EmptyState } from '@covey/mobile/ui';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import UsersRound from 'lucide-react-native/icons/users-round';

export function NoPatternsState(): React.JSX.Element {
  return (
    <EmptyState
      icon={ChartColumn}
      sideIcons={[Clock, UsersRound]}
      title="No patterns for these days"
      message="Record a switch or choose other dates to see them."
    />
  );
}
