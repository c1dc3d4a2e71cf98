import { expect, test } from '../support/fixtures';
import { getMemberCard, openMemberEditor, openOrganizeItem } from '../support/memberSteps';

test.beforeEach(async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await app.openTab('Members');
});

test('keeps a new member with a role, a description and a photo after a restart', async ({
  app,
}) => {
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await app.page.screenshot() };
  await app.pressButton('New member');
  await app.fillField('Name', 'Wren');
  await app.fillField('Description', 'Keeps the **plants** alive.');
  await app.pressButton('Add a role');
  await app.fillField('Role', 'Host');
  await app.pressButton('Add role');
  await app.pressButton('Photo');
  await app.pickFile(photo, () => app.pressButton('Choose a photo'));
  await expect(app.page.locator('img')).toBeVisible();
  await app.pressButton('Save');
  await expect(getMemberCard(app, 'Wren')).toContainText('Host');

  await app.restartApp();

  await app.openTab('Members');
  await expect(getMemberCard(app, 'Wren').locator('img')).toBeVisible();
  await getMemberCard(app, 'Wren').click();
  await expect(app.getByText('Keeps the plants alive.')).toBeVisible();
});

test('finds a renamed member by plain letters', async ({ app }) => {
  await openMemberEditor(app, 'Cass');
  await app.fillField('Name', '𝓩𝓸ë');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await app.fillField('Search members', 'zoe');

  await expect(app.getByTestId('member-card')).toHaveText([/𝓩𝓸ë/]);
});

test('archives a fronter who is deleted with history kept, and unarchives them', async ({
  app,
}) => {
  await getMemberCard(app, 'Atlas').click();
  await app.pressButton('Switch to Atlas');
  await app.pressButton('Edit');
  await app.pressButton('Delete');
  await app.pressButton(/^Keep history/);
  await app.pressButton('Back');
  await expect(app.getByRole('heading', 'Everyone · 2')).toBeVisible();

  await openOrganizeItem(app, 'Archived');
  await getMemberCard(app, 'Atlas').click();
  await app.pressButton('Unarchive');

  await expect(app.getByRole('button', 'Switch to Atlas')).toBeVisible();
});

test('returns to the list after a deletion and undoes it there', async ({ app }) => {
  await openMemberEditor(app, 'Bee');
  await app.pressButton('Delete');
  await app.pressButton(/^Delete profile/);
  await expect(app.getByRole('heading', 'Everyone · 2')).toBeVisible();

  await app.pressButton('Undo');

  await expect(getMemberCard(app, 'Bee')).toBeVisible();
});

test('adds a custom front that can front and is not counted as a member', async ({ app }) => {
  await openOrganizeItem(app, 'Custom fronts');
  await app.pressButton('Add custom front');
  await app.fillField('Name', 'Blurry');
  await app.pressButton('Save');

  await getMemberCard(app, 'Blurry').click();
  await app.pressButton('Switch to Blurry');

  await expect(app.getByText('Switched to Blurry')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect(app.getByRole('heading', 'Everyone · 3')).toBeVisible();
});
