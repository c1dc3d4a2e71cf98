import { fillLunchPoll, openFeature, submitVote } from '../support/dailySteps';
import { test } from '../support/fixtures';

test('polls', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await openFeature(app, 'Polls');
  await app.captureScreen('polls-open');

  await app.pressButton(/^What should we do/);
  await app.captureScreen('polls-ballot');
  await app.pressButton('Choose who’s voting');
  await app.captureScreen('polls-voter-picker');
  await app.getByRole('dialog').getByRole('radio', { name: /^Wren/ }).click();
  await app.getByRole('button', 'Change Wren’s vote').waitFor();
  await app.captureScreen('polls-results');
  await app.pressButton('Change Wren’s vote');
  await app.captureScreen('polls-change-vote');
  await app.pressButton('Poll actions');
  await app.captureScreen('polls-menu');
  await app.pressButton(/^Close poll now/);
  await app.getByText('Poll closed').waitFor();
  await app.captureScreen('polls-closed-results');

  await app.pressButton('Back');
  await app.getByRole('radio', 'Closed').click();
  await app.captureScreen('polls-closed');
});

test('first poll', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openFeature(app, 'Polls');
  await app.captureScreen('polls-empty');
  await app.getByRole('radio', 'Closed').click();
  await app.captureScreen('polls-closed-empty');

  await fillLunchPoll(app);
  await app.getByRole('switch', /^Multiple choice/).click();
  await app.getByRole('switch', /^Anonymous/).click();
  await app.pressButton('In 1 day');
  await app.captureScreen('polls-form');
  await app.pressButton('Add option');
  await app.fillField('Option 3', 'soup');
  await app.pressButton('Save');
  await app.captureScreen('polls-form-error');
  await app.fillField('Option 3', 'Stew');
  await app.pressButton('Save');

  await app.pressButton(/^Lunch\?/);
  await app.captureScreen('polls-anonymous-ballot');
  await submitVote(app, 'Atlas', ['Soup', 'Stew']);
  await app.captureScreen('polls-anonymous-results');
});

test('extreme polls', async ({ app }) => {
  await app.launchApp({ sample: 'extreme' });
  await openFeature(app, 'Polls');
  await app.captureScreen('polls-extreme');

  await app
    .getByRole('button', /^Alexandrina/)
    .nth(2)
    .click();
  await app.pressButton('Choose who’s voting');
  await app.getByRole('radio', /^Alexandrina.*she\/her/).click();
  await app.getByRole('radiogroup', 'Options').getByRole('radio').first().click();
  await app.captureScreen('polls-ballot-extreme');
  await app.pressButton(/^Vote as/);
  await app.captureScreen('polls-results-extreme');
});
