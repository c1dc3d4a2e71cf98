import { openFeature, setDateTimeField } from '../support/dailySteps';
import { test } from '../support/fixtures';

test('sleep', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await openFeature(app, 'Sleep');
  await app.captureScreen('sleep');
  await app.pressButton(/Today ·/);
  await app.captureScreen('sleep-form-edit');
});

test('first sleep log', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openFeature(app, 'Sleep');
  await app.captureScreen('sleep-empty');
  await app.pressButton('Log sleep');
  await app.captureScreen('sleep-form');
  await app.pressButton('Save');
  await app.captureScreen('sleep-first-log');

  await app.pressButton('Log sleep');
  await setDateTimeField(app, 'Woke up', '2027-01-08T08:00');
  await app.pressButton('Save');
  await app.captureScreen('sleep-form-error');
  await setDateTimeField(app, 'Fell asleep', '2027-01-08T00:30');
  await app.captureScreen('sleep-form-overlap');
  await app.pressButton('Save');

  await app.page.clock.setSystemTime('2027-02-01T12:00:00Z');
  await app.page.clock.fastForward('01:00');
  await app.captureScreen('sleep-no-recent-logs');
});

test('extreme sleep', async ({ app }) => {
  await app.launchApp({ sample: 'extreme' });
  await openFeature(app, 'Sleep');
  await app.captureScreen('sleep-extreme');
});
