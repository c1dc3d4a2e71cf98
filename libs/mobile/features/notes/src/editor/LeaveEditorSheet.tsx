import { Button, Sheet, useCloseSheet } from '@covey/mobile/ui';

export type DraftChoice = 'keep' | 'discard';

export function LeaveEditorSheet({
  onSelect,
}: {
  onSelect: (choice: DraftChoice) => void;
}): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const submitChoice = (choice: DraftChoice): void => {
    onSelect(choice);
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
