import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.pressButton('Get started');
});

test('keeps the system name and the first member after a restart', async ({ app }) => {
  await app.fillField('System name', 'The Orchard');
  await app.pressButton('Continue');
  await app.fillField('Name', 'Wren');
  await app.pressButton('Add and finish');
  await expect(app.getByRole('heading', 'The Orchard')).toBeVisible();

  await app.restartApp();

  await expect(app.getByRole('heading', 'The Orchard')).toBeVisible();
  await app.openTab('Members');
  await expect(app.getByText('Wren')).toBeVisible();
});

test('asks for a system name before it continues', async ({ app }) => {
  await app.pressButton('Continue');

  await expect(app.getByText('Enter a name. You can change it any time.')).toBeVisible();
});

test('shows a failed write and keeps the input', async ({ app }) => {
  await app.fillField('System name', 'The Orchard');
  await app.setControls({ areWritesFailing: true });

  await app.pressButton('Continue');

  await expect(app.getByText(/Couldn’t save/)).toBeVisible();
  await expect(app.getByRole('textbox', 'System name')).toHaveValue('The Orchard');
});
