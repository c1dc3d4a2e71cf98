import {
  deleteRecord,
  deleteRecordForever,
  purgeExpiredRecords,
  restoreRecord,
  runUndoable,
} from '@covey/storage';
import {
  copyMembership,
  createInProcessDevice,
  createTestGroup,
  getRecordsByKey,
  runCycles,
} from '@covey/test/sync/createTestGroup';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

const PAST_RETENTION_MS = 40 * millisecondsInDay;

describe('a channel that A deletes and B renames later, offline', () => {
  async function createOverriddenDeletion() {
    const group = await createTestGroup();
    const { deviceA, deviceB } = group;
    const channelId = deviceA.createRecord('Channel').id;
    const messageId = deviceA.createRecord('Message', { channelId, text: 'oat milk' }).id;
    await runCycles(deviceA, deviceB);

    deleteRecord(deviceA.store, 'Channel', channelId);
    await deviceA.runCycle();
    deviceB.clock.advanceTime(millisecondsInHour);
    deviceB.store.updateRecord('Channel', channelId, { name: 'Errands' });
    return { ...group, messageId };
  }

  it('keeps its messages on B when A never syncs again', async () => {
    const { deviceB } = await createOverriddenDeletion();

    await deviceB.runCycle();

    expect(deviceB.store.findRecords('Message')).toMatchObject([{ text: 'oat milk' }]);
  });

  it('returns its messages to A when B syncs after their purge time', async () => {
    const { deviceA, deviceB } = await createOverriddenDeletion();
    for (const { clock } of [deviceA, deviceB]) clock.advanceTime(PAST_RETENTION_MS);

    await runCycles(deviceA, deviceB, deviceA);

    expect(deviceA.store.findRecords('Message')).toMatchObject([{ text: 'oat milk' }]);
  });

  it('keeps a later deletion of a message when a new device replays the log', async () => {
    const { relay, deviceA, deviceB, messageId } = await createOverriddenDeletion();
    await runCycles(deviceB, deviceA, deviceB);
    deleteRecordForever(deviceB.store, 'Message', messageId);
    const deviceC = await createInProcessDevice(relay);
    deviceC.clock.advanceTime(millisecondsInDay);
    await copyMembership(deviceA, deviceC);

    await runCycles(deviceB, deviceC, deviceB);

    expect(deviceB.store.findRecords('Message')).toEqual([]);
  });
});

describe('a custom field whose deletion A reverts while B is offline past its purge time', () => {
  it.each([
    ['a restore', ({ store, fieldId }) => restoreRecord(store, 'CustomFieldDef', fieldId)],
    ['an undo', ({ undoDeletion }) => undoDeletion()],
  ])('has its values on B after %s', async (_, revertDeletion) => {
    const { deviceA, deviceB } = await createTestGroup();
    const { store } = deviceA;
    const fieldId = deviceA.createRecord('CustomFieldDef', { label: 'Allergies' }).id;
    const customFields = [{ fieldId, value: 'Peanuts' }];
    const memberId = deviceA.createRecord('Member', { customFields }).id;
    const undoDeletion = runUndoable(store, () => deleteRecord(store, 'CustomFieldDef', fieldId));
    await runCycles(deviceA, deviceB);

    revertDeletion({ store, fieldId, undoDeletion });
    deviceB.clock.advanceTime(PAST_RETENTION_MS);
    purgeExpiredRecords(deviceB.store);
    await runCycles(deviceA, deviceB);

    expect(deviceB.store.getRecord('Member', memberId).customFields).toEqual(customFields);
  });
});

describe('a custom field that A deletes forever and B renames later', () => {
  async function createOverriddenPurge() {
    const { deviceA, deviceB } = await createTestGroup();
    const fieldId = deviceA.createRecord('CustomFieldDef').id;
    const customFields = [{ fieldId, value: 'Peanuts' }];
    const memberId = deviceA.createRecord('Member', { customFields }).id;
    await runCycles(deviceA, deviceB);

    deleteRecordForever(deviceA.store, 'CustomFieldDef', fieldId);
    deviceB.clock.advanceTime(millisecondsInHour);
    deviceB.store.updateRecord('CustomFieldDef', fieldId, { label: 'Allergies' });
    return { deviceA, deviceB, memberId };
  }

  it('has its values again when A syncs first', async () => {
    const { deviceA, deviceB, memberId } = await createOverriddenPurge();

    await runCycles(deviceA, deviceB, deviceA);

    const { customFields } = deviceA.store.getRecord('Member', memberId);
    expect(customFields).toMatchObject([{ value: 'Peanuts' }]);
  });

  it('converges when B syncs first', async () => {
    const { deviceA, deviceB } = await createOverriddenPurge();

    await runCycles(deviceB, deviceA, deviceB);

    expect(getRecordsByKey(deviceB)).toEqual(getRecordsByKey(deviceA));
  });
});
