import { openFeature, setDateTimeField } from '../support/dailySteps';
import { expect, test } from '../support/fixtures';

test('habits', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await app.getByRole('button', /^What should we do/).scrollIntoViewIfNeeded();
  await app.captureScreen('home-habits-and-polls');
  await app.openTab('More');
  await app.captureScreen('more');
  await openFeature(app, 'Habits');
  await app.captureScreen('habits');

  await app.pressButton(/^Morning meds/);
  await app.captureScreen('habits-detail');
  await app.pressButton('Friday 8 January, done');
  await app.captureScreen('habits-day-done');
  await setDateTimeField(app, 'Time', '2027-01-08T20:00');
  await app.captureScreen('habits-day-future-time');
  await app.pressButton('Mark as not done');
  await app.pressButton('Previous month');
  await app.captureScreen('habits-detail-undo');
  await app.pressButton('Friday 18 December, not done');
  await app.captureScreen('habits-day-not-done');
  await app.pressButton('Close');
  await app.pressButton('Back');

  await app.pressButton(/^Walk outside/);
  await app.pressButton('Edit');
  await app.captureScreen('habits-form');
});

test('first habit', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await app.getByRole('button', /^Start a poll/).scrollIntoViewIfNeeded();
  await app.captureScreen('home-habits-and-polls-empty');
  await app.openTab('More');
  await app.captureScreen('more-empty');
  await openFeature(app, 'Habits');
  await app.captureScreen('habits-empty');

  await app.pressButton('Add a habit');
  await app.getByRole('radio', 'Chosen days').click();
  await app.pressButton('Save');
  await app.captureScreen('habits-form-errors');
  await app.fillField('Name', 'Take out the bins');
  await app.getByRole('checkbox', 'Saturday').click();
  await app.pressButton('Save');
  await app.captureScreen('habits-none-due');

  await app.page.clock.fastForward('24:00:00');
  await app.getByRole('checkbox', 'Take out the bins').click();
  await app.captureScreen('habits-all-done');
});

test('more habits than Home lists', async ({ app }) => {
  await app.launchApp({ sample: 'extreme' });
  await openFeature(app, 'Habits');
  for (const name of ['Stretch', 'Drink water', 'Feed the cat']) {
    await app.pressButton('New habit');
    await app.fillField('Name', name);
    await app.pressButton('Save');
  }
  await app.openTab('Home');
  await app.getByRole('button', '1 more today').scrollIntoViewIfNeeded();
  await app.captureScreen('home-habits-overflow');

  await app.pressButton('1 more today');
  await expect(app.getByRole('heading', 'Today · 9')).toBeVisible();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('extreme habits', async ({ app }) => {
    await app.launchApp({ sample: 'extreme' });
    await app.openTab('More');
    await app.captureScreen('more-extreme');
    await openFeature(app, 'Habits');
    await app.getByText(/^Done by Deleted member/).scrollIntoViewIfNeeded();
    await app.captureScreen('habits-extreme');

    await app.pressButton(/Done by Deleted member/);
    await expect(app.page.getByText('SMTWTFS')).toBeVisible();
    await app.captureScreen('habits-detail-extreme');
    await app.pressButton(/^Today/);
    await app.captureScreen('habits-day-extreme');
  });
});
