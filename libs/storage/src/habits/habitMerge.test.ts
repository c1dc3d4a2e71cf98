import { createTestGroup, runCycles } from '@covey/test/sync/createTestGroup';
import { deleteRecord, restoreRecord } from '../records';
import {
  markHabitDone,
  markHabitNotDone,
  restoreDayCompletions,
  setCompletionMember,
} from './completionCommands';
import { listDayCompletions } from './habitQueries';

const TODAY = '2027-01-08';
const NOON = '2027-01-08T12:00:00.000Z';
const ONE_MINUTE_LATER = '2027-01-08T12:01:00.000Z';

let deviceA, deviceB, habitId, atlasId, beeId;

function syncDevices() {
  return runCycles(deviceA, deviceB, deviceA, deviceB);
}

function listCompletions({ store }) {
  return listDayCompletions(store, habitId, TODAY);
}

function markDoneAs(device, memberId) {
  markHabitDone(device.store, habitId, TODAY);
  setCompletionMember(device.store, listCompletions(device)[0].id, memberId);
}

beforeEach(async () => {
  ({ deviceA, deviceB } = await createTestGroup());
  habitId = deviceA.createRecord('Habit').id;
  atlasId = deviceA.createRecord('Member').id;
  beeId = deviceA.createRecord('Member').id;
  await syncDevices();
  deviceA.clock.setTime(NOON);
  deviceB.clock.setTime(ONE_MINUTE_LATER);
});

describe('a habit on two devices', () => {
  it('keeps concurrent completions by different members', async () => {
    markDoneAs(deviceA, atlasId);
    markDoneAs(deviceB, beeId);

    await syncDevices();

    expect(listCompletions(deviceA)).toMatchObject([
      { memberId: atlasId, completedAt: NOON },
      { memberId: beeId, completedAt: ONE_MINUTE_LATER },
    ]);
  });

  it('keeps the later of concurrent completions by one member', async () => {
    markDoneAs(deviceA, atlasId);
    markDoneAs(deviceB, atlasId);

    await syncDevices();

    expect(listCompletions(deviceA)).toMatchObject([{ completedAt: ONE_MINUTE_LATER }]);
  });

  it('keeps a completion that is pulled between an uncheck and its undo', async () => {
    markDoneAs(deviceA, atlasId);
    const completions = listCompletions(deviceA);
    markHabitNotDone(deviceA.store, habitId, TODAY);
    markDoneAs(deviceB, beeId);
    await syncDevices();

    restoreDayCompletions(deviceA.store, completions);

    expect(listCompletions(deviceA)).toMatchObject([{ memberId: atlasId }, { memberId: beeId }]);
  });

  it('removes the duplicate of concurrent corrections when both get the same member', async () => {
    markHabitDone(deviceA.store, habitId, TODAY);
    await syncDevices();
    const [{ id }] = listCompletions(deviceA);
    setCompletionMember(deviceA.store, id, atlasId);
    setCompletionMember(deviceB.store, id, beeId);
    await syncDevices();
    const duplicate = listCompletions(deviceA).find(({ memberId }) => memberId === beeId);

    setCompletionMember(deviceA.store, duplicate.id, atlasId);

    expect(listCompletions(deviceA)).toMatchObject([{ memberId: atlasId, completedAt: NOON }]);
  });

  it('is restored with a completion that was concurrent with its deletion', async () => {
    deleteRecord(deviceA.store, 'Habit', habitId);
    markDoneAs(deviceB, beeId);
    await syncDevices();

    restoreRecord(deviceA.store, 'Habit', habitId);

    expect(listCompletions(deviceA)).toMatchObject([{ memberId: beeId }]);
  });

  it('keeps its completions when a newer edit overrides its deletion', async () => {
    markDoneAs(deviceA, atlasId);
    await syncDevices();
    deleteRecord(deviceA.store, 'Habit', habitId);
    deviceB.store.updateRecord('Habit', habitId, { name: 'Evening meds' });

    await syncDevices();

    expect(listCompletions(deviceB)).toMatchObject([{ memberId: atlasId }]);
  });
});
