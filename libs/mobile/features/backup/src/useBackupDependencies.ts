import type { BackupDependencies } from '@covey/backup';
import { useAppSession, useDeviceServices } from '@covey/mobile/core';

export function useBackupDependencies(): BackupDependencies {
  const { store, attachments } = useAppSession();
  const { sodium } = useDeviceServices();
  return { store, attachments, sodium };
}
