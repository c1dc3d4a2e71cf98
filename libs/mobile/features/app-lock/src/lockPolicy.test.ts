import {
  getLaunchState,
  getVisibleLayer,
  reduceLockState,
  type AppPhase,
  type LockEvent,
  type PhaseChange,
} from './lockPolicy';

const LOCKED_STATE = reduceLockState(getLaunchState(true, 'active'), { type: 'promptOpened' });
const UNLOCKED_STATE = reduceLockState(LOCKED_STATE, { type: 'unlocked', now: 0 });

function changePhase(
  phase: AppPhase,
  seconds: number,
  options: Partial<PhaseChange> = {},
): LockEvent {
  const defaults = { isEnabled: true, isSystemUiOpen: false, delaySeconds: 0 };
  return { type: 'phaseChanged', phase, now: seconds * 1000, ...defaults, ...options };
}

/** Returns the events of leaving the app and returning `seconds` later. */
function leaveApp(seconds: number, options: Partial<PhaseChange> = {}): LockEvent[] {
  return [changePhase('background', 1000, options), changePhase('active', 1000 + seconds, options)];
}

function getLayerAfter(events: LockEvent[], state = UNLOCKED_STATE) {
  return getVisibleLayer(events.reduce(reduceLockState, state));
}

it('is locked at launch', () => {
  expect(getVisibleLayer(getLaunchState(true, 'active'))).toBe('lockScreen');
});

it('does not lock while app lock is off', () => {
  expect(getLayerAfter(leaveApp(3600, { isEnabled: false }))).toBe('content');
});

it.each([
  [0, 0, 'lockScreen'],
  [60, 59, 'content'],
  [60, 60, 'lockScreen'],
])(
  'with a delay of %d s and %d s in the background shows the %s',
  (delaySeconds, seconds, expectedLayer) => {
    expect(getLayerAfter(leaveApp(seconds, { delaySeconds }))).toBe(expectedLayer);
  },
);

it('locks if the clock was set back', () => {
  expect(getLayerAfter(leaveApp(-5, { delaySeconds: 60 }))).toBe('lockScreen');
});

it('counts from the first of two background events', () => {
  const options = { delaySeconds: 60 };

  expect(
    getLayerAfter([
      changePhase('background', 0, options),
      changePhase('background', 50, options),
      changePhase('active', 70, options),
    ]),
  ).toBe('lockScreen');
});

it('locks when iOS returns through the inactive phase', () => {
  expect(
    getLayerAfter([
      changePhase('background', 0),
      changePhase('inactive', 5),
      changePhase('active', 5),
    ]),
  ).toBe('lockScreen');
});

it('does not lock after an inactive phase, such as Control Center', () => {
  expect(getLayerAfter([changePhase('inactive', 0), changePhase('active', 30)])).toBe('content');
});

it.each(['inactive', 'background'] as const)('covers the content in the %s phase', (phase) => {
  expect(getLayerAfter([changePhase(phase, 0, { delaySeconds: 300 })])).toBe('cover');
});

describe('while system UI is open', () => {
  const options = { isSystemUiOpen: true };

  it.each([
    [119, 'content'],
    [120, 'lockScreen'],
  ])('after %d s in the background shows the %s', (seconds, expectedLayer) => {
    expect(getLayerAfter(leaveApp(seconds, options))).toBe(expectedLayer);
  });

  it('applies a delay that is longer than the grace period', () => {
    expect(getLayerAfter(leaveApp(200, { ...options, delaySeconds: 300 }))).toBe('content');
  });

  it('keeps the content behind an iOS permission dialog', () => {
    expect(getLayerAfter([changePhase('inactive', 0, options)])).toBe('content');
  });

  it('covers the content in the background', () => {
    expect(getLayerAfter([changePhase('background', 0, options)])).toBe('cover');
  });

  it('stays unlocked after a passcode entry that outlasted the grace period', () => {
    const events: LockEvent[] = [
      changePhase('background', 0, options),
      { type: 'unlocked', now: 300_000 },
      changePhase('active', 301),
    ];

    expect(getLayerAfter(events, LOCKED_STATE)).toBe('content');
  });
});

describe('on returning to a locked app', () => {
  it('opens the prompt again', () => {
    expect(
      leaveApp(5, { delaySeconds: 60 }).reduce(reduceLockState, LOCKED_STATE).isPromptDue,
    ).toBe(true);
  });

  it('stays locked without a new prompt if the return is from a cancelled prompt', () => {
    expect(
      leaveApp(5, { isSystemUiOpen: true }).reduce(reduceLockState, LOCKED_STATE),
    ).toMatchObject({ isLocked: true, isPromptDue: false });
  });
});
