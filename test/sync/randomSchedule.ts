import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';
import { getSyncErrorCode } from '@covey/sync';
import type { InProcessDevice } from './createTestGroup';
import { RANDOM_EDITS, type EditName } from './randomEdits';

export const SCHEDULE_DEVICE_COUNT = 3;

interface RequestPlan {
  outcome: 'delivered' | 'outage' | 'lostResponse';
  /** Runs after the relay has answered and before the device reads the answer. */
  concurrentStep: Step | null;
}

type Action =
  | { kind: 'edit'; editName: EditName; targetIndex: number }
  | { kind: 'shiftClock'; offsetMs: number }
  | { kind: 'restart' }
  /** The cycle's requests follow `plans` in order. Further requests are delivered. */
  | { kind: 'sync'; plans: RequestPlan[] };

export interface Step {
  deviceIndex: number;
  action: Action;
}

const CLOCK_OFFSETS_MS = [1, millisecondsInMinute, 31 * millisecondsInDay, 365 * millisecondsInDay];

function createStepArbitrary(concurrentStep: fc.Arbitrary<Step | null>): fc.Arbitrary<Step> {
  const edit = fc.record({
    kind: fc.constant('edit'),
    editName: fc.constantFrom(...(Object.keys(RANDOM_EDITS) as EditName[]), 'appendToNote'),
    targetIndex: fc.nat(3),
  });
  const outcome = fc.constantFrom('delivered', 'delivered', 'outage', 'lostResponse');
  const plans = fc.array(fc.record({ outcome, concurrentStep }), { maxLength: 4 });
  const offsetMs = fc.constantFrom(...CLOCK_OFFSETS_MS.flatMap((offset) => [offset, -offset]));
  return fc.record({
    deviceIndex: fc.nat(SCHEDULE_DEVICE_COUNT - 1),
    action: fc.oneof(
      { weight: 10, arbitrary: edit },
      { weight: 6, arbitrary: fc.record({ kind: fc.constant('sync'), plans }) },
      { weight: 2, arbitrary: fc.record({ kind: fc.constant('shiftClock'), offsetMs }) },
      { weight: 1, arbitrary: fc.record({ kind: fc.constant('restart') }) },
    ),
  });
}

export const scheduleArbitrary = fc.array(
  createStepArbitrary(fc.option(createStepArbitrary(fc.constant(null)), { freq: 2 })),
  { maxLength: 50, size: 'max' },
);

export class ScheduleRunner {
  readonly expectedTexts: string[] = [];
  private editCount = 0;

  constructor(private readonly devices: InProcessDevice[]) {}

  async runStep({ deviceIndex, action }: Step): Promise<void> {
    const device = this.devices[deviceIndex];
    if (device === undefined) throw new RangeError(`No device has index ${deviceIndex}`);
    if (action.kind === 'shiftClock') device.clock.advanceTime(action.offsetMs);
    if (action.kind === 'restart') device.restartApp();
    if (action.kind === 'sync') await this.runCycle(device, [...action.plans]);
    if (action.kind === 'edit') {
      const text = `[edit ${++this.editCount}]`;
      const { editName, targetIndex } = action;
      await RANDOM_EDITS[editName]({
        device,
        targetIndex,
        text,
        expectedTexts: this.expectedTexts,
      });
    }
  }

  private async runCycle(device: InProcessDevice, plans: RequestPlan[]): Promise<void> {
    const connection = device.relayTransport;
    const isCycleRunning = connection.interceptor !== null;
    if (isCycleRunning) return;

    connection.interceptor = async (_request, forwardRequest) => {
      const plan = plans.shift();
      if (plan?.outcome === 'outage') return { status: 503 };
      const response = await forwardRequest();
      if (plan?.concurrentStep) await this.runStep(plan.concurrentStep);
      return plan?.outcome === 'lostResponse' ? { status: 504 } : response;
    };
    try {
      await device.runCycle();
    } catch (error) {
      // An error with a cause was thrown by a concurrent step, not planned.
      const isPlanned = getSyncErrorCode(error) === 'unreachable' && !(error as Error).cause;
      if (!isPlanned) throw error;
    } finally {
      connection.interceptor = null;
    }
  }
}
