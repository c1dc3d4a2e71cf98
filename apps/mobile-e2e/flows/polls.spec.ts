import { fillLunchPoll, openFeature, setDateTimeField, submitVote } from '../support/dailySteps';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openFeature(app, 'Polls');
  await fillLunchPoll(app);
});

async function saveAndOpenPoll(app) {
  await app.pressButton('Save');
  await app.pressButton(/^Lunch\?/);
}

async function runPollAction(app, title) {
  await app.pressButton('Poll actions');
  await app.pressButton(new RegExp(`^${title}`));
}

test('acceptance 6: an anonymous poll shows only counts, and a second vote replaces the first', async ({
  app,
}) => {
  await app.getByRole('switch', /^Anonymous/).click();
  await saveAndOpenPoll(app);

  await submitVote(app, 'Atlas', ['Soup']);
  await expect(app.getByRole('listitem')).toHaveText(['Soup1 vote · 100%', 'Rice0 votes · 0%']);
  await expect(app.getByText(/Atlas/)).toHaveCount(0);

  await app.pressButton('Add or change a vote');
  await app.getByRole('radio', 'Atlas').click();
  await expect(app.getByRole('radio', 'Soup')).not.toBeChecked();
  await submitVote(app, 'Atlas', ['Rice']);
  await expect(app.getByRole('listitem')).toHaveText(['Soup0 votes · 0%', 'Rice1 vote · 100%']);
});

test('acceptance 7: a poll moves to Closed at its expiry, and voting is disabled', async ({
  app,
}) => {
  await setDateTimeField(app, 'Closing time', '2027-01-08T15:01');
  await app.page.clock.setSystemTime('2027-01-08T15:00:00Z');
  await app.pressButton('Save');
  await expect(app.getByRole('button', /^Lunch\?/)).toBeVisible();

  await app.page.clock.fastForward('01:00');

  await expect(app.getByRole('heading', 'No open polls')).toBeVisible();
  await app.getByRole('radio', 'Closed').click();
  await app.pressButton(/^Lunch\?/);
  await expect(app.getByRole('heading', 'Results · No votes')).toBeVisible();
  await expect(app.getByRole('radio')).toHaveCount(0);
  await expect(app.getByRole('button', /vot/i)).toHaveCount(0);
});

test('closes on screen between two full minutes', async ({ app }) => {
  await app.getByRole('button', 'In 1 hour').hover();
  await app.page.clock.pauseAt('2027-01-08T15:00:30Z');
  await app.pressButton('In 1 hour');
  await app.page.clock.resume();
  await saveAndOpenPoll(app);
  await app.page.clock.pauseAt('2027-01-08T16:00:01Z');
  await app.page.clock.resume();
  await expect(app.getByText('Closes within a minute')).toBeVisible();

  await app.page.clock.pauseAt('2027-01-08T16:00:29Z');
  await app.page.clock.resume();

  await expect(app.getByText('Closed just now')).toBeVisible();
});

test('names the voters of a multiple-choice poll', async ({ app }) => {
  await app.getByRole('switch', /^Multiple choice/).click();
  await saveAndOpenPoll(app);

  await submitVote(app, 'Atlas', ['Soup', 'Rice']);
  await submitVote(app, 'Bee', ['Soup']);

  await expect(app.getByRole('listitem')).toHaveText([
    /^Soup2 votes · 100%.*Atlas, Bee$/,
    /^Rice1 vote · 50%.*Atlas$/,
  ]);
});

test('changes a named vote, starting from the stored choice', async ({ app }) => {
  await saveAndOpenPoll(app);
  await submitVote(app, 'Atlas', ['Soup']);

  await app.pressButton('Change Atlas’s vote');
  await expect(app.getByRole('radio', 'Soup')).toBeChecked();
  await submitVote(app, 'Atlas', ['Rice']);

  await expect(app.getByRole('listitem')).toHaveText([/^Soup0 votes/, /^Rice1 vote.*Atlas$/]);
});

test('deselects the voter and hides the results after the screen is left', async ({ app }) => {
  await saveAndOpenPoll(app);
  await submitVote(app, 'Atlas', ['Soup']);

  await app.openTab('Home');
  await app.openTab('More');

  await expect(app.getByRole('radio', 'Atlas')).not.toBeChecked();
  await expect(app.getByRole('listitem')).toHaveCount(0);
});

test('discards a draft when the app is backgrounded with the voter picker open', async ({
  app,
}) => {
  await saveAndOpenPoll(app);
  await app.getByRole('radio', 'Soup').click();
  await app.pressButton('Choose who’s voting');

  await app.setForeground(false);
  await app.setForeground(true);
  await app.getByRole('dialog').getByRole('radio', { name: /^Bee/ }).click();

  await expect(app.getByRole('button', 'Vote as Bee')).toBeDisabled();
});

test('edits a poll until it has a vote', async ({ app }) => {
  await saveAndOpenPoll(app);
  await runPollAction(app, 'Edit poll');
  await app.pressButton('Add option');
  await app.fillField('Option 3', 'Stew');
  await app.pressButton('Remove option 1');
  await app.pressButton('Save');
  await submitVote(app, 'Atlas', ['Stew']);
  await expect(app.getByRole('listitem')).toHaveText([/^Rice/, /^Stew/]);

  await app.pressButton('Poll actions');

  await expect(app.getByRole('button', /^Edit poll/)).toBeDisabled();
});

test('closes a poll early and lists its outcome', async ({ app }) => {
  await saveAndOpenPoll(app);
  await submitVote(app, 'Atlas', ['Rice']);

  await runPollAction(app, 'Close poll now');

  await app.pressButton('Back');
  await app.getByRole('radio', 'Closed').click();
  await expect(app.getByRole('button', /^Lunch\? Rice Closed/)).toBeVisible();
});

test('restores a deleted poll and its votes with Undo', async ({ app }) => {
  await saveAndOpenPoll(app);
  await submitVote(app, 'Atlas', ['Rice']);
  await runPollAction(app, 'Delete poll');
  await expect(app.getByRole('heading', 'No open polls')).toBeVisible();

  await app.pressButton('Undo');

  await expect(app.getByRole('button', 'Lunch? Open 1 vote')).toBeVisible();
});
