import { accentColors, EmptyState, useConfirmation } from '@covey/mobile/ui';
import Database from 'lucide-react-native/icons/database';
import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StandaloneScreen } from './StandaloneScreen';

const UNREADABLE_KEY_CONTENT = {
  icon: KeyRound,
  title: 'Covey can’t unlock your data',
  message:
    'Your data is still on this phone, but its key couldn’t be read. Unlocking or restarting your phone usually fixes this.',
};

const OPEN_FAILURE_CONTENT = {
  icon: Database,
  title: 'Covey can’t open your data',
  message: 'Check that your phone has free space and that Covey is up to date, then try again.',
};

const DELETION_CONFIRMATION = {
  title: 'Delete everything on this phone?',
  message:
    'All profiles, front history, chat and notes here will be gone for good. Afterwards you can restore a backup or join another device.',
  confirmLabel: 'Delete and start over',
  isDestructive: true,
};

interface RecoveryScreenProps {
  isKeyUnreadable: boolean;
  onRetry: () => void;
  onDeleteAllData: () => void;
}

function RecoveryOptions({
  isKeyUnreadable,
  onRetry,
  onDeleteAllData,
}: RecoveryScreenProps): React.JSX.Element {
  const requestConfirmation = useConfirmation();
  const confirmDeletion = async (): Promise<void> => {
    if (await requestConfirmation(DELETION_CONFIRMATION)) onDeleteAllData();
  };

  return (
    <EmptyState
      {...(isKeyUnreadable ? UNREADABLE_KEY_CONTENT : OPEN_FAILURE_CONTENT)}
      color={accentColors.amber}
      action={{ label: 'Retry', icon: RotateCw, onPress: onRetry }}
      secondaryAction={{ label: 'Start over instead', onPress: confirmDeletion }}
    />
  );
}

export function RecoveryScreen(props: RecoveryScreenProps): React.JSX.Element {
  return (
    <StandaloneScreen>
      <RecoveryOptions {...props} />
    </StandaloneScreen>
  );
}
