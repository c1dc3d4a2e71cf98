import { expect, test } from '../support/fixtures';
import { openMemberEditor } from '../support/memberSteps';
import type { PreviewApp } from '../support/PreviewApp';

async function addField(app: PreviewApp, label: string, typeLabel: string) {
  await app.pressButton('Add a field');
  await app.fillField('Field name', label);
  await app.getByRole('combobox', 'Type').selectOption({ label: typeLabel });
  await app.pressButton('Add field');
}

test.beforeEach(async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await app.openTab('Members');
  await openMemberEditor(app, 'Atlas');
});

test('saves a text, a negative number with a decimal comma and a toggle', async ({ app }) => {
  await addField(app, 'Song', 'Text');
  await addField(app, 'Glasses', 'Number');
  await addField(app, 'Can drive', 'Yes or no');

  await app.pressButton(/^Song/);
  await app.fillField('Text', 'Blackbird');
  await app.pressButton('Done');
  await app.pressButton(/^Glasses/);
  await app.fillField('Number', '-1,75');
  await app.pressButton('Done');
  await app.getByRole('switch', 'Can drive').click();
  await app.pressButton('Save');

  await expect(app.getByText('Yes')).toBeVisible();
  await expect(app.getByText('Blackbird')).toBeVisible();
  await expect(app.getByText('-1.75')).toBeVisible();
});

test('renames, reorders and deletes fields', async ({ app }) => {
  await addField(app, 'Song', 'Text');
  await addField(app, 'Age', 'Number');
  await app.pressButton('Manage fields');

  await app.pressButton('Move Age up');
  await expect(app.getByRole('button', 'Move Age up')).toBeDisabled();
  await app.pressButton(/^Song/);
  await app.pressButton('Rename');
  await app.fillField('Field name', 'Theme song');
  await app.pressButton('Save');
  await app.pressButton(/^Age/);
  await app.pressButton(/^Delete/);

  await expect(app.getByTestId('custom-field')).toHaveText([/Theme song/]);
});

for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('shows a date as the day that was picked', async ({ app }) => {
      await addField(app, 'Here since', 'Date');

      await app.pressButton(/^Here since/);
      await app.pickDateTime('2019-03-12');
      await app.pressButton('Save');

      await expect(app.getByText('12 March 2019')).toBeVisible();
    });
  });
}
