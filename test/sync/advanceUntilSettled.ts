const STEP_MS = 100;

/** Advances Jest's fake timers until `promise` settles, and returns its result. */
export async function advanceUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
  const progress = { isSettled: false };
  void Promise.allSettled([promise]).then(() => (progress.isSettled = true));
  while (!progress.isSettled) await jest.advanceTimersByTimeAsync(STEP_MS);
  // The engine that a membership change restarts gets time for its first cycle.
  await jest.advanceTimersByTimeAsync(STEP_MS);
  return promise;
}
