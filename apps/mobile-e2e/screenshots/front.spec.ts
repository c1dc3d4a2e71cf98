import { LONG_NAME } from '@covey/dev/sample-data/sampleExtremes';
import { test } from '../support/fixtures';

test('the switch sheet', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await app.pressButton('Switch');
  await app.captureScreen('front-switch-no-selection');
  await app.getByRole('checkbox', /^Atlas/).click();
  await app.captureScreen('front-switch');

  await app.pressButton('Add a note');
  await app.fillField('Note', 'At the pharmacy, second in the queue.');
  await app.captureScreen('front-switch-note');
  await app.pressButton('Save note');

  await app.pressButton('Start: Now');
  await app.captureScreen('front-switch-start');
  await app.pressButton('1 h ago');
  await app.getByRole('alert').waitFor();
  await app.captureScreen('front-switch-error');

  await app.getByRole('switch', /^Co-front/).click();
  await app.pressButton('Add Atlas to the front');
  await app.captureScreen('front-switch-undo');
});

test('the timeline and a session', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await app.openTab('Front');
  await app.captureScreen('front-timeline');

  await app.pressButton(/heron sketch/);
  await app.captureScreen('front-session');
  await app.getByRole('button', 'Comment options').first().click();
  await app.captureScreen('front-comment-menu');
  await app.pressButton('Edit comment');
  await app.fillField('Comment', 'It’s lovely. It’s drying on the shelf.');
  await app.captureScreen('front-comment');
  await app.pressButton('Save comment');

  await app.pressButton('Edit session');
  await app.pressButton(/^End:/);
  await app.pickDateTime('2027-01-08T10:00');
  await app.captureScreen('front-session-form-error');
  await app.pressButton(/^End:/);
  await app.pickDateTime('2027-01-08T13:00');
  await app.captureScreen('front-session-form-overlap');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await app.pressButton('Go to a date');
  await app.pickDateTime('2026-12-25');
  await app.captureScreen('front-timeline-past-date');
  await app.pressButton('Add a past session');
  await app.captureScreen('front-session-form-new');
});

test('patterns', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await app.openTab('Front');
  await app.getByRole('radio', 'Patterns').click();
  await app.captureScreen('front-patterns');
  await app.getByRole('radio', 'Year').click();
  await app.captureScreen('front-patterns-year');
  await app.getByRole('radio', '30 days').click();
  await app.getByText('Evening').scrollIntoViewIfNeeded();
  await app.captureScreen('front-patterns-time-of-day');
  await app.getByRole('radio', 'Custom').click();
  await app.getByTestId('cofront-pair').last().scrollIntoViewIfNeeded();
  await app.captureScreen('front-patterns-custom');

  await app.pressButton('See all pairs');
  await app.captureScreen('front-pairs');
  await app.pressButton('Back');
  await app.pressButton('See all hours');
  await app.captureScreen('front-hours');
  await app.pressButton(/^Juno/);
  await app.captureScreen('front-member-history');
});

test('without sessions', async ({ app }) => {
  await app.launchApp({ sample: 'empty' });
  await app.openTab('Front');
  await app.getByRole('radio', 'Patterns').click();
  await app.captureScreen('front-patterns-empty');
  await app.getByRole('radio', 'Timeline').click();
  await app.captureScreen('front-timeline-empty');
  await app.pressButton('Choose who’s fronting');
  await app.captureScreen('front-switch-no-members');
});

test('with extreme content', async ({ app }) => {
  await app.launchApp({ sample: 'extreme' });
  await app.openTab('Front');
  await app.captureScreen('front-timeline-extreme');
  await app
    .getByRole('button', new RegExp(`^${LONG_NAME}`))
    .first()
    .click();
  await app.captureScreen('front-session-extreme');
  await app.pressButton('Back');
  await app.pressButton('Clear front');
  await app.captureScreen('front-timeline-cleared');
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('Home, the timeline and patterns', async ({ app }) => {
    await app.launchApp({ sample: 'typical' });
    await app.captureScreen('home-12-hour');
    await app.openTab('Front');
    await app.captureScreen('front-timeline-12-hour');
    await app.getByRole('radio', 'Patterns').click();
    await app.getByRole('img', /^Switches by hour/).scrollIntoViewIfNeeded();
    await app.captureScreen('front-patterns-12-hour');
  });
});
