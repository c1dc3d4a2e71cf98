import { test } from '../support/fixtures';
import { getMemberCard } from '../support/memberSteps';

test('search: everything', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await app.openTab('Members');
  await getMemberCard(app, 'Juno').click();
  await app.pressButton('End front');
  await app.openTab('Home');
  await app.pressButton('Search');
  await app.captureScreen('search-prompt');
  await app.fillField('Search everything', 'walk');
  await app.captureScreen('search-results');
  await app.fillField('Search everything', 'thank');
  await app.pressButton('See all messages');
  await app.captureScreen('search-one-group');
  await app.fillField('Search everything', 'birthday');
  await app.captureScreen('search-hidden-preview');
  await app.fillField('Search everything', 'xylophone');
  await app.captureScreen('search-no-results');
});

test('search: one channel', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await app.openTab('Chat');
  await app.pressButton(/^System/);
  await app.pressButton(/^Search/);
  await app.captureScreen('search-channel-prompt');
  await app.fillField('Search this channel', 'library');
  await app.captureScreen('search-channel-results');
});

test('search: extreme content', async ({ app }) => {
  await app.launchApp({ sample: 'extreme' });
  await app.pressButton('Search');
  await app.fillField('Search everything', 'corridor');
  await app.captureScreen('search-extreme');
});
