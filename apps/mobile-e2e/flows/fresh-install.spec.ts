import { expect, test } from '../support/fixtures';

const EMPTY_LISTS = [
  { tab: 'Members', buttons: [], prompt: 'Add your first member' },
  {
    tab: 'Members',
    buttons: ['Organize', /^Groups/],
    screenCount: 1,
    prompt: 'Add your first group',
  },
  { tab: 'Front', buttons: [], prompt: 'Record your first switch' },
  { tab: 'Chat', buttons: [/^System/], prompt: 'No messages yet' },
  { tab: 'More', buttons: [/^Notes/], prompt: 'Write your first note' },
  { tab: 'More', buttons: [/^Habits/], prompt: 'No habits yet' },
  { tab: 'More', buttons: [/^Sleep/], prompt: 'No sleep logged yet' },
  { tab: 'More', buttons: [/^Polls/], prompt: 'No open polls' },
  { tab: 'More', buttons: ['Settings', 'Recently deleted'], prompt: 'Nothing to restore' },
];

test('acceptance 1: a fresh install has empty lists and makes no request', async ({
  app,
  page,
  baseURL,
}) => {
  const requestedHosts = new Set();
  page.on('request', (request) => requestedHosts.add(new URL(request.url()).host));
  page.on('websocket', (socket) => requestedHosts.add(new URL(socket.url()).host));

  await app.launchApp({ relayUrl: 'http://localhost:3000' });
  await app.pressButton('Get started');
  await app.fillField('System name', 'The Orchard');
  await app.pressButton('Continue');
  await app.pressButton('Skip for now');

  for (const { tab, buttons, screenCount = buttons.length, prompt } of EMPTY_LISTS) {
    await app.openTab(tab);
    for (const name of buttons) await app.pressButton(name);
    await expect(app.getByRole('heading', prompt)).toBeVisible();
    for (let depth = screenCount; depth > 0; depth--) await app.pressButton('Back');
  }

  await expect(app.getByRole('button', /^Sync.*Off/)).toBeVisible();
  expect([...requestedHosts]).toEqual([new URL(baseURL).host]);
});
