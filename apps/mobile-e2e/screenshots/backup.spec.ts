import {
  chooseBackupFile,
  FIXTURE_BACKUP,
  FORMAT_VERSION_OFFSET,
  invertByte,
  openBackupScreen,
  saveBackupFile,
  submitNewPassphrase,
  submitPassphrase,
} from '../support/backupSteps';
import { test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

/** Suspends file access beyond the first 2 MB, so that the task stays in progress. */
async function captureProgress(app: PreviewApp, name: string, startTask: () => Promise<void>) {
  const suspension = await app.page.evaluateHandle(() => {
    const { files } = window.coveyPreview;
    const [reached, resumed] = [Promise.withResolvers<null>(), Promise.withResolvers<null>()];
    for (const methodName of ['readBytes', 'writeBytes']) {
      const accessFile = files[methodName].bind(files);
      files[methodName] = async (path, position, lengthOrBytes) => {
        if (position > 2_000_000) {
          reached.resolve(null);
          await resumed.promise;
        }
        return accessFile(path, position, lengthOrBytes);
      };
    }
    return { reached, resumed };
  });
  await startTask();
  await suspension.evaluate(({ reached }) => reached.promise);
  await app.captureScreen(name);
  await suspension.evaluate(({ resumed }) => resumed.resolve(null));
  await app.getByRole('button', 'Stop').waitFor({ state: 'hidden' });
}

test('backup and replace', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await openBackupScreen(app);
  await app.captureScreen('backup-overview');
  await app.pressButton('Back up now');
  await app.captureScreen('backup-passphrase');
  await submitNewPassphrase(app, 'plums', 'pears');
  await app.getByRole('button', 'Show passphrase').first().click();
  await app.captureScreen('backup-passphrase-errors');
  await captureProgress(app, 'backup-progress', () => submitNewPassphrase(app));
  await app.captureScreen('backup-ready');
  await app.pressButton('Cancel');
  await app.captureScreen('backup-unsaved-confirmation');
  await app.pressButton('Go back');
  const backup = await saveBackupFile(app);
  await app.captureScreen('backup-saved');
  await app.pressButton('Done');

  await app.pressButton(/^Restore a backup/);
  await app.captureScreen('restore-choose-file');
  await chooseBackupFile(app, backup);
  await app.captureScreen('restore-passphrase');
  await captureProgress(app, 'restore-checking', () => submitPassphrase(app));
  await app.captureScreen('restore-preview');
  await captureProgress(app, 'restore-progress', () => app.pressButton('Merge backup'));
  await app.captureScreen('restore-done');
  await app.pressButton('Done');

  await app.pressButton(/^Restore a backup/);
  await chooseBackupFile(app, FIXTURE_BACKUP);
  await submitPassphrase(app);
  await app.getByRole('radio', /^Replace/).click();
  await app.pressButton('Replace with backup');
  await app.captureScreen('restore-replace-confirmation');
  await app.setControls({ areWritesFailing: true });
  await app.pressButton('Replace everything');
  await app.getByText(/nothing has changed/).waitFor();
  await app.captureScreen('restore-error-write');
});

test('reminder, missing files and a new device', async ({ app, secondApp }) => {
  await app.launchApp({ sample: 'extreme' });
  await app.page.clock.setSystemTime('2027-02-08T12:00:00.000Z');
  await app.restartApp();
  await app.getByText('Time for a backup').scrollIntoViewIfNeeded();
  await app.captureScreen('backup-reminder');
  await app.pressButton(/^Time for a backup/);
  await app.captureScreen('backup-none-yet');
  await app.page.evaluate(() => {
    const { files } = window.coveyPreview;
    return files.deletePath(files.attachmentDirectory);
  });
  await app.pressButton('Back up now');
  await submitNewPassphrase(app);
  const backup = await saveBackupFile(app);
  await app.captureScreen('backup-missing-files');

  await secondApp.launchApp();
  await secondApp.pressButton('We already have data');
  await secondApp.pressButton(/^Restore a backup/);
  await chooseBackupFile(secondApp, Buffer.from('{"members":[]}'));
  await secondApp.captureScreen('restore-error-file-type');
  await chooseBackupFile(secondApp, backup.subarray(0, 1000));
  await secondApp.captureScreen('restore-error-truncated');
  await chooseBackupFile(secondApp, invertByte(backup, FORMAT_VERSION_OFFSET));
  await secondApp.captureScreen('restore-error-version');
  await chooseBackupFile(secondApp, invertByte(backup, 1000));
  await submitPassphrase(secondApp);
  await secondApp.getByText(/is damaged/).waitFor();
  await secondApp.captureScreen('restore-error-damaged');
  await chooseBackupFile(secondApp, backup);
  await secondApp.getByText(/is damaged/).waitFor({ state: 'hidden' });
  await submitPassphrase(secondApp, 'not the passphrase');
  await secondApp.getByText(/^Cannot decrypt/).waitFor();
  await secondApp.captureScreen('restore-error-passphrase');
  await submitPassphrase(secondApp);
  await secondApp.getByRole('button', 'Restore backup').waitFor();
  await secondApp.captureScreen('restore-preview-new-device');
});
