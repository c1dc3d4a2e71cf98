import { test } from '../support/fixtures';
import { enableAppLock, openSettings } from '../support/settingsSteps';

test('app lock', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openSettings(app);
  await app.setControls({ authenticationResult: 'unavailable' });
  await app.getByRole('switch', 'App lock').click();
  await app.captureScreen('app-lock-unavailable');
  await app.pressButton('Got it');

  await app.setControls({ authenticationResult: 'succeeded' });
  await enableAppLock(app);
  await app.pressButton(/^Lock after/);
  await app.captureScreen('app-lock-delay');

  await app.setControls({ authenticationResult: 'cancelled' });
  await app.setForeground(false);
  await app.captureScreen('app-lock-cover');
  await app.setForeground(true);
  await app.captureScreen('app-lock-locked');

  await app.setControls({ authenticationResult: 'failed' });
  await app.pressButton('Unlock');
  await app.captureScreen('app-lock-failed');
});
