import { openFeature, setDateTimeField } from '../support/dailySteps';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openFeature(app, 'Sleep');
  await app.pressButton('Log sleep');
});

test('averages the default night and an earlier one', async ({ app }) => {
  await app.pressButton('Save');
  await app.pressButton('Log sleep');
  await setDateTimeField(app, 'Fell asleep', '2027-01-04T23:30');
  await setDateTimeField(app, 'Woke up', '2027-01-05T06:00');
  await app.pressButton('Save');

  await expect(app.getByTestId('sleep-average')).toContainText('7 h 15 min');
  await expect(app.getByRole('img', /5 Jan: 6 h 30 min\..* 8 Jan: 8 h\.$/)).toBeVisible();
});

test('blocks an end before the start until the start is corrected', async ({ app }) => {
  const error = app.getByText('Waking up must come after falling asleep.');
  await setDateTimeField(app, 'Fell asleep', '2027-01-08T09:00');
  await app.pressButton('Save');
  await expect(error).toBeVisible();

  await setDateTimeField(app, 'Fell asleep', '2027-01-08T01:00');

  await expect(app.getByText('6 h')).toBeVisible();
  await expect(error).toBeHidden();
});

test('edits the quality, the member and the notes', async ({ app }) => {
  await app.pressButton('Save');
  await app.pressButton(/^8 h/);
  await app.getByRole('radio', '5, Great').click();
  await app.pressButton('Who slept: Whole system');
  await app.getByRole('radio', /Bee/).click();
  await app.fillField('Notes', 'Slept through');
  await app.pressButton('Save');

  await expect(app.getByRole('button', /Today.*Bee Slept through Quality 5 of 5$/)).toBeVisible();
});

test('restores a deleted log with Undo', async ({ app }) => {
  await app.pressButton('Save');
  await app.pressButton(/^8 h/);
  await app.pressButton('Delete sleep log');
  await expect(app.getByText('No sleep logged yet')).toBeVisible();

  await app.pressButton('Undo');

  await expect(app.getByRole('button', /^8 h/)).toBeVisible();
});
