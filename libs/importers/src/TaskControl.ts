/** How a caller follows and cancels long work. */
export interface TaskControl {
  signal?: { readonly aborted: boolean };
  /** Receives a number from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class TaskCancelledError extends Error {
  override readonly name = 'TaskCancelledError';
}

export function throwIfCancelled({ signal }: TaskControl): void {
  if (signal?.aborted) throw new TaskCancelledError('signal was aborted');
}
