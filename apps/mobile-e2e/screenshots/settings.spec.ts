import { expect } from '../support/fixtures';
import { fillDeletionForm, openSettings } from '../support/settingsSteps';
import { enableSync, launchForSync, syncTest as test } from '../support/syncSteps';

test('settings and their sheets', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openSettings(app);
  await app.captureScreen('settings');

  await app.pressButton(/^Name/);
  await app.fillField('System name', '');
  await app.pressButton('Save');
  await app.captureScreen('settings-name-error');
  await app.fillField(
    'System name',
    'The Extraordinarily Well Organized Orchard Collective of Ten',
  );
  await app.pressButton('Save');

  await app.pressButton(/^Word for us/);
  await app.captureScreen('settings-term-menu');
  await app.getByRole('radio', /^Our own word/).click();
  await app.fillField('One of us', 'fellow stargazer');
  await app.fillField('Several of us', '');
  await app.pressButton('Save');
  await app.captureScreen('settings-term-form');
  await app.fillField('Several of us', 'fellow stargazers');
  await app.pressButton('Save');

  await app.getByRole('switch', 'Sleep').click();
  await app.captureScreen('settings-long-values');
  await app.getByRole('switch', /^GIFs in chat/).click();
  await app.captureScreen('settings-gif-notice');
});

test('privacy and licenses', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openSettings(app);
  await app.getByRole('button', 'Delete all data on this device').scrollIntoViewIfNeeded();
  await app.captureScreen('settings-end');

  await app.pressButton('Who can see what');
  await app.captureScreen('settings-privacy');
  await app.getByText('GIFs').scrollIntoViewIfNeeded();
  await app.captureScreen('settings-privacy-end');
  await app.pressButton('Back');

  await app.pressButton('Open-source licenses');
  await app.captureScreen('settings-licenses');
  await app.pressButton(/^@babel\/runtime/);
  await app.captureScreen('settings-license-text');
});

test('deleting all data', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await openSettings(app);
  await app.pressButton('Delete all data on this device');
  await app.captureScreen('settings-delete');
});

test('deleting all data in a sync group', async ({ app, relay }) => {
  await launchForSync(app, { sample: 'minimal', relayUrl: relay.url });
  await enableSync(app);
  await app.pressButton('Done');
  await openSettings(app);
  await fillDeletionForm(app);
  await app.getByRole('checkbox', /^Also delete my relay data/).click();
  await app.captureScreen('settings-delete-relay');

  await app.setControls({ isOffline: true });
  await app.pressButton('Delete everything');
  await expect(app.getByRole('alert')).toBeVisible();
  await app.captureScreen('settings-delete-relay-error');
});
