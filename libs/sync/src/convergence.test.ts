import { applyPurge } from '@covey/domain';
import { countPendingChanges, listAttachmentNames } from '@covey/storage';
import {
  copyMembership,
  createInProcessDevice,
  createTestGroup,
  getRecordsByKey,
  runCycles,
} from '@covey/test/sync/createTestGroup';
import { scheduleArbitrary, ScheduleRunner } from '@covey/test/sync/randomSchedule';
import fc from 'fast-check';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 40);
const SEED = Number(process.env.SYNC_SCHEDULE_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 5000;
const MAX_SETTLING_ROUND_COUNT = 6;

async function createThreeDevices() {
  const { relay, deviceA, deviceB } = await createTestGroup();
  const deviceC = await createInProcessDevice(relay);
  await copyMembership(deviceA, deviceC);
  deviceA.createRecord('Note');
  deviceA.createRecord('Member', { name: 'Atlas' });
  await runCycles(deviceA, deviceB);

  const devices = [deviceA, deviceB, deviceC];
  // Short pages let an outage interrupt a pull.
  for (const { relayTransport } of devices) {
    relayTransport.pageLimits = { ...relayTransport.pageLimits, maxPageEnvelopes: 3 };
  }
  return { relay, devices };
}

async function syncUntilSettled(relay, devices) {
  for (let roundCount = 0; roundCount < MAX_SETTLING_ROUND_COUNT; roundCount++) {
    const envelopeCount = relay.envelopes.length;
    await runCycles(...devices);
    if (relay.envelopes.length === envelopeCount) return;
  }
  throw new Error(`Devices still append after ${MAX_SETTLING_ROUND_COUNT} rounds`);
}

/** Each device purges by its own clock, so tombstones are compared without their content. */
async function readComparableState(device) {
  const records = Object.entries(getRecordsByKey(device)).map(([key, { type, record }]) => [
    key,
    record.deleted ? applyPurge(type, record) : record,
  ]);
  const names = listAttachmentNames(device.store, { includesDeleted: false }).sort();
  return {
    records: Object.fromEntries(records),
    files: await Promise.all(names.map((name) => device.readAttachment(name))),
    pendingCount: countPendingChanges(device.store),
  };
}

beforeEach(() => {
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback) => queueMicrotask(callback));
});

afterEach(() => jest.restoreAllMocks());

it(
  'converges three devices without loss under random edits, faults, restarts and wrong clocks',
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      const { relay, devices } = await createThreeDevices();
      const runner = new ScheduleRunner(devices);

      for (const step of schedule) await runner.runStep(step);
      await syncUntilSettled(relay, devices);

      const [stateA, stateB, stateC] = await Promise.all(devices.map(readComparableState));
      expect(stateB).toEqual(stateA);
      expect(stateC).toEqual(stateA);
      expect(stateA.pendingCount).toBe(0);
      expect(stateA.files).not.toContain(null);
      const storedText = JSON.stringify(stateA.records);
      expect(runner.expectedTexts.filter((text) => !storedText.includes(text))).toEqual([]);
    });

    await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: SEED });
  },
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
