import { test } from '../support/fixtures';

const MARKDOWN_BODY = `## Saturday
**Bold**, *italic*, ~~cancelled~~ and \`code\`. See [the map](https://example.org/map).

> Take it slowly.

2019. Moved here
2023. New job
      - [x] Keys
      - [ ] Badge

| Who | Brings |
| --- | --- |
| Bee | Paints |`;

async function openNotes(app, sample) {
  await app.launchApp({ sample });
  await app.openTab('More');
  await app.pressButton(/^Notes/);
}

test('notes', async ({ app }) => {
  await openNotes(app, 'typical');
  await app.captureScreen('notes-list');
  await app.fillField('Search notes', 'zzz');
  await app.captureScreen('notes-no-results');
  await app.fillField('Search notes', 'lentil');
  await app
    .getByRole('button', /^Lentil soup/)
    .first()
    .click();
  await app.captureScreen('notes-detail');
  await app.pressButton('Delete note');
  await app.captureScreen('notes-undo');
});

test('note editor', async ({ app }) => {
  await openNotes(app, 'minimal');
  await app.captureScreen('notes-empty');
  await app.pressButton('Add note');
  await app.pressButton('Save');
  await app.captureScreen('notes-editor-error');

  await app.fillField('Title', 'Dentist');
  await app.fillField('Note', 'They called at 10.');
  await app.setControls({ arePermissionsDenied: true });
  await app.pressButton(/^Reminder time/);
  await app.pickDateTime('2027-01-09T09:00');
  await app.getByRole('switch', /Hide preview/).click();
  await app.captureScreen('notes-editor-notifications-denied');
  await app.pressButton('Cancel');
  await app.captureScreen('notes-keep-draft');
  await app.pressButton('Keep draft');
  await app.captureScreen('notes-drafts');
  await app.pressButton(/^Dentist/);
  await app.captureScreen('notes-editor-draft');
});

test('a note with Markdown', async ({ app }) => {
  await openNotes(app, 'minimal');
  await app.pressButton('Add note');
  await app.fillField('Title', 'Plans');
  await app.fillField('Note', MARKDOWN_BODY);
  await app.pressButton('Save');
  await app.pressButton(/^Plans/);
  await app.captureScreen('notes-markdown');
  await app.getByRole('link', 'the map').click();
  await app.captureScreen('notes-markdown-link');
  await app.pressButton('Cancel');

  await app.openTab('Home');
  await app.pressButton(/^Plans/);
  await app.pressButton('Delete note');
  await app.openTab('More');
  await app.captureScreen('notes-deleted');
});

test('notes with extreme data', async ({ app }) => {
  await openNotes(app, 'extreme');
  await app.captureScreen('notes-extreme');
  await app
    .getByRole('button', /^Alexandrina/)
    .first()
    .click();
  await app.captureScreen('notes-extreme-detail');
});
