import { accentColors, EmptyState, useAnnouncement, type ButtonProps } from '@covey/mobile/ui';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { SyncErrorText } from './syncErrorText';

interface SyncErrorStateProps {
  errorText: SyncErrorText;
  onRetry: () => void;
  secondaryAction?: ButtonProps;
}

/** Fills a screen whose pairing step or first sync has failed. */
export function SyncErrorState({
  errorText: { title, message },
  onRetry,
  secondaryAction,
}: SyncErrorStateProps): React.JSX.Element {
  useAnnouncement(message);

  return (
    <EmptyState
      icon={CloudAlert}
      color={accentColors.amber}
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
