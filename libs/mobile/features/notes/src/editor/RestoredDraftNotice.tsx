import { Notice, useConfirmation, useLeaveForm } from '@covey/mobile/ui';
import PenLine from 'lucide-react-native/icons/pen-line';

const DELETION_CONFIRMATION = {
  title: 'Delete this draft?',
  message: 'Its unsaved text will be gone for good.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

interface RestoredDraftNoticeProps {
  isNoteDeleted: boolean;
  onDelete: () => void;
}

export function RestoredDraftNotice({
  isNoteDeleted,
  onDelete,
}: RestoredDraftNoticeProps): React.JSX.Element {
  const leaveForm = useLeaveForm();
  const requestConfirmation = useConfirmation();

  const confirmDeletion = async (): Promise<void> => {
    if (!(await requestConfirmation(DELETION_CONFIRMATION))) return;
    onDelete();
    leaveForm();
  };

  return (
    <Notice
      icon={PenLine}
      message={
        isNoteDeleted
          ? 'This note was deleted. Saving restores it with these changes.'
          : 'This draft hasn’t been saved yet.'
      }
      action={{ label: 'Delete draft', onPress: confirmDeletion }}
    />
  );
}
