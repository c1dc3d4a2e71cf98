import { readFileSync } from 'node:fs';
import { listAttachmentNames } from '@covey/storage';
import { createUnpairedDevice, restoreBackupBytes } from '@covey/test/backup/testBackups';
import expectedRecords from '@covey/test/fixtures/backup/version-1.json';
import { getRecordsByKey } from '@covey/test/sync/createTestGroup';
import type { TestDevice } from '@covey/test/sync/TestDevice';

// Users keep backups for years. If a change fails these tests, fix the reader, not the fixture.
describe('a version 1 backup', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createUnpairedDevice();
    const path = require.resolve('@covey/test/fixtures/backup/version-1.coveybackup');
    await restoreBackupBytes(device, readFileSync(path), 'merge');
  });

  it('restores its records', () => {
    expect(getRecordsByKey(device)).toMatchObject(expectedRecords);
  });

  it('restores its attachment', async () => {
    const [name] = listAttachmentNames(device.store, { includesDeleted: false });

    expect(await device.readAttachment(name)).toBe('AQID');
  });
});
