import { test } from '../support/fixtures';

test('Home and the summary', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await app.captureScreen('home');
  await app.pressButton(/^Welcome back, Juno/);
  await app.captureScreen('activity-summary');
  await app.pressButton('I’m caught up');

  await app.openTab('Front');
  await app.pressButton('Clear front');
  await app.page.clock.fastForward('25:00');
  await app.openTab('Home');
  await app.captureScreen('home-nobody-fronting');

  await app.pressButton('Choose who’s fronting');
  await app.fillField('Search members', 'Willow');
  await app.getByRole('checkbox', /^Willow/).click();
  await app.pressButton('Switch to Willow');
  await app.pressButton(/^Welcome back, Willow/);
  await app.page.clock.fastForward('00:10');
  await app.captureScreen('activity-summary-long-absence');
});

test('Home without members', async ({ app }) => {
  await app.launchApp({ sample: 'empty' });
  await app.captureScreen('home-no-members');
});

test('Home around the first switch', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await app.captureScreen('home-no-sessions');
  await app.pressButton('Switch to Atlas');
  await app.captureScreen('home-first-switch');

  await app.page.clock.fastForward('30:00');
  await app.openTab('Members');
  await app.pressButton(/^Bee/);
  await app.pressButton(/^While you were away/);
  await app.captureScreen('activity-summary-never-fronted');
  await app.pressButton('Back');
  await app.pressButton(/^Front history/);
  await app.captureScreen('front-member-history-empty');
});

test('Home with extreme content', async ({ app }) => {
  await app.launchApp({ sample: 'extreme' });
  await app.captureScreen('home-extreme');
  await app.pressButton('Switch to Bee');
  await app.pressButton(/^Welcome back, Bee/);
  await app.page.clock.fastForward('00:10');
  await app.captureScreen('activity-summary-extreme');
});
