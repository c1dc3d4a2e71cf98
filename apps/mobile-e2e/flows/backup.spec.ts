import {
  chooseBackupFile,
  exportBackup,
  FIXTURE_BACKUP,
  FORMAT_VERSION_OFFSET,
  invertByte,
  openBackupScreen,
  submitNewPassphrase,
  submitPassphrase,
} from '../support/backupSteps';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

/** Returns one line for each record and each attachment on the device. */
function listStoredContent({ page }: PreviewApp) {
  return page.evaluate(() => {
    const { tables, files } = window.coveyPreview;
    const rows = [...tables]
      .filter(([name]) => name !== 'LocalValue')
      .flatMap(([, rowsById]) => [...rowsById.values()]);
    const attachments = [...files.filesByPath]
      .filter(([path]) => path.startsWith(files.attachmentDirectory))
      .map(([path, { bytes }]) => ({ path, byteLength: bytes.length }));
    return [...rows, ...attachments].map((entry) => JSON.stringify(entry)).sort();
  });
}

/** Opens a backup of The Orchard, whose only member is Wren, on a device with three others. */
async function previewOtherBackup(app: PreviewApp) {
  await app.launchApp({ sample: 'minimal' });
  await openBackupScreen(app);
  await app.pressButton(/^Restore a backup/);
  await chooseBackupFile(app, FIXTURE_BACKUP);
  await submitPassphrase(app);
}

test('acceptance 11: a backup restores every record after the app data is deleted', async ({
  app,
}) => {
  await app.launchApp({ sample: 'extreme' });
  const expectedContent = await listStoredContent(app);
  await openBackupScreen(app);
  const backup = await exportBackup(app);

  await app.pressButton('Back');
  await app.pressButton('Settings');
  await app.pressButton(/^Delete all data/);
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.pressButton('Delete everything');
  await app.pressButton('We already have data');
  expect((await listStoredContent(app)).join()).not.toContain('Atlas');

  await app.pressButton(/^Restore a backup/);
  await chooseBackupFile(app, backup);
  await submitPassphrase(app, 'not the passphrase');
  await expect(app.getByText(/^Cannot decrypt/)).toBeVisible();

  await submitPassphrase(app);
  await app.pressButton('Restore backup');
  await app.pressButton('Done');

  await expect(app.getByRole('tab', 'Home')).toBeVisible();
  expect(await listStoredContent(app)).toEqual(expectedContent);
});

test("a merge keeps the device's members and adds the backup's", async ({ app }) => {
  await previewOtherBackup(app);

  await app.pressButton('Merge backup');
  await app.pressButton('Done');

  await app.openTab('Members');
  await expect(app.getByText('Wren').first()).toBeVisible();
  await expect(app.getByText('Atlas')).toBeVisible();
});

test('a replace names what it deletes, then leaves only the backup', async ({ app }) => {
  await previewOtherBackup(app);

  await app.getByRole('radio', /^Replace/).click();
  await app.pressButton('Replace with backup');
  await expect(app.getByText(/will be deleted, including 3 members/)).toBeVisible();
  await app.pressButton('Replace everything');
  await app.pressButton('Done');

  await app.openTab('Members');
  await expect(app.getByText('Wren').first()).toBeVisible();
  await expect(app.getByText('Atlas')).toHaveCount(0);
});

test('a failed restore can be retried without the passphrase', async ({ app }) => {
  await previewOtherBackup(app);
  await app.setControls({ areWritesFailing: true });
  await app.pressButton('Merge backup');
  await expect(app.getByText(/nothing has changed/)).toBeVisible();

  await app.setControls({ areWritesFailing: false });
  await app.pressButton('Merge backup');

  await expect(app.getByRole('heading', 'Backup restored')).toBeVisible();
});

test('each kind of unusable file gets its own message', async ({ app }) => {
  await app.launchApp();
  await app.pressButton('We already have data');
  await app.pressButton(/^Restore a backup/);

  await chooseBackupFile(app, Buffer.from('{"members":[]}'));
  await expect(app.getByText(/isn’t a Covey backup/)).toBeVisible();

  await chooseBackupFile(app, FIXTURE_BACKUP.subarray(0, 1000));
  await expect(app.getByText(/is incomplete/)).toBeVisible();

  await chooseBackupFile(app, invertByte(FIXTURE_BACKUP, FORMAT_VERSION_OFFSET));
  await expect(app.getByText(/newer version of Covey/)).toBeVisible();

  await chooseBackupFile(app, invertByte(FIXTURE_BACKUP, 1000));
  await submitPassphrase(app);
  await expect(app.getByText(/is damaged/)).toBeVisible();
});

test('a backup that is never saved does not count as the last backup', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openBackupScreen(app);
  await app.pressButton('Back up now');
  await submitNewPassphrase(app);
  await expect(app.getByRole('button', 'Save backup')).toBeVisible();

  await app.pressButton('Cancel');
  await app.pressButton('Discard backup');

  await expect(app.getByRole('heading', 'No backup yet')).toBeVisible();
});

test('with app lock on, a backup needs authentication', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await app.openTab('More');
  await app.pressButton('Settings');
  await app.getByRole('switch', /^App lock/).click();
  await app.pressButton('Back');
  await app.pressButton(/^Backup/);
  await app.pressButton('Back up now');
  await app.setControls({ authenticationResult: 'failed' });

  await submitNewPassphrase(app);

  await expect(app.getByText(/you need to unlock/)).toBeVisible();
});

test('the reminder appears after 30 days and stays dismissed', async ({ app }) => {
  const reminder = app.getByText('Time for a backup');
  await app.launchApp({ sample: 'minimal' });
  await expect(reminder).toHaveCount(0);

  await app.page.clock.setSystemTime('2027-02-08T12:00:00.000Z');
  await app.restartApp();
  await expect(reminder).toBeVisible();

  await app.pressButton('Dismiss for 30 days');
  await app.restartApp();
  await expect(reminder).toHaveCount(0);
});
