import { test } from '../support/fixtures';

test('onboarding', async ({ app }) => {
  await app.launchApp();
  await app.captureScreen('onboarding-welcome');
  await app.pressButton('We already have data');
  await app.captureScreen('onboarding-existing-data');
  await app.pressButton('Back');

  await app.pressButton('Get started');
  await app.pressButton('Continue');
  await app.captureScreen('onboarding-system-name-error');
  await app.fillField('System name', 'The Orchard');
  await app.pressButton('Continue');
  await app.fillField('Name', 'Wren');
  await app.captureScreen('onboarding-first-member');
  await app.getByRole('radio', 'Custom color').click();
  await app.captureScreen('onboarding-custom-color');
});

test('recovery', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await app.setControls({ isDatabaseKeyUnreadable: true });
  await app.restartApp();
  await app.captureScreen('recovery');
  await app.pressButton('Start over instead');
  await app.captureScreen('recovery-confirmation');
});
