import {
  deleteRecord,
  deleteRecordForever,
  getSystem,
  renameSystem,
  restoreRecord,
  TaskCancelledError,
} from '@covey/storage';
import { createBackupBytes, restoreBackupBytes } from '@covey/test/backup/testBackups';
import {
  copyMembership,
  createTestGroup,
  getRecordsByKey,
  runCycles,
} from '@covey/test/sync/createTestGroup';
import type { TestDevice } from '@covey/test/sync/TestDevice';
import { millisecondsInDay } from 'date-fns/constants';

let deviceA: TestDevice;
let deviceB: TestDevice;

beforeEach(async () => {
  ({ deviceA, deviceB } = await createTestGroup());
});

it('reverts fields and set elements on a paired device too', async () => {
  const original = { name: 'Atlas', pronouns: null, roles: ['Planner'] };
  const { id } = deviceA.createRecord('Member', original);
  const bytes = await createBackupBytes(deviceA);
  deviceA.store.updateRecord('Member', id, { name: 'Ash', pronouns: 'he/him', roles: ['Cook'] });
  await runCycles(deviceA, deviceB);

  await restoreBackupBytes(deviceA, bytes, 'replace');
  await runCycles(deviceA, deviceB);

  expect(deviceB.store.getRecord('Member', id)).toMatchObject(original);
});

it('reverts the system name of paired devices that have no members', async () => {
  renameSystem(deviceA.store, { name: 'The Orchard' });
  const bytes = await createBackupBytes(deviceA);
  renameSystem(deviceA.store, { name: 'The Grove' });
  await runCycles(deviceA, deviceB);

  await restoreBackupBytes(deviceA, bytes, 'replace');
  await runCycles(deviceA, deviceB);

  expect(getSystem(deviceB.store).name).toBe('The Orchard');
});

it('reverts an edit that was written under a date a year ahead', async () => {
  const { id } = deviceA.createRecord('Member', { name: 'Atlas' });
  const bytes = await createBackupBytes(deviceA);
  await runCycles(deviceA, deviceB);
  deviceB.clock.advanceTime(365 * millisecondsInDay);
  deviceB.store.updateRecord('Member', id, { name: 'Ash' });
  deviceB.clock.advanceTime(-365 * millisecondsInDay);
  await runCycles(deviceB, deviceA);

  await restoreBackupBytes(deviceA, bytes, 'replace');
  await runCycles(deviceA, deviceB);

  expect(deviceB.store.getRecord('Member', id)?.name).toBe('Atlas');
});

it('keeps replaced edits from returning after a reset, a replace and a new pairing', async () => {
  const { id } = deviceA.createRecord('Note', { title: 'Plan', body: 'original' });
  const bytes = await createBackupBytes(deviceA);
  await runCycles(deviceA, deviceB);
  deviceB.store.updateRecord('Note', id, { title: 'Edited', body: 'edited' });
  deviceB.createRecord('Note', { title: 'Added later' });
  await runCycles(deviceB, deviceA);

  await deviceA.service.resetSync();
  deviceA.restartApp();
  await restoreBackupBytes(deviceA, bytes, 'replace');
  await copyMembership(deviceB, deviceA);
  await runCycles(deviceA, deviceB, deviceA);

  expect(deviceA.store.findRecords('Note')).toMatchObject([{ title: 'Plan', body: 'original' }]);
  expect(getRecordsByKey(deviceB)).toEqual(getRecordsByKey(deviceA));
});

it('returns a record that was deleted forever after the backup', async () => {
  const { id, createdAt } = deviceA.createRecord('Note', { body: 'original' });
  const bytes = await createBackupBytes(deviceA);
  deleteRecordForever(deviceA.store, 'Note', id);

  await restoreBackupBytes(deviceA, bytes, 'replace');

  expect(deviceA.store.getRecord('Note', id)).toMatchObject({ body: 'original', createdAt });
});

it('deletes a channel that the backup lacks, restorably with its messages', async () => {
  const bytes = await createBackupBytes(deviceA);
  const channel = deviceA.createRecord('Channel');
  deviceA.createRecord('Message', { channelId: channel.id });

  await restoreBackupBytes(deviceA, bytes, 'replace');
  expect(deviceA.store.countRecords('Message')).toBe(0);

  restoreRecord(deviceA.store, 'Channel', channel.id);
  expect(deviceA.store.countRecords('Message')).toBe(1);
});

it('keeps the content of a live record whose tombstone in the backup has expired', async () => {
  const { id } = deviceA.createRecord('Note', { body: 'original' });
  deleteRecord(deviceA.store, 'Note', id);
  const bytes = await createBackupBytes(deviceA);
  restoreRecord(deviceA.store, 'Note', id);
  deviceA.clock.advanceTime(60 * millisecondsInDay);

  await restoreBackupBytes(deviceA, bytes, 'replace');

  expect(deviceA.store.getRecordOrTombstone('Note', id)).toMatchObject({
    deleted: true,
    body: 'original',
  });
});

it('deletes nothing when it is cancelled during the deletions', async () => {
  const bytes = await createBackupBytes(deviceA);
  deviceA.createRecord('Note');
  const controller = new AbortController();

  const restoration = restoreBackupBytes(deviceA, bytes, 'replace', {
    signal: controller.signal,
    onProgress: () => deviceA.store.countRecords('Note') === 0 && controller.abort(),
  });

  await expect(restoration).rejects.toThrow(TaskCancelledError);
  expect(deviceA.store.countRecords('Note')).toBe(1);
});

it('keeps the paired devices', async () => {
  await restoreBackupBytes(deviceA, await createBackupBytes(deviceA), 'replace');

  expect(deviceA.store.countRecords('Device')).toBe(2);
});

it('changes nothing the second time', async () => {
  const { id } = deviceA.createRecord('Note', { body: 'original' });
  const bytes = await createBackupBytes(deviceA);
  deviceA.store.updateRecord('Note', id, { body: 'edited' });
  await restoreBackupBytes(deviceA, bytes, 'replace');
  const recordsBefore = getRecordsByKey(deviceA);

  await restoreBackupBytes(deviceA, bytes, 'replace');

  expect(getRecordsByKey(deviceA)).toEqual(recordsBefore);
});
