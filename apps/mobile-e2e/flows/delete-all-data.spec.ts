import { expect } from '../support/fixtures';
import { enableAppLock, fillDeletionForm, openSettings } from '../support/settingsSteps';
import { enableSync, launchForSync, syncTest as test } from '../support/syncSteps';

test('removes records, files, reminders and the database key', async ({ app }) => {
  const readDeviceContent = () =>
    app.page.evaluate(() => {
      const { files, reminders, secureStorage, tables } = window.coveyPreview;
      return {
        counts: [
          tables.get('Note')?.size ?? 0,
          files.filesByPath.size,
          reminders.remindersByNoteId.size,
        ],
        databaseKey: secureStorage.secrets.get('databaseKey')?.join(),
      };
    });
  await app.launchApp({ sample: 'typical' });
  await openSettings(app);
  await fillDeletionForm(app);
  const contentBefore = await readDeviceContent();
  expect(contentBefore.counts).not.toContain(0);

  await app.pressButton('Delete everything');

  await expect(app.getByRole('button', 'Get started')).toBeVisible();
  const contentAfter = await readDeviceContent();
  expect(contentAfter.counts).toEqual([0, 0, 0]);
  expect(contentAfter.databaseKey).not.toBe(contentBefore.databaseKey);
});

test('keeps the button disabled until the word is typed', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openSettings(app);
  await app.pressButton('Delete all data on this device');
  await app.fillField('Type DELETE to confirm', 'DEL');

  await expect(app.getByRole('button', 'Delete everything')).toBeDisabled();
});

test('offers a backup first', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openSettings(app);
  await app.pressButton('Delete all data on this device');
  await app.pressButton('Back up first');

  await expect(app.getByRole('heading', 'Backup')).toBeVisible();
});

test('deletes nothing if authentication is cancelled', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openSettings(app);
  await enableAppLock(app);
  await fillDeletionForm(app);
  await app.setControls({ authenticationResult: 'cancelled' });

  await app.pressButton('Delete everything');
  await app.pressButton('Back');

  await expect(app.getByRole('button', /^Name The Orchard/)).toBeVisible();
});

test('keeps the local data until the relay data has been deleted', async ({ app, relay }) => {
  const rowCountBefore = (await relay.readEnvelopeRows()).length;
  await launchForSync(app, { sample: 'minimal', relayUrl: relay.url });
  await enableSync(app);
  await app.pressButton('Done');
  await openSettings(app);
  await fillDeletionForm(app);
  await app.getByRole('checkbox', /^Also delete my relay data/).click();

  await app.setControls({ isOffline: true });
  await app.pressButton('Delete everything');
  await expect(app.getByText(/^Nothing on this device was deleted/)).toBeVisible();

  await app.setControls({ isOffline: false });
  await app.pressButton('Delete everything');
  await expect(app.getByRole('button', 'Get started')).toBeVisible();
  expect(await relay.readEnvelopeRows()).toHaveLength(rowCountBefore);
});
