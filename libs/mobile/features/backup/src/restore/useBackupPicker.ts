import { inspectBackupFile, type BackupFile } from '@covey/backup';
import { useDeviceServices } from '@covey/mobile/core';
import { useAction } from '@covey/mobile/ui';
import { useEffect, useState } from 'react';

export interface BackupSelection {
  fileName: string;
  file: BackupFile;
}

export interface BackupPicker {
  selection: BackupSelection | null;
  /** Why the last picked file was refused, or null. */
  error: unknown;
  isPicking: boolean;
  pickBackup: () => void;
}

/** Picks a file and checks its structure. Its temporary copy lasts until the next pick or unmount. */
export function useBackupPicker(): BackupPicker {
  const { documentPicker, files } = useDeviceServices();
  const [temporaryPath, setTemporaryPath] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<Pick<BackupPicker, 'selection' | 'error'>>({
    selection: null,
    error: null,
  });

  useEffect(() => {
    if (temporaryPath === null) return;
    // The next launch deletes a copy that cannot be deleted now.
    return () => void files.deletePath(temporaryPath).catch(() => undefined);
  }, [files, temporaryPath]);

  const [pickBackup, isPicking] = useAction(async () => {
    try {
      const document = await documentPicker.pickDocument();
      if (document === null) return;
      setTemporaryPath(document.path);
      const file = await inspectBackupFile(files, document.path);
      setOutcome({ selection: { fileName: document.name, file }, error: null });
    } catch (error) {
      setOutcome({ selection: null, error });
    }
  });

  return { ...outcome, isPicking, pickBackup };
}
