import { expect, test } from '../support/fixtures';

async function openNotes(app) {
  await app.openTab('More');
  await app.pressButton(/^Notes/);
}

async function fillNewNote(app, title, body) {
  await app.pressButton('Add note');
  await app.fillField('Title', title);
  await app.fillField('Note', body);
}

async function setReminder(app, localTime) {
  await app.pressButton(/^Reminder time/);
  await app.pickDateTime(localTime);
}

function countScheduledReminders(app) {
  return app.page.evaluate(() => window.coveyPreview.reminders.remindersByNoteId.size);
}

test.beforeEach(async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openNotes(app);
  await fillNewNote(app, 'Dentist', 'Moved to Thursday');
});

test('filters notes by the member they are for', async ({ app }) => {
  await app.pressButton('Save');
  await app.getByRole('radio', 'Atlas').click();
  await fillNewNote(app, 'Parcel', 'At number 12');
  await app.pressButton('Save');

  await expect(app.getByText('Parcel')).toBeVisible();
  await expect(app.getByText('Dentist')).toBeHidden();
});

test('finds a note by a word in its body', async ({ app }) => {
  await app.pressButton('Save');
  await fillNewNote(app, 'Parcel', 'At number 12');
  await app.pressButton('Save');

  await app.fillField('Search notes', 'THURS');

  await expect(app.getByText('Parcel')).toBeHidden();
  await expect(app.getByText('Dentist')).toBeVisible();
});

test('shows when a note was edited', async ({ app }) => {
  await app.pressButton('Save');
  await app.pressButton(/^Dentist/);
  await app.pressButton('Edit');
  await app.fillField('Note', 'Moved to Friday');

  await app.pressButton('Save');

  await expect(app.getByText(/^Edited · Today/)).toBeVisible();
});

test('lists only the title of a note with a hidden preview', async ({ app }) => {
  await app.getByRole('switch', /Hide preview/).click();
  await app.pressButton('Save');

  await expect(app.getByRole('button', /^Dentist/)).toBeVisible();
  await expect(app.page.getByText('Moved to Thursday')).toHaveCount(0);
});

test('clears the error for an empty note once it has a body', async ({ app }) => {
  await app.fillField('Title', '');
  await app.fillField('Note', '');
  await app.pressButton('Save');
  await expect(app.getByText('Add a title or some text.')).toBeVisible();

  await app.fillField('Note', 'Moved to Friday');

  await expect(app.getByText('Add a title or some text.')).toBeHidden();
});

test('keeps an unsaved note across a restart', async ({ app }) => {
  await app.restartApp();
  await app.pressButton(/^Dentist/);

  await expect(app.getByRole('textbox', 'Note')).toHaveValue('Moved to Thursday');
});

test('leaves no draft once a kept draft is saved', async ({ app }) => {
  await app.pressButton('Cancel');
  await app.pressButton('Keep draft');
  await app.pressButton(/^Dentist/);
  await app.fillField('Note', 'Moved to Friday');
  await app.pressButton('Save');
  await app.restartApp();

  await expect(app.getByRole('button', /^Dentist/)).toHaveCount(1);
  await expect(app.getByText(/Unsaved notes/)).toBeHidden();
});

test('keeps a restored draft when later changes to it are discarded', async ({ app }) => {
  await app.pressButton('Cancel');
  await app.pressButton('Keep draft');
  await app.pressButton(/^Dentist/);
  await app.fillField('Note', 'Moved to Friday');
  await app.pressButton('Cancel');

  await app.pressButton('Discard changes');
  await app.pressButton(/^Dentist/);

  await expect(app.getByRole('textbox', 'Note')).toHaveValue('Moved to Thursday');
});

test('warns that saving the draft of a deleted note restores the note', async ({ app }) => {
  await app.pressButton('Save');
  await app.pressButton(/^Dentist/);
  await app.pressButton('Edit');
  await app.fillField('Note', 'Moved to Friday');
  await app.pressButton('Cancel');
  await app.pressButton('Keep draft');
  await app.pressButton('Delete note');

  await app.pressButton(/^Dentist/);

  await expect(app.getByText(/^This note was deleted. Saving restores it/)).toBeVisible();
});

test('opens the note of a reminder that fires', async ({ app }) => {
  await setReminder(app, '2027-01-08T15:30');
  await app.pressButton('Save');
  await expect.poll(() => countScheduledReminders(app)).toBe(1);

  await app.page.clock.fastForward('51:00');
  await app.pressButton(/^Notification: Reminder/);

  await expect(app.getByRole('heading', 'Dentist')).toBeVisible();
});

test('cancels the reminder of a deleted note', async ({ app }) => {
  await setReminder(app, '2027-01-08T15:30');
  await app.pressButton('Save');
  await expect.poll(() => countScheduledReminders(app)).toBe(1);

  await app.pressButton(/^Dentist/);
  await app.pressButton('Delete note');

  await expect.poll(() => countScheduledReminders(app)).toBe(0);
});

test('saves a reminder without an alert when notifications are denied', async ({ app }) => {
  await app.setControls({ arePermissionsDenied: true });
  await setReminder(app, '2027-01-08T15:30');
  await expect(app.getByText(/there will be no alert/)).toBeVisible();

  await app.pressButton('Save');

  await expect(app.getByRole('button', /^Dentist.*Today, 15:30/)).toBeVisible();
});

test('renders Markdown without loading images or HTML', async ({ app }) => {
  await app.fillField('Note', '## Plan\n\n![map](http://localhost/map.png) <img src="tag.png">');
  await app.pressButton('Save');
  await app.pressButton(/^Dentist/);

  await expect(app.getByRole('heading', 'Plan')).toBeVisible();
  await expect(app.getByText('Image: map <img src="tag.png">')).toBeVisible();
  await expect(app.page.locator('img')).toHaveCount(0);
});
