import { fillLunchPoll, openFeature } from '../support/dailySteps';
import { expect } from '../support/fixtures';
import { launchPairedDevices, syncTest as test } from '../support/syncSteps';

test.beforeEach(async ({ app, secondApp, relay }) => {
  await launchPairedDevices(app, secondApp, relay.url);
  await app.openTab('Home');
});

test('replaces a habit and its day sheet when another device deletes it', async ({
  app,
  secondApp,
}) => {
  await secondApp.pressButton(/^Add a habit/);
  await secondApp.fillField('Name', 'Meds');
  await secondApp.pressButton('Save');
  await secondApp.getByRole('checkbox', 'Meds').click();
  await secondApp.pressButton(/^Meds/);
  await app.pressButton(/^Meds/);
  await app.pressButton(/, done$/);
  await expect(app.getByRole('dialog')).toBeVisible();

  await secondApp.pressButton('Delete habit');

  await expect(app.getByRole('heading', 'This habit was deleted')).toBeVisible();
});

test('replaces a poll when another device deletes it', async ({ app, secondApp }) => {
  await openFeature(secondApp, 'Polls');
  await fillLunchPoll(secondApp);
  await secondApp.pressButton('Save');
  await secondApp.pressButton(/^Lunch\?/);
  await secondApp.pressButton('Poll actions');
  await app.pressButton(/^Lunch\?/);

  await secondApp.pressButton('Delete poll');

  await expect(app.getByRole('heading', 'This poll was deleted')).toBeVisible();
});
