import { expect, test } from '../support/fixtures';

test('welcomes a returning member with a note until they are caught up', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await app.pressButton('Switch to Bee');
  await app.page.clock.fastForward('10:00');
  await app.pressButton('Switch to Atlas');
  await app.openTab('Members');
  await app.pressButton(/^Bee/);
  await app.pressButton('Leave a note');
  await app.fillField('Title', 'Keys are in the bowl');
  await app.pressButton('Save');
  await app.openTab('Home');
  await app.page.clock.fastForward('02:00:00');

  await app.pressButton('Switch to Bee');
  await app.pressButton(/^Welcome back, Bee/);

  await expect(app.getByText('Today, 14:50 to 16:50 · 2 h')).toBeVisible();
  await expect(app.getByRole('img', 'Who was out: Atlas for 2 h')).toBeVisible();
  await expect(app.getByRole('button', /^Keys are in the bowl.*From Atlas/)).toBeVisible();

  await app.pressButton('I’m caught up');

  await expect(app.getByTestId('front-card')).toBeVisible();
  await expect(app.getByRole('button', /^Welcome back/)).toHaveCount(0);
});

test('opens the record behind each row of the summary', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await app.pressButton(/^Welcome back, Juno/);

  for (const title of [
    'Dentist moved to Thursday',
    'Studio morning',
    'What should we do on Saturday',
    'Morning meds',
  ]) {
    await app.pressButton(new RegExp(`^${title}`));
    await expect(app.getByRole('heading', new RegExp(`^${title}`))).toBeVisible();
    await app.pressButton('Back');
  }
  await app.pressButton(/messages in System/);
  await expect(app.getByText(/^Dentist called/).first()).toBeVisible();
});

test('opens the summary of an absent member from their profile', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await app.openTab('Members');
  await app.pressButton(/^Atlas/);

  await app.pressButton(/^While you were away/);

  await expect(app.getByRole('heading', 'While Atlas was away')).toBeVisible();
  await expect(app.getByText(/^Today, 11:02 to now/)).toBeVisible();
  await expect(app.getByRole('button', 'I’m caught up')).toHaveCount(0);
});
