import { BackupError, type BackupDependencies, type ProgressOptions } from '@covey/backup';
import { useAppSession, useDeviceServices } from '@covey/mobile/core';
import { useEffect, useRef, useState } from 'react';

export interface BackupTask {
  /** From 0 to 1, or null while no task runs. */
  progress: number | null;
  /** Resolves when `task` finishes or is cancelled, and rejects when it fails. */
  runTask: (
    task: (dependencies: BackupDependencies, options: ProgressOptions) => Promise<void>,
  ) => Promise<void>;
  cancelTask: () => void;
}

/** Runs long backup work with progress. Unmounting cancels it. */
export function useBackupTask(): BackupTask {
  const { store, attachments } = useAppSession();
  const { sodium } = useDeviceServices();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: BackupTask['runTask'] = async (task) => {
    controllerRef.current = new AbortController();
    const options = { signal: controllerRef.current.signal, onProgress: setProgress };
    try {
      await task({ store, attachments, sodium }, options);
    } catch (error) {
      const isCancelled = error instanceof BackupError && error.code === 'cancelled';
      if (!isCancelled) throw error;
    } finally {
      setProgress(null);
    }
  };

  return { progress, runTask, cancelTask: () => controllerRef.current?.abort() };
}
