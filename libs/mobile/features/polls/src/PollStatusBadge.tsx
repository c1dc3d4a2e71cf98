import { isPollClosed, type Poll } from '@covey/domain';
import { accentColors, Badge } from '@covey/mobile/ui';
import Lock from 'lucide-react-native/icons/lock';
import { formatPollStatus } from './pollText';

export function PollStatusBadge({ poll, now }: { poll: Poll; now: Date }): React.JSX.Element {
  const appearance = isPollClosed(poll, now) ? { icon: Lock } : { color: accentColors.emerald };
  return <Badge label={formatPollStatus(poll, now)} {...appearance} />;
}
