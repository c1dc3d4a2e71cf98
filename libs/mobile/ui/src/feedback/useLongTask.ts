import { useEffect, useRef, useState } from 'react';

export interface LongTaskControl {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface LongTask {
  isRunning: boolean;
  /** From 0 to 1, or null until the running task reports progress. */
  fraction: number | null;
  /** Cancels a running task. Resolves when `task` finishes or is cancelled, and rejects if it fails. */
  runTask: (task: (control: LongTaskControl) => Promise<void>) => Promise<void>;
  cancelTask: () => void;
}

/** Runs long work that reports progress and can be cancelled. Unmounting cancels it. */
export function useLongTask(): LongTask {
  const [isRunning, setIsRunning] = useState(false);
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  const cancelTask = (): void => controllerRef.current?.abort();

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: LongTask['runTask'] = async (task) => {
    cancelTask();
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsRunning(true);
    setFraction(null);
    try {
      // Whole percents limit the number of renders.
      await task({
        signal: controller.signal,
        onProgress: (value) => setFraction(Math.floor(value * 100) / 100),
      });
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      if (controllerRef.current === controller) setIsRunning(false);
    }
  };

  return { isRunning, fraction, runTask, cancelTask };
}
