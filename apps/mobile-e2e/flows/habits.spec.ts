import { openFeature, setDateTimeField, skipDoubleTapInterval } from '../support/dailySteps';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp({ sample: 'minimal', startTime: '2027-01-08T08:00:00Z' });
  await app.pressButton(/^Add a habit/);
  await app.fillField('Name', 'Meds');
  await app.pressButton('Save');
  await expect(app.getByRole('checkbox', 'Meds')).not.toBeChecked();
  await app.page.clock.setSystemTime('2027-01-08T08:45:00Z');
});

async function markPastDayDone(app, dayText) {
  await app.pressButton(`${dayText}, not done`);
  await app.pressButton('Mark as done');
  await app.pressButton('Close');
}

test('acceptance 5: three days give a streak of 3, and unchecking today gives 2', async ({
  app,
}) => {
  await openFeature(app, 'Habits');
  await app.getByRole('checkbox', 'Meds').click();
  await app.pressButton(/^Meds/);
  await markPastDayDone(app, 'Wednesday 6 January');
  await markPastDayDone(app, 'Thursday 7 January');
  await app.pressButton('Back');
  await expect(app.getByRole('img', 'Streak: 3 days')).toHaveText('3');

  await app.getByRole('checkbox', 'Meds').click();

  await expect(app.getByRole('img', 'Streak: 2 days')).toHaveText('2');
});

test('restores who checked a habit and when with Undo', async ({ app }) => {
  await app.pressButton('Switch to Atlas');
  await app.getByRole('checkbox', 'Meds').click();
  await app.page.clock.fastForward('01:00:00');
  await app.pressButton('Switch to Bee');
  await app.getByRole('checkbox', 'Meds').click();
  await expect(app.getByText('Meds unchecked')).toBeVisible();

  await app.pressButton('Undo');

  await expect(app.getByText(/^Done by Atlas at 0?8:45$/)).toBeVisible();
});

test('treats a double tap as one check', async ({ app }) => {
  await app.getByRole('checkbox', 'Meds').hover();
  await app.page.clock.pauseAt('2027-01-08T08:50:00Z');

  await app.getByRole('checkbox', 'Meds').dblclick();
  await skipDoubleTapInterval(app);

  await expect(app.getByText(/^Done at 0?8:50$/)).toBeVisible();
});

test('corrects who did it and when', async ({ app }) => {
  await app.getByRole('checkbox', 'Meds').click();
  await app.pressButton(/^Meds/);
  await app.pressButton('Friday 8 January, done');

  await setDateTimeField(app, 'Time', '2027-01-08T07:30');
  await app.pressButton('Done by: Not recorded');
  await app.getByRole('radio', /Cass/).click();
  await app.pressButton('Close');
  await app.pressButton('Back');

  await expect(app.getByText(/^Done by Cass at 0?7:30$/)).toBeVisible();
});

test('restores a cleared time with Undo', async ({ app }) => {
  await app.getByRole('checkbox', 'Meds').click();
  await app.pressButton(/^Meds/);
  await app.pressButton('Friday 8 January, done');
  await app.pressButton('Clear time');
  await expect(app.getByRole('button', 'Today')).toBeVisible();

  await app.pressButton('Undo');

  await expect(app.getByRole('button', /^Today, 0?8:45$/)).toBeVisible();
});

test('shows no name or time for a past day', async ({ app }) => {
  await app.pressButton('Switch to Atlas');
  await app.pressButton(/^Meds/);
  await app.pressButton('Previous month');
  await app.pressButton('Thursday 31 December, not done');

  await app.pressButton('Mark as done');

  await expect(app.getByRole('button', 'Done by: Not recorded')).toBeVisible();
  await expect(app.getByRole('button', 'Time: Not recorded')).toBeVisible();
});

test('starts a new day at midnight', async ({ app }) => {
  await app.getByRole('checkbox', 'Meds').check();

  await app.page.clock.fastForward('15:15:00');

  await expect(app.getByRole('checkbox', 'Meds')).not.toBeChecked();
  await expect(app.getByRole('img', 'Streak: 1 day')).toBeVisible();
});

test('shows a completion from shortly before midnight on the next day', async ({ app }) => {
  await app.page.clock.setSystemTime('2027-01-08T23:50:00Z');
  await app.getByRole('checkbox', 'Meds').check();

  await app.page.clock.fastForward('20:00');

  await expect(app.getByText('Last done yesterday at 23:50')).toBeVisible();
});

test('starts a new day on return to the foreground', async ({ app }) => {
  await app.getByRole('checkbox', 'Meds').check();
  await app.setForeground(false);
  // This restarts the minute timer, so that it cannot fire before the assertion times out.
  await app.page.clock.pauseAt('2027-01-08T09:00:00Z');
  await app.page.clock.resume();
  await app.page.clock.setSystemTime('2027-01-09T07:00:00Z');

  await app.setForeground(true);

  await expect(app.getByRole('checkbox', 'Meds')).not.toBeChecked();
});

test('edits the schedule and the assignees', async ({ app }) => {
  await openFeature(app, 'Habits');
  await app.pressButton(/^Meds/);
  await app.pressButton('Edit');
  await app.getByRole('radio', 'Chosen days').click();
  await app.getByRole('checkbox', 'Sunday').click();
  await app.pressButton('Assigned to: Everyone');
  await app.getByRole('checkbox', /Bee/).click();
  await app.pressButton('Done');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await expect(app.getByRole('heading', 'Other days · 1')).toBeVisible();
  await expect(app.getByText('Every Sunday · Bee')).toBeVisible();
});

test('restores a deleted habit and its history with Undo', async ({ app }) => {
  await app.getByRole('checkbox', 'Meds').click();
  await app.pressButton(/^Meds/);
  await app.pressButton('Delete habit');
  await expect(app.getByRole('button', /^Add a habit/)).toBeVisible();

  await app.pressButton('Undo');

  await expect(app.getByRole('checkbox', 'Meds')).toBeChecked();
});

test('leaves a habit unchecked when the write fails', async ({ app }) => {
  await app.setControls({ areWritesFailing: true });

  await app.getByRole('checkbox', 'Meds').click();

  await expect(app.getByText(/Couldn’t save/)).toBeVisible();
  await expect(app.getByRole('checkbox', 'Meds')).not.toBeChecked();
});
