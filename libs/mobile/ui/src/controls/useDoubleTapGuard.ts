import { useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns `handler`, but a second call within the double-tap interval does nothing. */
export function useDoubleTapGuard<Arguments extends unknown[]>(
  handler: (...handlerArguments: Arguments) => unknown,
): (...handlerArguments: Arguments) => void {
  const isBlockedRef = useRef(false);

  return (...handlerArguments) => {
    if (isBlockedRef.current) return;
    isBlockedRef.current = true;
    setTimeout(() => {
      isBlockedRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);
    handler(...handlerArguments);
  };
}
