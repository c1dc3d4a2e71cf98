import { Button } from '../controls/Button';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheetContexts';
import { useSheetResult } from './useSheetResult';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: Confirmation & { onAnswer: (isConfirmed: boolean) => void }): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const submitAnswer = (isConfirmed: boolean): void => {
    onAnswer(isConfirmed);
    closeSheet();
  };

  return (
    <Sheet
      title={title}
      message={message}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => submitAnswer(true)}
          />
          <Button label={cancelLabel} variant="tonal" onPress={() => submitAnswer(false)} />
        </>
      }
    />
  );
}

/** Returns a function that asks a question and resolves to whether the user confirmed. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const requestResult = useSheetResult();
  return async (confirmation) =>
    (await requestResult<boolean>((onAnswer) => (
      <ConfirmationSheet {...confirmation} onAnswer={onAnswer} />
    ))) ?? false;
}
