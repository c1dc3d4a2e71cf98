import { yieldToEventLoop } from '../records';

/** How a caller observes and cancels long work. */
export interface TaskControl {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class TaskCancelledError extends Error {
  override readonly name = 'TaskCancelledError';
}

export function throwIfCancelled({ signal }: TaskControl): void {
  if (signal?.aborted) throw new TaskCancelledError('signal was aborted');
}

/** Reports progress and yields to the UI. Rejects once `control.signal` is aborted. */
export async function reportProgress(control: TaskControl, fraction: number): Promise<void> {
  control.onProgress?.(fraction);
  await yieldToEventLoop();
  throwIfCancelled(control);
}

/** Returns the control of a phase that covers `startFraction` to `endFraction` of the work. */
export function scaleProgress(
  { onProgress, signal }: TaskControl,
  startFraction: number,
  endFraction: number,
): TaskControl {
  return {
    signal,
    onProgress: (fraction) =>
      onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}
