import {
  getMessageRow,
  launchInThread,
  openChannel,
  runMessageAction,
  sendText,
  switchFront,
} from '../support/chatSteps';
import { expect, test } from '../support/fixtures';

test('sends as the fronter, replies as another member and jumps to the original', async ({
  app,
}) => {
  await launchInThread(app);
  await sendText(app, 'Who has the keys?');
  await expect(getMessageRow(app, 'Who has the keys?')).toContainText('Atlas');

  await runMessageAction(app, 'Who has the keys?', 'Reply');
  await expect(app.getByText('Replying to Atlas')).toBeVisible();
  await app.getByRole('radio', 'Bee').click();
  await sendText(app, 'Blue bowl');
  await app.getByTestId('message-quote').click();
  await expect(app.getByTestId('highlighted-message')).toContainText('Who has the keys?');

  await app.pressButton('Back');
  await expect(app.getByRole('button', /^System/)).toContainText('Bee: Blue bowl');
});

test('reacts to, edits, copies and deletes a message', async ({ app }) => {
  await launchInThread(app);
  await sendText(app, 'Lunch at one');

  await app.pressButton('Lunch at one');
  await app.getByRole('radiogroup', 'Reacting as').getByRole('radio', { name: 'Bee' }).click();
  await app.getByRole('checkbox', '💜').click();
  await app.getByRole('checkbox', '💜 from Bee').click();
  await expect(app.getByRole('checkbox', '💜 from Bee and Atlas')).toBeChecked();

  await runMessageAction(app, 'Lunch at one', 'Edit');
  await app.getByRole('dialog', 'Edit message').getByRole('textbox').fill('Lunch at two');
  await app.pressButton('Save');
  await runMessageAction(app, 'Lunch at two', 'Change author');
  await app.getByRole('dialog', 'Who wrote this?').getByRole('radio', { name: 'Cass' }).click();
  await expect(getMessageRow(app, 'Lunch at two')).toContainText(/Cass.*Edited/);

  await runMessageAction(app, 'Lunch at two', 'Copy text');
  await expect.poll(() => app.getClipboardText()).toBe('Lunch at two');

  await runMessageAction(app, 'Lunch at two', 'Delete');
  await expect(app.getByText('No messages yet')).toBeVisible();
  await app.pressButton('Undo');
  await expect(getMessageRow(app, 'Lunch at two')).toBeVisible();
});

test('keeps a draft with its speaker and reply across a restart and a switch', async ({ app }) => {
  await launchInThread(app);
  await sendText(app, 'Plans for Friday?');
  await runMessageAction(app, 'Plans for Friday?', 'Reply');
  await app.fillField('Message', 'I was thinking we');

  await app.restartApp();
  await switchFront(app, 'Bee');
  await app.openTab('Chat');
  await app.pressButton(/Draft: I was thinking we/);

  await expect(app.getByRole('textbox', 'Message')).toHaveValue('I was thinking we');
  await expect(app.getByRole('radio', 'Atlas')).toBeChecked();
  await expect(app.getByText('Atlas started this and didn’t send it.')).toBeVisible();
  await expect(app.getByText('Replying to Atlas')).toBeVisible();
});

test('returns to the fronter after sending a draft that another member began', async ({ app }) => {
  await launchInThread(app);
  await app.fillField('Message', 'I was thinking');
  await app.pressButton('Back');
  await switchFront(app, 'Bee');
  await openChannel(app, 'System');

  await app.pressButton('Send');

  await expect(getMessageRow(app, 'I was thinking')).toContainText('Atlas');
  await expect(app.getByRole('radio', 'Bee')).toBeChecked();
});

test('asks who is speaking when nobody fronts, and keeps the text if the save fails', async ({
  app,
}) => {
  await app.launchApp({ sample: 'minimal' });
  await openChannel(app, 'System');
  await app.setControls({ areWritesFailing: true });

  await app.fillField('Message', 'Hello');
  await app.pressButton('Send');
  await app.getByRole('dialog', 'Who’s speaking?').getByRole('radio', { name: 'Not sure' }).click();

  await expect(app.getByText(/^Couldn’t save/)).toBeVisible();
  await expect(app.getByRole('textbox', 'Message')).toHaveValue('Hello');
});

test('creates and renames a channel, and hides it while none of its members fronts', async ({
  app,
}) => {
  await app.launchApp({ sample: 'minimal' });
  await switchFront(app, 'Atlas');
  await app.openTab('Chat');
  await app.pressButton('New channel');
  await app.fillField('Name', 'Plans');
  await app.pressButton(/^Members/);
  await app.getByRole('checkbox', /^Atlas/).click();
  await app.pressButton(/^Done/);
  await app.pressButton('Save');
  await sendText(app, 'A scarf for Bee');
  await app.pressButton('Edit channel');
  await app.fillField('Name', 'Presents');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await switchFront(app, 'Bee');
  await app.openTab('Chat');
  await app.pressButton('Presents Only for Atlas');
  await app.pressButton('Open anyway');

  await expect(getMessageRow(app, 'A scarf for Bee')).toBeVisible();
  await expect(app.getByRole('radio')).toHaveAccessibleName('Atlas');
});

test('deletes a channel and restores it with Undo', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await openChannel(app, 'Errands');
  await app.pressButton('Edit channel');
  await app.pressButton('Delete channel');
  await app.pressButton('Delete');
  await expect(app.getByRole('heading', 'Channels · 4')).toBeVisible();

  await app.pressButton('Undo');

  await expect(app.getByRole('button', /^Errands/)).toBeVisible();
  await expect(app.getByText('No messages yet')).toHaveCount(0);
});

test('opens at an old search result and pages in both directions', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await app.page.evaluate(() => {
    const rows = [...window.coveyPreview.tables.get('Message')!.values()].sort(
      (first, second) => Number(second.createdAt) - Number(first.createdAt),
    );
    rows
      .filter(({ channelId }) => channelId === rows[0]!.channelId)
      .forEach((row, index) =>
        Object.assign(row, { text: `Depth ${index}.`, searchText: `depth ${index}.` }),
      );
  });
  const scrollUntilLoaded = async (text: string, deltaY: number) => {
    await expect(async () => {
      await app.getByTestId('message-list').evaluate((list, top) => list.scrollBy({ top }), deltaY);
      expect(await app.getByRole('button', text).count()).toBe(1);
    }).toPass({ intervals: [50], timeout: 60_000 });
  };
  await openChannel(app, 'System');
  await app.pressButton('Search this channel');
  await app.getByRole('searchbox').fill('depth 1000.');
  await app.pressButton(/Depth 1000\./);

  await expect(app.getByRole('textbox', 'Message')).toBeVisible();
  await expect(app.getByRole('button', 'Depth 1000.')).toBeInViewport();
  await scrollUntilLoaded('Depth 940.', -800);
  await scrollUntilLoaded('Depth 1060.', 1600);
  await app.pressButton('Go to the latest message');
  await expect(app.getByRole('button', 'Depth 0.')).toBeInViewport();
});
