import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';
import {
  AVATAR_ZIP,
  chooseImportFile,
  confirmImport,
  openImport,
  SIMPLY_PLURAL_EXPORT,
  STALE_FRONT_EXPORT,
  suspendFileOperation,
} from '../support/importSteps';
import { enableAppLock, openSettings } from '../support/settingsSteps';

test('imports members, history and chat from onboarding without a request', async ({ app }) => {
  await app.launchApp();
  const requestedHosts = new Set();
  app.page.on('request', (request) => requestedHosts.add(new URL(request.url()).hostname));
  await app.pressButton('We already have data');
  await app.pressButton(/Import from another app/);

  await chooseImportFile(app, SIMPLY_PLURAL_EXPORT);
  await confirmImport(app);
  await app.pressButton('Done');

  await expect(app.getByRole('heading', 'The Harbor')).toBeVisible();
  await app.openTab('Members');
  await expect(app.getByText('Bo')).toBeVisible();
  await app.openTab('Front');
  await expect(app.getByText(/Market day/)).toBeVisible();
  await app.openTab('Chat');
  await app.pressButton(/Kitchen/);
  await expect(app.getByText('Who moved the teapot?')).toBeVisible();
  expect(requestedHosts).not.toContain('avatars.invalid');
});

test('imports avatars with the export and keeps no copy of either file', async ({ app }) => {
  await app.launchApp({ sample: 'empty' });
  await app.openTab('Members');
  await app.pressButton('Import from another app');
  await chooseImportFile(app, SIMPLY_PLURAL_EXPORT);

  await chooseImportFile(app, AVATAR_ZIP, /Add avatars/);
  await expect(app.getByRole('group', '1 media file')).toBeVisible();
  await confirmImport(app);

  const paths = await app.page.evaluate(() => [...window.coveyPreview.files.filesByPath.keys()]);
  expect(paths).toEqual([expect.stringMatching(/^\/attachments\/.*\.jpg$/)]);
});

test.describe('from More', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({ sample: 'minimal' });
    await openImport(app);
  });

  test('finds nothing new in a file that was imported before', async ({ app }) => {
    await chooseImportFile(app, SIMPLY_PLURAL_EXPORT);
    await confirmImport(app);

    await chooseImportFile(app, SIMPLY_PLURAL_EXPORT, 'Import another file');

    await expect(app.getByRole('heading', 'Nothing new')).toBeVisible();
  });

  for (const [answer, isOpen] of Object.entries({
    'End it on that day': false,
    'Keep it going': true,
  })) {
    test(`applies the answer "${answer}" to a stale session`, async ({ app }) => {
      await chooseImportFile(app, STALE_FRONT_EXPORT);
      await app.pressButton('Import');

      await app.pressButton(answer);

      await expect(app.getByRole('heading', 'Import done')).toBeVisible();
      const rows = await app.page.evaluate(() => [
        ...window.coveyPreview.tables.get('FrontSession').values(),
      ]);
      expect(rows).toMatchObject([{ isOpen }]);
    });
  }

  test('names the cause for a truncated file', async ({ app }) => {
    await chooseImportFile(app, JSON.stringify(SIMPLY_PLURAL_EXPORT).slice(0, -50));

    await expect(app.getByRole('alert')).toContainText('incomplete or damaged');
  });

  test('adds nothing when the import is stopped', async ({ app }) => {
    await chooseImportFile(app, SIMPLY_PLURAL_EXPORT);
    await chooseImportFile(app, AVATAR_ZIP, /Add avatars/);
    await expect(app.getByRole('group', '1 media file')).toBeVisible();
    const resumeImport = await suspendFileOperation(app, 'getFileSize');
    await app.pressButton('Import');

    await app.pressButton('Stop');
    await resumeImport();

    await expect(app.getByRole('heading', 'Ready to import')).toBeVisible();
    await app.pressButton('Back');
    await app.openTab('Members');
    await expect(app.getByText('Atlas')).toBeVisible();
    await expect(app.getByText('Ash')).toHaveCount(0);
  });

  test('keeps the choices after a failed import, and succeeds on retry', async ({ app }) => {
    await chooseImportFile(app, SIMPLY_PLURAL_EXPORT);
    await chooseImportFile(app, AVATAR_ZIP, /Add avatars/);
    await expect(app.getByRole('group', '1 media file')).toBeVisible();
    await app.setControls({ areWritesFailing: true });

    await app.pressButton('Import');

    await expect(app.getByRole('alert')).toContainText('nothing was changed');
    await expect(app.getByRole('group', '1 media file')).toBeVisible();
    await app.setControls({ areWritesFailing: false });
    await confirmImport(app);
  });

  test('exports a file that another device imports', async ({ app, secondApp }) => {
    await app.pressButton('Export to another app');
    await expect(app.getByText(/This file is not encrypted/)).toBeVisible();

    const [download] = await Promise.all([
      app.page.waitForEvent('download'),
      app.pressButton('Export everything'),
    ]);

    await secondApp.launchApp({ sample: 'empty' });
    await openImport(secondApp);
    await chooseImportFile(secondApp, await readFile(await download.path()));
    await confirmImport(secondApp);
    await expect(secondApp.getByRole('group', '3 members')).toBeVisible();
  });
});

test('exports nothing when app lock’s authentication fails', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openSettings(app);
  await enableAppLock(app);
  await app.pressButton('Back');
  await openImport(app);
  await app.pressButton('Export to another app');
  await app.setControls({ authenticationResult: 'failed' });

  await app.pressButton('Export everything');

  await expect(app.getByText(/Nothing was exported/)).toBeVisible();
  expect(await app.page.evaluate(() => window.coveyPreview.files.filesByPath.size)).toBe(0);
});
