import type { StaleFront } from '@covey/importers';
import { formatList, useDateFormatter } from '@covey/mobile/core';
import { Button, Sheet, useCloseSheet } from '@covey/mobile/ui';

export interface StaleFrontSheetProps {
  staleFront: StaleFront;
  onAnswer: (endsStaleSessions: boolean) => void;
}

/** Has no default answer, because a wrong one adds or removes months of fronting. */
export function StaleFrontSheet({ staleFront, onAnswer }: StaleFrontSheetProps): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const { formatDate } = useDateFormatter();
  const submitAnswer = (endsStaleSessions: boolean): void => {
    onAnswer(endsStaleSessions);
    closeSheet();
  };

  return (
    <Sheet
      title="End the last front?"
      message={`This file stops on ${formatDate(staleFront.endTime, 'long')}, with ${formatList(staleFront.memberNames)} fronting. If you keep that front going, every day since counts too.`}
      footer={
        <>
          <Button label="End it on that day" onPress={() => submitAnswer(true)} />
          <Button label="Keep it going" variant="tonal" onPress={() => submitAnswer(false)} />
        </>
      }
    />
  );
}
