import { useRecordStore } from '@covey/mobile/core';
import { useCommand, useDoubleTapGuard } from '@covey/mobile/ui';
import { endMemberFront, getMemberSummary } from '@covey/storage';

/** Returns a function that ends a member's open session and offers Undo. */
export function useEndFront(): (memberId: string) => void {
  const store = useRecordStore();
  const runCommand = useCommand();

  return useDoubleTapGuard((memberId: string) => {
    const undoMessage = `${getMemberSummary(store, memberId).name} left the front`;
    runCommand(() => endMemberFront(store, memberId), { undoMessage });
  });
}
