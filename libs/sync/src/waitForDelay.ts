import { throwIfCancelled } from './SyncError';

/** Resolves after `delayMs`. Rejects with a `cancelled` error as soon as `signal` is aborted. */
export async function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  throwIfCancelled(signal);
  await new Promise<void>((resolve) => {
    const timer = setTimeout(endDelay, delayMs);
    signal?.addEventListener('abort', endDelay);

    function endDelay(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', endDelay);
      resolve();
    }
  });
  throwIfCancelled(signal);
}
