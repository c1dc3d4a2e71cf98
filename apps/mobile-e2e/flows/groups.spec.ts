import { expect, test } from '../support/fixtures';
import { getGroupRow, getMemberCard, openOrganizeItem } from '../support/memberSteps';
import type { PreviewApp } from '../support/PreviewApp';

async function saveAndOpenGroup(app: PreviewApp, name: string) {
  await app.fillField('Name', name);
  await app.pressButton('Save');
  await getGroupRow(app, name).click();
}

test.beforeEach(async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await app.openTab('Members');
  await openOrganizeItem(app, 'Groups');
  await app.pressButton('Add group');
  await saveAndOpenGroup(app, 'Makers');
  await app.pressButton('Add subgroup');
  await saveAndOpenGroup(app, 'Kitchen');
});

test('filters members by a group, its subgroups included', async ({ app }) => {
  await app.pressButton('Choose members');
  await app.getByRole('checkbox', /^Bee/).click();
  await app.pressButton('Done');

  await app.openTab('Members');
  await app.getByRole('radio', 'Makers').click();

  await expect(app.getByTestId('member-card')).toHaveText([/Bee/]);
});

test('asks before it discards a changed selection in the member picker', async ({ app }) => {
  await app.pressButton('Choose members');
  await app.getByRole('checkbox', /^Bee/).click();

  await app.getByRole('button', 'Dismiss').click({ position: { x: 20, y: 20 } });
  await app.pressButton('Keep editing');

  await expect(app.getByRole('checkbox', /^Bee/)).toBeChecked();
});

test('undoes a change to the members of a group', async ({ app }) => {
  await app.pressButton('Choose members');
  await app.getByRole('checkbox', /^Bee/).click();
  await app.pressButton('Done');
  await expect(getMemberCard(app, 'Bee')).toBeVisible();

  await app.pressButton('Undo');

  await expect(app.getByRole('heading', 'No one here yet')).toBeVisible();
});

test('creates a member from inside the member picker', async ({ app }) => {
  await app.pressButton('Choose members');
  await app.fillField('Search members', 'Fox');

  await app.pressButton('Add member');
  await app.pressButton('Add');
  await app.pressButton('Done');

  await expect(getMemberCard(app, 'Fox')).toBeVisible();
});

test('offers no subgroup at the third level', async ({ app }) => {
  await app.pressButton('Add subgroup');
  await saveAndOpenGroup(app, 'Baking');

  await expect(app.getByText('In Makers › Kitchen')).toBeVisible();
  await expect(app.getByRole('button', 'Add subgroup')).toHaveCount(0);
});

test('refuses to move a group into its own subgroup', async ({ app }) => {
  await app.pressButton('Back');
  await app.pressButton('Edit');

  await app.pressButton(/^Inside/);

  await expect(app.getByRole('radio', /^Kitchen/)).toBeDisabled();
});

test('keeps the subgroup of a deleted group, and restores the tree on Undo', async ({ app }) => {
  await app.pressButton('Back');
  await app.pressButton('Edit');
  await app.pressButton(/^Delete group/);
  await expect(app.getByTestId('group-row')).toHaveText([/Kitchen/]);

  await app.pressButton('Undo');

  await expect(getGroupRow(app, 'Makers')).toContainText('1 subgroup');
});
