import { useDeviceSetting } from '@covey/mobile/core';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import {
  getLaunchState,
  reduceLockState,
  type AppPhase,
  type LockEvent,
  type LockState,
} from './lockPolicy';

function getAppPhase(status: AppStateStatus): AppPhase {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

/** Runs the lock policy on the app's state changes. */
export function useLockState(
  isSystemUiOpen: () => boolean,
): [LockState, (event: LockEvent) => void] {
  const [isEnabled] = useDeviceSetting('isAppLockEnabled');
  const [delaySeconds] = useDeviceSetting('appLockDelaySeconds');
  const [state, dispatchEvent] = useReducer(
    reduceLockState,
    getLaunchState(isEnabled, getAppPhase(AppState.currentState)),
  );

  const handleAppState = useEffectEvent((status: AppStateStatus) =>
    dispatchEvent({
      type: 'phaseChanged',
      phase: getAppPhase(status),
      now: Date.now(),
      isSystemUiOpen: isSystemUiOpen(),
      isEnabled,
      delaySeconds,
    }),
  );

  useEffect(() => {
    // The app can become active between the first render and this subscription.
    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (status) => handleAppState(status));
    return () => subscription.remove();
  }, []);

  return [state, dispatchEvent];
}
