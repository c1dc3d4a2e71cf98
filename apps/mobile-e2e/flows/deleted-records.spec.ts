import {
  attachPhoto,
  getMessageRow,
  launchInThread,
  openRecentlyDeleted,
  runMessageAction,
  sendText,
  switchFront,
} from '../support/chatSteps';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';
import { enableSync, launchForSync, syncTest } from '../support/syncSteps';

function readDeviceContent(app: PreviewApp) {
  return app.page.evaluate(() => {
    const { tables, files } = window.coveyPreview;
    return {
      hasSecretText: /secret/i.test(
        JSON.stringify([...tables.values()].map((rows) => [...rows.values()])),
      ),
      fileCount: files.filesByPath.size,
    };
  });
}

async function launchWithDeletedPhoto(app: PreviewApp) {
  await launchInThread(app);
  await attachPhoto(app);
  await sendText(app, 'Secret');
  await runMessageAction(app, 'Options for photo', 'Delete');
  await app.pressButton('Back');
  await openRecentlyDeleted(app);
  await expect(app.getByRole('heading', /30 days left/)).toBeVisible();
  expect(await readDeviceContent(app)).toEqual({ hasSecretText: true, fileCount: 1 });
}

test('restores a message together with its deleted channel, and opens it', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await switchFront(app, 'Atlas');
  await app.openTab('Chat');
  await app.pressButton('New channel');
  await app.fillField('Name', 'Plans');
  await app.pressButton('Save');
  await sendText(app, 'Picnic');
  await sendText(app, 'Cinema');
  await runMessageAction(app, 'Picnic', 'Delete');
  await app.pressButton('Edit channel');
  await app.pressButton('Delete channel');
  await app.pressButton('Delete');

  await openRecentlyDeleted(app);
  await expect(app.getByTestId('deleted-record')).toHaveText([/Plans.*1 message/, /Picnic/]);
  await app.pressButton(/^Picnic/);
  await app.pressButton('Restore');
  await expect(app.getByText('Nothing to restore')).toBeVisible();
  await app.pressButton('Open');

  await expect(app.getByRole('button', 'Picnic')).toBeVisible();
  await expect(getMessageRow(app, 'Cinema')).toBeVisible();
});

test('erases the text and the file with "Delete forever"', async ({ app }) => {
  await launchWithDeletedPhoto(app);

  await app.pressButton(/Secret/);
  await app.pressButton('Delete forever');
  await app
    .getByRole('dialog', 'Delete forever?')
    .getByRole('button', { name: 'Delete forever' })
    .click();

  await expect.poll(() => readDeviceContent(app)).toEqual({ hasSecretText: false, fileCount: 0 });
});

test('erases the text and the file when 30 days pass with the app open', async ({ app }) => {
  await launchWithDeletedPhoto(app);
  await app.setForeground(false);
  await app.page.clock.setSystemTime('2027-02-07T14:30:00.000Z');
  await app.setForeground(true);
  await expect(app.getByRole('heading', /Last day/)).toBeVisible();

  await app.page.clock.fastForward('20:00');

  await expect(app.getByText('Nothing to restore')).toBeVisible();
  await expect.poll(() => readDeviceContent(app)).toEqual({ hasSecretText: false, fileCount: 0 });
});

syncTest(
  'says in a sync group that encrypted history stays on the relay',
  async ({ app, relay }) => {
    await launchForSync(app, { sample: 'extreme', relayUrl: relay.url });
    await enableSync(app);
    await app.pressButton('Done');
    await openRecentlyDeleted(app);

    await app.pressButton(/^Echo/);
    await app.pressButton('Delete forever');

    await expect(app.getByRole('dialog', 'Delete forever?')).toContainText(
      'Encrypted history stays on the relay',
    );
  },
);
