import { getLocalDate } from '@covey/domain';
import { exportPluralPort, type ExportResult } from '@covey/importers';
import { useAppSession, useAuthentication, useDeviceServices } from '@covey/mobile/core';
import {
  useAction,
  useFileSharing,
  useLongTask,
  useShowSnackbar,
  type LongTask,
} from '@covey/mobile/ui';
import { useState } from 'react';

const FAILURE_MESSAGE = 'Couldn’t export. Check that your phone has free space, then try again.';

export interface ExportFlow {
  task: LongTask;
  sharedExport: ExportResult | null;
  startExport: () => void;
}

export function useExport(): ExportFlow {
  const { store, attachments } = useAppSession();
  const { deviceInfo, files, haptics } = useDeviceServices();
  const authenticateUser = useAuthentication();
  const showSnackbar = useShowSnackbar();
  const shareFile = useFileSharing();
  const task = useLongTask();
  const [sharedExport, setSharedExport] = useState<ExportResult | null>(null);

  const [startExport] = useAction(async () => {
    if (!(await authenticateUser('Unlock to export your data'))) {
      showSnackbar({ message: 'Nothing was exported. Unlock to export.' });
      return;
    }
    const fileName = `covey-${getLocalDate(store.getNow())}.pluralport.zip`;
    const path = `${files.temporaryDirectory}/${fileName}`;
    await task.runTask(async (control) => {
      const { appVersion } = deviceInfo;
      const result = await exportPluralPort(path, { store, attachments, appVersion, ...control });
      if (!(await shareFile(path, 'application/zip'))) return files.deletePath(path);
      // The receiving app can read the file after the share sheet closes, so the next launch deletes it.
      haptics.playFeedback('success');
      setSharedExport(result);
    });
  }, FAILURE_MESSAGE);

  return { task, sharedExport, startExport };
}
