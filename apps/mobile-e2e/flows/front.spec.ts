import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

async function switchInSheet(app: PreviewApp, name: string) {
  await app.pressButton('Switch');
  await app.getByRole('checkbox', new RegExp(`^${name}`)).click();
  await app.pressButton(`Switch to ${name}`);
}

async function addCofronter(app: PreviewApp, name: string) {
  await app.pressButton('Co-front');
  await app.getByRole('checkbox', new RegExp(`^${name}`)).click();
  await app.pressButton(`Add ${name} to the front`);
}

async function pickSessionTime(app: PreviewApp, label: 'Start' | 'End', time: string) {
  await app.pressButton(new RegExp(`^${label}:`));
  await app.pickDateTime(time);
}

// Atlas has fronted since 14:40, and the time is 15:40.
test.beforeEach(async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await app.pressButton('Switch to Atlas');
  await app.page.clock.fastForward('01:00:00');
});

test('acceptance 2: a switch ends the previous session at the new start', async ({ app }) => {
  await switchInSheet(app, 'Bee');

  await expect(app.getByTestId('fronter-chip')).toHaveText([/Bee/]);
  await app.getByRole('link', /^Fronting now/i).click();
  await expect(app.getByTestId('open-session')).toHaveText([/BeeSince 15:40/]);
  await expect(app.getByTestId('timeline-session')).toHaveText([/Atlas.*14:40 to 15:40/]);
});

test('acceptance 3: a co-front keeps both sessions open', async ({ app }) => {
  await app.pressButton('Switch');
  await app.getByRole('checkbox', /^Bee/).click();
  await app.getByRole('switch', /^Co-front/).click();
  await app.pressButton('Add Bee to the front');

  await expect(app.getByTestId('fronter-chip')).toHaveText([/Atlas/, /Bee/]);
  await app.openTab('Front');
  await expect(app.getByTestId('open-session')).toHaveText([/Atlas/, /Bee/]);
});

test('acceptance 4: an end before the start blocks the save', async ({ app }) => {
  await app.openTab('Front');
  await app.pressButton(/^Atlas/);
  await app.pressButton('Edit session');
  await pickSessionTime(app, 'End', '2027-01-08T14:00');

  await app.pressButton('Save');

  await expect(app.getByText('The end must be after the start.')).toBeVisible();
  await app.pressButton('Cancel');
  await app.pressButton('Discard');
  await expect(app.getByTestId('session-time')).toHaveText([/14:40/, /Still fronting/]);
});

test('Undo returns the front to the session before the switch', async ({ app }) => {
  await app.pressButton('Switch to Bee');

  await app.pressButton('Undo');

  await expect(app.getByTestId('fronter-chip')).toHaveText([/Atlas/]);
  await expect(app.getByText('1 h since the last switch')).toBeVisible();
});

test('keeps a backdated switch and its note after a restart', async ({ app }) => {
  await app.pressButton('Switch');
  await app.getByRole('checkbox', /^Bee/).click();
  await app.pressButton('Start: Now');
  await app.pressButton('15 min ago');
  await app.pressButton('Add a note');
  await app.fillField('Note', 'On the bus');
  await app.pressButton('Save note');
  await app.pressButton('Switch to Bee');

  await app.restartApp();

  await app.openTab('Front');
  await expect(app.getByTestId('open-session')).toHaveText([/BeeSince 15:25.*On the bus/]);
});

test('End front ends only that session', async ({ app }) => {
  await addCofronter(app, 'Bee');
  await app.openTab('Front');

  await app.pressButton('End front for Atlas');

  await expect(app.getByTestId('open-session')).toHaveText([/Bee/]);
});

test('Clear front ends every session', async ({ app }) => {
  await addCofronter(app, 'Bee');
  await app.openTab('Front');

  await app.pressButton('Clear front');

  await expect(app.getByText('Nobody is fronting')).toBeVisible();
});

test('corrects a "Not sure" session to a member', async ({ app }) => {
  await app.pressButton('Switch to Not sure');
  await app.openTab('Front');
  await app.pressButton(/^Not sure/);
  await app.pressButton('Edit session');

  await app.pressButton('Who was fronting: Not sure');
  await app.getByRole('radio', /^Cass/).click();
  await app.pressButton('Save');

  await app.openTab('Home');
  await expect(app.getByTestId('fronter-chip')).toHaveText([/Cass/]);
});

test('adds a past session across midnight despite the overlap warning', async ({ app }) => {
  await app.openTab('Front');
  await app.pressButton('Add a past session');
  await app.pressButton(/^Who was fronting/);
  await app.getByRole('radio', /^Bee/).click();
  await pickSessionTime(app, 'Start', '2027-01-07T22:00');
  await expect(app.getByText(/^This overlaps with Atlas\./)).toBeVisible();

  await app.pressButton('Save');

  await expect(app.getByTestId('timeline-session')).toHaveText([
    /Continued until 15:40/,
    /22:00 to 15:40 the next day/,
  ]);
});

test('Undo restores a deleted session with its comment', async ({ app }) => {
  await app.openTab('Front');
  await app.pressButton(/^Atlas/);
  await app.pressButton('Add a comment');
  await app.fillField('Comment', 'Called the dentist');
  await app.pressButton('Save comment');
  await app.pressButton('Delete session');
  await expect(app.getByText('Record your first switch')).toBeVisible();

  await app.pressButton('Undo');

  await app.pressButton(/^Atlas/);
  await expect(app.getByTestId('front-comment')).toHaveText([/Atlas.*Called the dentist/]);
});

test.describe('a comment draft', () => {
  async function openCommentSheet(app: PreviewApp) {
    await app.openTab('Front');
    await app.pressButton(/^Atlas/);
    await app.pressButton('Add a comment');
  }

  test.beforeEach(async ({ app }) => {
    await openCommentSheet(app);
    await app.fillField('Comment', 'I remember');
  });

  test('is restored after a restart', async ({ app }) => {
    await app.restartApp();

    await openCommentSheet(app);
    await expect(app.getByRole('textbox', 'Comment')).toHaveValue('I remember');
  });

  test('is deleted when the comment is saved', async ({ app }) => {
    await app.pressButton('Save comment');
    await app.restartApp();

    await openCommentSheet(app);
    await expect(app.getByRole('textbox', 'Comment')).toHaveValue('');
  });
});

test('shows patterns for the last 7 days', async ({ app }) => {
  await addCofronter(app, 'Bee');
  await app.page.clock.fastForward('02:00:00');
  await app.openTab('Front');
  await app.getByRole('radio', 'Patterns').click();

  await expect(app.getByTestId('member-hours')).toHaveText([/Atlas3 h/, /Bee2 h/]);
  await expect(app.getByTestId('cofront-pair')).toHaveText([/Atlas and Bee2 h/]);
});

test('limits patterns to a custom date range', async ({ app }) => {
  await app.openTab('Front');
  await app.getByRole('radio', 'Patterns').click();

  await app.getByRole('radio', 'Custom').click();
  await app.pressButton(/^To:/);
  await app.pickDateTime('2027-01-07');

  await expect(app.getByText('No patterns for these days')).toBeVisible();
});
