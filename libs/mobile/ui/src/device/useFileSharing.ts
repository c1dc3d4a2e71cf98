import { useDeviceServices } from '@covey/mobile/core';
import { useConfirmation } from '../sheets/useConfirmation';

const OUTCOME_CONFIRMATION = {
  title: 'Did you save the file?',
  message: 'Your phone doesn’t tell Covey whether it was saved or sent.',
  confirmLabel: 'Yes, it’s saved',
  cancelLabel: 'Not yet',
};

/** Returns a function that opens the share sheet and resolves to whether the file was shared. */
export function useFileSharing(): (path: string, mimeType: string) => Promise<boolean> {
  const { sharing } = useDeviceServices();
  const requestConfirmation = useConfirmation();

  return async (path, mimeType) =>
    (await sharing.shareFile(path, mimeType)) ?? requestConfirmation(OUTCOME_CONFIRMATION);
}
