import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';
import { enableAppLock, openSettings } from '../support/settingsSteps';

async function leaveApp(app: PreviewApp, seconds: number) {
  await app.setForeground(false);
  await app.page.clock.fastForward(seconds * 1000);
  await app.setForeground(true);
}

/** Waits for the automatic prompt to fail, then unlocks with the button. */
async function unlockApp(app: PreviewApp) {
  await expect(app.getByText(/^That didn’t unlock it/)).toBeVisible();
  await app.setControls({ authenticationResult: 'succeeded' });
  await app.pressButton('Unlock');
}

test.beforeEach(async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openSettings(app);
  await enableAppLock(app);
  await app.setControls({ authenticationResult: 'failed' });
});

test('renders no content after a restart until it is unlocked', async ({ app }) => {
  await app.restartApp();
  await expect(app.getByRole('heading', 'Covey is locked')).toBeVisible();
  await expect(app.page.getByText('The Orchard')).toHaveCount(0);

  await unlockApp(app);
  await expect(app.getByRole('heading', 'The Orchard')).toBeVisible();
});

test('hides an open sheet and keeps its typed text', async ({ app }) => {
  await app.pressButton(/^Name/);
  await app.fillField('System name', 'Half a thou');
  await leaveApp(app, 1);
  await expect(app.getByRole('dialog')).toHaveCount(0);

  await unlockApp(app);
  await expect(app.getByRole('textbox', 'System name')).toHaveValue('Half a thou');
});

test('locks only once the chosen delay has passed', async ({ app }) => {
  await app.pressButton(/^Lock after/);
  await app.getByRole('combobox', 'Lock after').selectOption('5 min');
  await app.pressButton('Done');

  await leaveApp(app, 240);
  await expect(app.getByRole('heading', 'Settings')).toBeVisible();
  await leaveApp(app, 300);
  await expect(app.getByRole('heading', 'Covey is locked')).toBeVisible();
});

test('stays on if authentication fails while turning it off', async ({ app }) => {
  await app.getByRole('switch', 'App lock').click();

  await expect(app.getByText('That didn’t work, so app lock is still on.')).toBeVisible();
  await expect(app.getByRole('switch', 'App lock')).toBeChecked();
});

test('can be turned off, but not on, without a screen lock', async ({ app }) => {
  await app.setControls({ authenticationResult: 'unavailable' });
  await app.getByRole('switch', 'App lock').click();
  await expect(app.getByRole('switch', 'App lock')).not.toBeChecked();

  await app.getByRole('switch', 'App lock').click();
  await app.pressButton('Got it');
  await expect(app.getByRole('switch', 'App lock')).not.toBeChecked();
});
