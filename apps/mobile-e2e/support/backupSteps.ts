import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { PreviewApp } from './PreviewApp';

/** Also the passphrase of `FIXTURE_BACKUP`. */
const BACKUP_PASSPHRASE = 'seven plums on a windowsill';

export const FORMAT_VERSION_OFFSET = 8;

export const FIXTURE_BACKUP = readFileSync(
  join(__dirname, '../../../test/fixtures/backup/version-1.coveybackup'),
);

export async function openBackupScreen(app: PreviewApp): Promise<void> {
  await app.openTab('More');
  await app.pressButton(/^Backup/);
}

export async function submitNewPassphrase(
  app: PreviewApp,
  passphrase = BACKUP_PASSPHRASE,
  confirmation = passphrase,
): Promise<void> {
  await app.fillField('Passphrase', passphrase);
  await app.fillField('Confirm passphrase', confirmation);
  await app.pressButton('Create backup');
}

/** Resolves to the file that reached the share sheet. */
export async function saveBackupFile(app: PreviewApp): Promise<Buffer> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Save backup'),
  ]);
  return readFileSync(await download.path());
}

/** Starts and ends on the Backup screen. */
export async function exportBackup(app: PreviewApp): Promise<Buffer> {
  await app.pressButton('Back up now');
  await submitNewPassphrase(app);
  const buffer = await saveBackupFile(app);
  await app.pressButton('Done');
  return buffer;
}

export function chooseBackupFile(app: PreviewApp, buffer: Buffer): Promise<void> {
  const file = {
    name: 'covey-2027-01-08.coveybackup',
    mimeType: 'application/octet-stream',
    buffer,
  };
  return app.pickFile(file, () => app.pressButton(/^(Choose a backup|Change) file$/));
}

export async function submitPassphrase(
  app: PreviewApp,
  passphrase = BACKUP_PASSPHRASE,
): Promise<void> {
  await app.fillField('Passphrase', passphrase);
  await app.pressButton('Open backup');
}

export function invertByte(buffer: Buffer, offset: number): Buffer {
  return Buffer.from(buffer.map((byte, index) => (index === offset ? ~byte : byte)));
}
