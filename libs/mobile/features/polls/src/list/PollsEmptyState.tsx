import { accentColors, EmptyState } from '@covey/mobile/ui';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Hand from 'lucide-react-native/icons/hand';
import Plus from 'lucide-react-native/icons/plus';
import Vote from 'lucide-react-native/icons/vote';

export type PollTab = 'open' | 'closed';

const TEXTS_BY_TAB = {
  open: {
    title: 'No open polls',
    message: 'Ask a question, and everyone can answer when they’re around.',
  },
  closed: { title: 'No closed polls', message: 'When a poll closes, its results stay here.' },
};

interface PollsEmptyStateProps {
  tab: PollTab;
  onCreatePoll: () => void;
}

export function PollsEmptyState({ tab, onCreatePoll }: PollsEmptyStateProps): React.JSX.Element {
  return (
    <EmptyState
      {...TEXTS_BY_TAB[tab]}
      icon={Vote}
      sideIcons={[Hand, ChartBar]}
      color={accentColors.rose}
      action={{ label: 'Start a poll', icon: Plus, onPress: onCreatePoll }}
    />
  );
}
