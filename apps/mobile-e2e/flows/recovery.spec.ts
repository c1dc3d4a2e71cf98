import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await app.setControls({ isDatabaseKeyUnreadable: true });
  await app.restartApp();
  await expect(app.getByRole('heading', 'Covey can’t unlock your data')).toBeVisible();
  await app.setControls({ isDatabaseKeyUnreadable: false });
});

test('opens the same data once the key is readable again', async ({ app }) => {
  await app.pressButton('Retry');

  await expect(app.getByRole('heading', 'The Orchard')).toBeVisible();
});

test('returns to onboarding after a confirmed start over', async ({ app }) => {
  await app.pressButton('Start over instead');
  await app.pressButton('Delete and start over');

  await expect(app.getByRole('button', 'Get started')).toBeVisible();
});
