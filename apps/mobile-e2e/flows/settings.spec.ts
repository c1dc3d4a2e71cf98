import { expect, test } from '../support/fixtures';
import { openSettings } from '../support/settingsSteps';

test.beforeEach(async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openSettings(app);
});

test('shows a new system name on Home', async ({ app }) => {
  await app.pressButton(/^Name/);
  await app.fillField('System name', 'Night Sky');
  await app.pressButton('Save');
  await app.openTab('Home');

  await expect(app.getByRole('heading', 'Night Sky')).toBeVisible();
});

test('names the second tab after a preset word or a custom one', async ({ app }) => {
  await app.pressButton(/^Word for us/);
  await app.getByRole('radio', 'Headmates').click();
  await expect(app.getByRole('tab', 'Headmates')).toBeVisible();

  await app.pressButton(/^Word for us/);
  await app.getByRole('radio', /^Our own word/).click();
  await app.fillField('One of us', 'star');
  await app.fillField('Several of us', 'stars');
  await app.pressButton('Save');
  await expect(app.getByRole('tab', 'Stars')).toBeVisible();
});

test('removes a feature that is turned off from More', async ({ app }) => {
  await app.getByRole('switch', 'Sleep').click();
  await app.pressButton('Back');

  await expect(app.getByRole('button', /^Habits/)).toBeVisible();
  await expect(app.getByRole('button', /^Sleep/)).toHaveCount(0);
});

test('turns GIFs on only after their notice is accepted', async ({ app }) => {
  const gifSwitch = app.getByRole('switch', /^GIFs in chat/);
  await gifSwitch.click();
  await expect(app.getByText(/go to an outside provider\./)).toBeVisible();
  await app.pressButton('Not now');
  await expect(gifSwitch).not.toBeChecked();

  await gifSwitch.click();
  await app.pressButton('Turn on GIFs');
  await expect(gifSwitch).toBeChecked();
});

test('keeps the dark theme after a restart', async ({ app }) => {
  await app.getByRole('radio', 'Dark').click();
  await app.restartApp();

  await expect(app.getByRole('heading', 'The Orchard')).toHaveCSS('color', 'rgb(232, 237, 245)');
});
