import { isRedundantSwitch, type SwitchInput } from '@covey/domain';
import { formatList, useDeviceServices, useRecordStore } from '@covey/mobile/core';
import { useCommand, useShowSnackbar } from '@covey/mobile/ui';
import { getMemberSummary, listFronterIds, switchFront } from '@covey/storage';

/** Returns whether the members are fronting afterwards. A failure shows in a snackbar. */
type FrontSwitcher = (
  memberIds: readonly string[],
  options?: Omit<SwitchInput, 'memberIds'>,
) => boolean;

/** Returns a function that records a switch at once, confirms it with haptics and offers Undo. */
export function useSwitchFront(): FrontSwitcher {
  const store = useRecordStore();
  const { haptics } = useDeviceServices();
  const runCommand = useCommand();
  const showSnackbar = useShowSnackbar();

  return (memberIds, { isCofront = false, start, note } = {}) => {
    const input = { memberIds: [...memberIds], isCofront, start, note };
    const names = memberIds.map((memberId) => getMemberSummary(store, memberId).name);
    const subject = `${formatList(names)} ${names.length === 1 ? 'is' : 'are'}`;
    if (isRedundantSwitch(listFronterIds(store), input)) {
      showSnackbar({ message: `${subject} already fronting` });
      return true;
    }

    const undoMessage = isCofront ? `${subject} co-fronting` : `Switched to ${formatList(names)}`;
    const isSaved = runCommand(() => switchFront(store, input), { undoMessage });
    if (isSaved) haptics.playFeedback('success');
    return isSaved;
  };
}
