/**
 * How long the app may stay in the background without locking while a picker, a prompt or the share
 * sheet is open. Android reports those as the background, and reports nothing more when the user
 * goes on from there to another app.
 */
const SYSTEM_UI_GRACE_SECONDS = 120;

export type AppPhase = 'active' | 'inactive' | 'background';

export interface LockState {
  isLocked: boolean;
  /** False from a locked launch until the first unlock. */
  hasBeenUnlocked: boolean;
  /** Whether the prompt should open by itself once the app is active. */
  isPromptDue: boolean;
  phase: AppPhase;
  /** Epoch milliseconds. */
  phaseStartedAt: number;
  /** Whether system UI that the app had opened was showing when `phase` began. */
  wasSystemUiOpen: boolean;
}

export interface PhaseChange {
  type: 'phaseChanged';
  phase: AppPhase;
  now: number;
  isSystemUiOpen: boolean;
  isEnabled: boolean;
  delaySeconds: number;
}

export type LockEvent = PhaseChange | { type: 'promptOpened' } | { type: 'unlocked'; now: number };

export function getLaunchState(isEnabled: boolean, phase: AppPhase): LockState {
  return {
    isLocked: isEnabled,
    hasBeenUnlocked: !isEnabled,
    isPromptDue: isEnabled,
    phase,
    phaseStartedAt: 0,
    wasSystemUiOpen: false,
  };
}

function shouldLockOnReturn(
  state: LockState,
  { now, isEnabled, delaySeconds }: PhaseChange,
): boolean {
  if (!isEnabled || state.phase !== 'background') return false;
  // Locking again reopens the prompt, which must not follow a prompt that the user has just closed.
  if (state.isLocked) return !state.wasSystemUiOpen;

  const elapsedSeconds = (now - state.phaseStartedAt) / 1000;
  const graceSeconds = state.wasSystemUiOpen ? SYSTEM_UI_GRACE_SECONDS : 0;
  // A negative value means that the device's clock was set back.
  return elapsedSeconds < 0 || elapsedSeconds >= Math.max(delaySeconds, graceSeconds);
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'phaseChanged':
      if (event.phase === state.phase) return state;
      return {
        ...state,
        ...(shouldLockOnReturn(state, event) && { isLocked: true, isPromptDue: true }),
        phase: event.phase,
        phaseStartedAt: event.now,
        wasSystemUiOpen: event.isSystemUiOpen,
      };
    case 'promptOpened':
      return { ...state, isPromptDue: false };
    case 'unlocked':
      // Android's passcode screen reports success before the app is active, so the time restarts.
      return {
        ...state,
        isLocked: false,
        hasBeenUnlocked: true,
        isPromptDue: false,
        phaseStartedAt: event.now,
      };
  }
}

/** Returns what is on screen while app lock is on. */
export function getVisibleLayer({
  isLocked,
  phase,
  wasSystemUiOpen,
}: LockState): 'content' | 'cover' | 'lockScreen' {
  if (isLocked) return 'lockScreen';
  // The cover is drawn on leaving, so that the first frame after a return cannot show content.
  return phase === 'active' || (phase === 'inactive' && wasSystemUiOpen) ? 'content' : 'cover';
}
