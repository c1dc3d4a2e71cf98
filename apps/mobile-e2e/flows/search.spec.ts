import { expect, test } from '../support/fixtures';
import { getMemberCard } from '../support/memberSteps';

test.beforeEach(async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
});

test('highlights a match in its original spelling and opens the record', async ({ app }) => {
  await app.pressButton('Search');
  await app.fillField('Search everything', 'ZOE');
  await expect(app.getByTestId('search-match')).toHaveText('Zoë');

  await app.getByTestId('search-result').click();

  await expect(app.getByRole('heading', 'Zoë')).toBeVisible();
});

test('opens a note and a message from grouped results', async ({ app }) => {
  await app.pressButton('Search');
  await app.fillField('Search everything', 'dentist');

  await app.pressButton(/^Dentist moved to Thursday/);
  await expect(app.getByRole('heading', 'Dentist moved to Thursday')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/^Dentist called/);

  await expect(app.getByText('Lunch is in the fridge for whoever’s out next.')).toBeVisible();
});

test('lists more results of one group', async ({ app }) => {
  await app.pressButton('Search');
  await app.fillField('Search everything', 'kingfisher');
  await expect(app.getByTestId('search-result')).toHaveCount(3);

  await app.pressButton('See all messages');

  await expect(app.getByTestId('search-result').nth(5)).toBeVisible();
});

test('does not match the body of a note with a hidden preview', async ({ app }) => {
  await app.pressButton('Search');

  await app.fillField('Search everything', 'paintbrushes');

  await expect(app.getByRole('heading', 'No matches')).toBeVisible();
});

test('reports an excluded channel when none of its members fronts', async ({ app }) => {
  await app.openTab('Members');
  await getMemberCard(app, 'Atlas').click();
  await app.pressButton('Switch to Atlas');
  await app.openTab('Home');
  await app.pressButton('Search');

  await app.fillField('Search everything', 'kingfisher');

  await expect(app.getByText(/^Left out: 1 channel/)).toBeVisible();
});

test('searches only the messages of the open channel', async ({ app }) => {
  await app.openTab('Chat');
  await app.pressButton(/^System/);
  await app.pressButton(/^Search/);

  await app.fillField('Search this channel', 'dentist');

  await expect(app.getByTestId('search-result')).toHaveText([/Dentist called/]);
  await app.getByTestId('search-result').click();
  await expect(app.getByText('Lunch is in the fridge for whoever’s out next.')).toBeVisible();
});
