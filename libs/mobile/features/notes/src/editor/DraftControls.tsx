import {
  Button,
  Notice,
  Sheet,
  useCloseSheet,
  useConfirmation,
  useLeaveForm,
} from '@covey/mobile/ui';
import PenLine from 'lucide-react-native/icons/pen-line';

export type DraftChoice = 'keep' | 'discard';

const DELETION_CONFIRMATION = {
  title: 'Delete this draft?',
  message: 'Its unsaved text will be gone for good.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export function LeaveEditorSheet({
  onChoose,
}: {
  onChoose: (choice: DraftChoice) => void;
}): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const submitChoice = (choice: DraftChoice): void => {
    onChoose(choice);
    closeSheet();
  };

  return (
    <Sheet
      title="Keep this as a draft?"
      message="It will wait on Home and in Notes until someone finishes it."
      footer={
        <>
          <Button label="Keep draft" onPress={() => submitChoice('keep')} />
          <Button label="Discard changes" variant="tonal" onPress={() => submitChoice('discard')} />
        </>
      }
    />
  );
}

export function RestoredDraftNotice({ onDelete }: { onDelete: () => void }): React.JSX.Element {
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
      message="This draft hasn’t been saved yet."
      action={{ label: 'Delete draft', onPress: confirmDeletion }}
    />
  );
}
