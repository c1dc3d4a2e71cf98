import { randomBytes } from 'node:crypto';
import { MAX_ATTACHMENT_BYTE_LENGTH } from '@covey/domain';
import {
  deleteRecord,
  deleteRecordForever,
  getSystem,
  MAX_PAYLOAD_BYTE_LENGTH,
  renameSystem,
  TaskCancelledError,
} from '@covey/storage';
import {
  createBackupBytes,
  createUnpairedDevice,
  restoreBackupBytes,
} from '@covey/test/backup/testBackups';
import { createTestGroup, getRecordsByKey, runCycles } from '@covey/test/sync/createTestGroup';
import type { TestDevice } from '@covey/test/sync/TestDevice';
import { BACKUP_RECORD_TYPES } from '../format/backupPayloads';

let source: TestDevice;
let target: TestDevice;

beforeEach(async () => {
  source = await createUnpairedDevice();
  target = await createUnpairedDevice();
  target.clock.advanceTime(60_000);
});

describe.each(['merge', 'replace'] as const)('%s', (mode) => {
  it('restores a record of every type, with its clocks, on a new device', async () => {
    for (const type of BACKUP_RECORD_TYPES) source.createRecord(type);
    deleteRecord(source.store, 'Note', source.createRecord('Note', { body: '"🌿"\n' }).id);

    await restoreBackupBytes(target, await createBackupBytes(source), mode);

    expect(getRecordsByKey(target)).toEqual(getRecordsByKey(source));
  });

  it('restores a purged tombstone of every deletable type', async () => {
    for (const type of BACKUP_RECORD_TYPES.filter((candidate) => candidate !== 'System')) {
      deleteRecordForever(source.store, type, source.createRecord(type).id);
    }

    await restoreBackupBytes(target, await createBackupBytes(source), mode);

    expect(getRecordsByKey(target)).toEqual(getRecordsByKey(source));
  });

  it("takes the backup's system name on a device without members", async () => {
    renameSystem(source.store, { name: 'The Orchard' });
    renameSystem(target.store, { name: 'Typed in onboarding' });

    await restoreBackupBytes(target, await createBackupBytes(source), mode);

    expect(getSystem(target.store).name).toBe('The Orchard');
  });

  it('sends the restored records and files to a paired device', async () => {
    const { deviceA, deviceB } = await createTestGroup();
    const avatarPath = await source.addAttachment(Uint8Array.of(1, 2, 3));
    const member = source.createRecord('Member', { avatarPath });

    await restoreBackupBytes(deviceA, await createBackupBytes(source), mode);
    await runCycles(deviceA, deviceB);

    expect(deviceB.store.getRecord('Member', member.id)).toEqual(member);
    expect(await deviceB.readAttachment(avatarPath)).toBe('AQID');
  });

  it('changes no record when a file cannot be written', async () => {
    source.createRecord('Member', { avatarPath: await source.addAttachment(Uint8Array.of(1)) });
    target.createRecord('Note');
    const recordsBefore = getRecordsByKey(target);
    jest.spyOn(target.attachments, 'writeChunk').mockRejectedValue(new Error('ENOSPC'));

    await expect(restoreBackupBytes(target, await createBackupBytes(source), mode)).rejects.toThrow(
      'ENOSPC',
    );
    expect(getRecordsByKey(target)).toEqual(recordsBefore);
  });

  it('changes no record when it is cancelled at the end', async () => {
    source.createRecord('Note');
    const recordsBefore = getRecordsByKey(target);
    const controller = new AbortController();

    const restoration = restoreBackupBytes(target, await createBackupBytes(source), mode, {
      signal: controller.signal,
      onProgress: (fraction) => fraction === 1 && controller.abort(),
    });

    await expect(restoration).rejects.toThrow(TaskCancelledError);
    expect(getRecordsByKey(target)).toEqual(recordsBefore);
  });
});

describe('content at the storage limits', () => {
  it.each([
    ['over the sync payload limit', '🌿'.repeat(MAX_PAYLOAD_BYTE_LENGTH)],
    ['with unprintable characters', '\ufeff\0\u2028\ud83c'],
  ])('restores a record %s', async (_description, body) => {
    source.createRecord('Note', { body });

    await restoreBackupBytes(target, await createBackupBytes(source), 'merge');

    expect(getRecordsByKey(target)).toEqual(getRecordsByKey(source));
  });

  it.each([0, MAX_ATTACHMENT_BYTE_LENGTH])('restores a file of %i bytes', async (byteLength) => {
    const content = randomBytes(byteLength);
    const avatarPath = await source.addAttachment(content);
    source.createRecord('Member', { avatarPath });

    await restoreBackupBytes(target, await createBackupBytes(source), 'merge');

    expect(await target.readAttachment(avatarPath)).toBe(content.toString('base64'));
  });
});

describe('merge into existing content', () => {
  it('keeps the records of both', async () => {
    source.createRecord('Note');
    target.createRecord('Note');

    await restoreBackupBytes(target, await createBackupBytes(source), 'merge');

    expect(target.store.countRecords('Note')).toBe(2);
  });

  it('keeps an edit that is newer than the backup', async () => {
    const { id } = source.createRecord('Member', { name: 'Atlas' });
    const bytes = await createBackupBytes(source);
    source.store.updateRecord('Member', id, { name: 'Atlas R.' });

    await restoreBackupBytes(source, bytes, 'merge');

    expect(source.store.getRecord('Member', id)?.name).toBe('Atlas R.');
  });

  it('keeps the newer system name of a device with members', async () => {
    renameSystem(source.store, { name: 'The Orchard' });
    renameSystem(target.store, { name: 'The Grove' });
    target.createRecord('Member');

    await restoreBackupBytes(target, await createBackupBytes(source), 'merge');

    expect(getSystem(target.store).name).toBe('The Grove');
  });

  it('keeps paired devices without members on one system name', async () => {
    const { deviceA, deviceB } = await createTestGroup();
    renameSystem(deviceA.store, { name: 'The Grove' });
    await runCycles(deviceA, deviceB);

    await restoreBackupBytes(deviceA, await createBackupBytes(source), 'merge');
    await runCycles(deviceA, deviceB, deviceA);

    expect(getSystem(deviceA.store)).toEqual(getSystem(deviceB.store));
  });

  it('returns neither the content nor the file of a record deleted forever', async () => {
    const avatarPath = await source.addAttachment(Uint8Array.of(1));
    const { id } = source.createRecord('Member', { name: 'Atlas', avatarPath });
    const bytes = await createBackupBytes(source);
    deleteRecordForever(source.store, 'Member', id);
    await source.attachments.files.deletePath(source.attachments.getPath(avatarPath));

    await restoreBackupBytes(source, bytes, 'merge');

    expect(source.store.getRecordOrTombstone('Member', id)).toMatchObject({
      deleted: true,
      name: '',
    });
    expect(await source.readAttachment(avatarPath)).toBeNull();
  });

  it("ends the backup's open session at a later local switch", async () => {
    const { id } = source.createRecord('FrontSession', { start: '2027-01-08T08:00:00.000Z' });
    target.createRecord('FrontSession', { start: '2027-01-08T10:00:00.000Z' });

    await restoreBackupBytes(target, await createBackupBytes(source), 'merge');

    expect(target.store.getRecord('FrontSession', id)?.end).toBe('2027-01-08T10:00:00.000Z');
  });
});
