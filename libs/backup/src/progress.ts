import { yieldToEventLoop } from '@covey/storage';
import { BackupError } from './BackupError';

export interface ProgressOptions {
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Reports progress and yields to the UI. Rejects with `cancelled` once `signal` is aborted. */
export async function reportProgress(
  { onProgress, signal }: ProgressOptions,
  fraction: number,
): Promise<void> {
  onProgress?.(fraction);
  await yieldToEventLoop();
  if (signal?.aborted) throw new BackupError('cancelled', 'signal was aborted');
}

/** Returns the options of a phase that covers `startFraction` to `endFraction` of the work. */
export function scaleProgress(
  { onProgress, signal }: ProgressOptions,
  startFraction: number,
  endFraction: number,
): ProgressOptions {
  return {
    signal,
    onProgress: (fraction) =>
      onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}
